import type { Warning } from '@hourwell/core';
import { t } from '@/i18n';
import { describeWarning } from '@/lib/describe';

/** For a row in a list of sessions, where the buffer's full sentence would drown the rest. */
export function briefWarnings(warnings: readonly Warning[], currency: string): string {
  return warnings
    .map((warning) =>
      warning.code === 'buffer' ? t('timePicker.tight') : describeWarning(warning, currency),
    )
    .join('\n');
}
