import type { TextInputProps } from 'react-native';

// These hints bring up the right keypad, and let password managers and code autofill find each field.
const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export const INPUT_KINDS = {
  email: { ...verbatim, inputMode: 'email', autoComplete: 'username' },
  password: { ...verbatim, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...verbatim, secureTextEntry: true, autoComplete: 'new-password' },
  code: { ...verbatim, inputMode: 'numeric', autoComplete: 'one-time-code' },
  capitals: { autoCapitalize: 'characters', autoCorrect: false, spellCheck: false, autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;
