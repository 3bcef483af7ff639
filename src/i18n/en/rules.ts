import {
  fieldMessages,
  refusals as refusalTable,
  warningMessages,
  type RefusalCode,
  type WarningCode,
} from '@hourwell/core';

// The English words live beside the rules, because the server answers with them too.
export const refusals = Object.fromEntries(
  Object.entries(refusalTable).map(([code, [, template]]) => [code, template]),
) as Record<RefusalCode, string>;

export const warnings: Record<WarningCode, string> = warningMessages;

export const fieldErrors = {
  ...fieldMessages,
  atMost: `${fieldMessages.tooLong}: use at most {{limit}} characters`,
} as const;
