import { t } from '@/i18n';
import { describeRefusal } from '@/lib/describe';
import type { Reply } from '@/services/backend';

/** What to tell someone whose request did not succeed. */
export function problemOf(reply: Reply<unknown>): string | null {
  if (reply.kind === 'ok') return null;
  return reply.kind === 'refused' ? describeRefusal(reply.refusal) : t('auth.unreachable');
}
