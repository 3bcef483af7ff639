import type { TextInputProps } from 'react-native';

/** Password managers file a password under the field that is marked as the user name. */
export const emailInput = {
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps;

export const currentPasswordInput = {
  secret: true,
  autoComplete: 'current-password',
  enterKeyHint: 'go',
} as const;
