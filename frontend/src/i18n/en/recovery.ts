export const recovery = {
  title: 'Recovery code',
  notSaved: 'Not saved yet',
  whyWithPassword: 'Only you hold the key to your notes. If you forget your password, this code opens them.',
  whyWithoutPassword:
    'Only you hold the key to your notes. On a new device, or after reinstalling, only this code opens them.',
  where:
    'Keep it in a password manager, or on paper away from this device. We don’t have a copy, and will never ask for it by e-mail.',
  saved: 'I’ve saved my code',
  thanks: 'Good. Your journal can follow you anywhere.',
  show: 'Show my code',
  card: {
    eyebrow: 'When you have a minute',
    title: 'Save your recovery code',
    detail: 'So your notes are never lost',
  },
  unlock: {
    codeHint: 'Any device that can read your notes shows it in Settings.',
    passwordHint: 'The last one that opened your notes, even if you have reset it since.',
    action: 'Open my notes',
    usePassword: 'Use a password instead',
    useCode: 'Use my recovery code',
  },
  entry: {
    title: 'Open your journal',
    intro: 'You’re signed in. Your notes are safe, and sealed with a key that this device doesn’t have yet.',
    without: 'I don’t have it right now',
    newKeyTitle: 'You can still come in',
    newKeyEffect:
      'Your moods and tags come back, and you can write again. Earlier text shows as locked. Nothing is deleted: it opens if your code or your old device turns up.',
    newKey: 'Go on with a new key',
  },
  locked: {
    title: 'Locked notes',
    detail: 'Open them with a recovery code',
    intro:
      'Your account has a key that this device lacks. Whatever it sealed is safe, and opens with its recovery code.',
    opened: 'Those notes are open again',
    none: 'Everything is open',
    noneDetail: 'This device holds every key to your journal.',
  },
};
