export const account = {
  refusals: {
    erase: 'Your data has been removed from this device.',
    confirm_first: 'Please sign in again to confirm it’s you.',
    provider_refused:
      'That sign-in couldn’t be confirmed. Check that you chose the right account, and try again.',
    provider_unreachable: 'That sign-in service isn’t answering. Please try again in a moment.',
    already_linked: 'That sign-in already opens a Remanso account.',
    last_way_in: 'This is your only way to sign in, so it stays linked.',
    too_many_keys: 'Your account can’t hold another key. Use a recovery code or an earlier password.',
  },
  fieldProblems: {
    wrong_password: 'That isn’t your current password.',
    type_delete: 'Type the word DELETE to go on.',
    recovery_mistyped: 'A character is wrong or missing. The code has eight groups of four.',
    opens_nothing: 'That doesn’t open these notes. If you have another, try it.',
  },
  welcome: {
    tagline: 'A still place, at any hour',
    understand: 'I understand',
  },
  title: 'Account',
  signIn: 'Sign in',
  wasSignedOut: 'This device was signed out. Sign in again and everything you wrote will be here.',
  createAccount: 'Create account',
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: '{{min}} characters or more.',
  isAdult: 'I am 18 or over',
  consents: 'I agree that Remanso stores my moods and other health data',
  sendCode: 'Send me a code',
  confirm: 'Confirm',
  preparingKey: 'Preparing the key to your journal…',
  code: {
    title: 'Check your e-mail',
    sentTo: 'We wrote to {{email}}. Use the newest message: its code works for {{minutes}} minutes.',
    label: 'Code',
    resend: 'Send a new code',
    resent: 'Look for our newest message',
  },
  reset: {
    title: 'Reset password',
    forgot: 'I forgot my password',
    intro: 'Choose a new password. We’ll e-mail you a code, and your other devices will be signed out.',
    keyIsHere: 'This device holds the key to your journal, so your notes stay open.',
    keyMayBeNeeded:
      'Nothing is deleted. To read your earlier notes you may need your recovery code, or a device that still has your journal.',
  },
  change: {
    title: 'Change password',
    intro: 'Your journal stays as it is. Your other devices will be signed out.',
    current: 'Current password',
    done: 'Your password is changed',
  },
  confirmIdentity: {
    title: 'Confirm it’s you',
    why: 'This keeps your journal safe if someone else has your device.',
  },
  providers: {
    title: 'Linked sign-ins',
    intro: 'A linked account signs you in without a password. It is told nothing of what you write.',
    continue: 'Continue with {{provider}}',
    welcome: '{{provider}} has confirmed it’s you. Here, others will only ever see a random alias.',
    registered:
      '{{email}} already has an account with a password. Sign in to it once, and {{provider}} will open it too.',
    signInAndLink: 'Sign in and link',
    createSeparate: 'Create a separate account',
    linkNext: 'Enter your password, and {{provider}} will be linked.',
    linked: '{{provider}} is linked',
    notLinked: '{{provider}} wasn’t linked. Try again in Settings.',
    isLinked: 'Linked',
    isNotLinked: 'Not linked',
    unlink: 'Unlink {{provider}}',
  },
  devices: {
    title: 'Devices',
    intro: 'These hold a sealed copy of your journal. If one is lost or isn’t yours, erase it.',
    kinds: {
      app: 'App',
      browser: 'Browser',
    },
    current: 'This device',
    lastSeen: 'Active {{when}}',
    since: 'Since {{when}}',
    signedOut: 'Signed out, but still holds its copy',
    mayHoldOnlyKey:
      'Some notes are locked here, and that device may hold their only key. If you can, get the recovery code from it first.',
    signOut: {
      action: 'Sign out',
      effect:
        'That device will have to sign in again. It keeps its sealed copy, so anything it hasn’t sent is safe.',
      done: 'That device is signed out',
    },
    erase: {
      action: 'Erase',
      effect:
        'It is signed out now, and removes your journal and its key when it next connects. Anything it hasn’t sent is lost. Your account keeps the rest.',
      done: 'It will be erased when it next connects',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this device?',
    wayBack: {
      password: 'Your journal leaves this device. Your password or your recovery code opens it again.',
      code: 'Your journal leaves this device. Without your recovery code, your notes may stay locked for good.',
      none: 'A key to your journal hasn’t reached your account yet. If you sign out now, some notes may stay locked for good. Connect and try again first.',
    },
    unsent_one: 'One change hasn’t reached your account yet. If you sign out now, it will be lost.',
    unsent_other:
      '{{count}} changes haven’t reached your account yet. If you sign out now, they will be lost.',
    anyway: 'Sign out anyway',
  },
  deletion: {
    title: 'Delete account',
    intro: 'This happens at once and can’t be undone. To keep a copy, export your data in Settings first.',
    effects: {
      records: 'Your profile, journal, conversations, safety plan and progress are deleted.',
      stories: 'Your stories and replies lose their text and your alias.',
      devices: 'This device is cleared now, and your others when they next connect.',
    },
    type: 'Type {{word}} to confirm',
    action: 'Delete my account',
    done: 'Your account is deleted. Take good care.',
  },
};
