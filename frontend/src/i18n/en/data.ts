export const data = {
  section: 'Your data',
  sync: {
    arriving: 'Older entries are still arriving',
    waiting_one: '1 change waiting to sync',
    waiting_other: '{{count, number}} changes waiting to sync',
    parked_one: 'One change was not accepted by your account. It is kept on this device.',
    parked_other:
      '{{count, number}} changes were not accepted by your account. They are kept on this device.',
  },
  export: {
    title: 'Export my data',
    heading: 'Everything, in one file',
    detail:
      'Your profile, journal, conversations, safety plan, exercises, meals and stories, as a JSON file that you can read, keep or import again.',
    unsealed: 'The file is not encrypted. Anyone who has it can read it, so keep it somewhere private.',
    action: 'Make my file',
    progress: 'Gathering your data',
    ready: 'Your file is ready. Remanso keeps no copy of it.',
    offline:
      'Your account couldn’t be reached, so the file may lack your stories and recent changes from other devices. Export again when you are online.',
    missing_one: 'The text of one record can’t be opened on this device, so it is not in the file.',
    missing_other:
      'The text of {{count, number}} records can’t be opened on this device, so it is not in the file.',
  },
  privacy: {
    title: 'Privacy',
    row: 'Who can see what',
    intro: 'Remanso has no ads, trackers or analytics. This is who can see what.',
    sealed: {
      title: 'What only you can read',
      body: 'Your journal notes, safety plan, saved conversations and their titles are encrypted on your device before they are stored. Only your password, your recovery code or a device you are signed in on opens them. We can’t read them, or recover them for you.',
    },
    operator: {
      title: 'What the operator can see',
      body: 'Whoever runs the server can see your e-mail, alias, country, settings, devices and IP address; each entry’s score, tags and time; which exercises and meals you did; when you sent messages, and whether one showed the Crisis card. Moderators and admins are shown none of this but your alias.',
    },
    model: {
      title: 'What the AI model receives',
      body: 'To answer you, your message and up to 20 before it pass through our server, readable, to the model, with your language and your country’s help lines. So the chat is not end-to-end encrypted. The server keeps no readable copy, except of a reply that you choose to report. If you turn it on, the model also gets last week’s scores and tags, never your notes.',
    },
    community: {
      title: 'What the community sees',
      body: 'Stories and replies are not encrypted: every member can read them, under your alias. The server knows which account wrote them, and never tells other members or moderators.',
    },
    leaving: {
      title: 'When you leave',
      body: 'You can export everything, or delete your account, in Settings. Deleting removes your records and the text of your stories at once. The operator’s backups hold them until those backups expire.',
    },
  },
};
