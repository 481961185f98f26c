import type { TextInputProps } from 'react-native';

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;

export const USERNAME_INPUT = {
  ...VERBATIM,
  autoComplete: 'username',
} satisfies TextInputProps;

export const EMAIL_INPUT = {
  ...VERBATIM,
  autoComplete: 'email',
  inputMode: 'email',
} satisfies TextInputProps;

export const CURRENT_PASSWORD_INPUT = {
  ...VERBATIM,
  autoComplete: 'current-password',
  secureTextEntry: true,
} satisfies TextInputProps;

export const NEW_PASSWORD_INPUT = {
  ...VERBATIM,
  autoComplete: 'new-password',
  secureTextEntry: true,
} satisfies TextInputProps;

/** Keeps the keyboard open when the return key moves to the next field. */
export const NEXT_FIELD_INPUT = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;
