export const account = {
  refusals: {},
  fieldProblems: {},
  welcome: {
    tagline: 'A still place, at any hour',
    understand: 'I understand',
  },
  signIn: 'Sign in',
  createAccount: 'Create account',
  email: 'E-mail',
  password: 'Password',
  passwordHint: '{{min}} characters or more.',
  isAdult: 'I am 18 or over',
  consents: 'I agree that Remanso stores my moods and other health data',
  sendCode: 'Send me a code',
  preparingKey: 'Preparing the key to your journal…',
  code: {
    title: 'Check your e-mail',
    sentTo: 'We wrote to {{email}}. The code works for {{minutes}} minutes.',
    label: 'Six-digit code',
    confirm: 'Confirm',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this device?',
    allSent: 'Your journal is safe in your account, and will be removed from this device.',
    unsent_one: 'One change hasn’t reached your account yet. If you sign out now, it will be lost.',
    unsent_other:
      '{{count}} changes haven’t reached your account yet. If you sign out now, they will be lost.',
    anyway: 'Sign out anyway',
  },
};
