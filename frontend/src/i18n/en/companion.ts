export const companion = {
  banner: 'An AI, not a person or a therapist.',
  bannerLink: 'Crisis help',
  placeholder: 'Write what’s on your mind',
  messages: 'Messages',
  writing: 'Writing…',
  stop: 'Stop the reply',
  cutOff: 'This reply was cut off',
  toNewest: 'Go to the newest message',
  toExercises: 'Open the exercises',
  limit: "You've reached today's limit; Crisis and exercises remain available",
  off: 'The companion isn’t offered in your country. Crisis help and exercises remain available.',
  failed: {
    unavailable: 'The companion couldn’t answer. Your message is saved.',
    busy: 'The companion is answering you on another device. Your message is saved.',
    rate_limited: 'That was a lot of tries. Your message is saved; try again in a while.',
  },
  reminder:
    'You’ve been talking for two hours. Remember that this is an AI, not a person. It may be a good moment to rest, or to write to someone you trust.',
  care: {
    from: 'From Remanso',
    message:
      'What you wrote matters, and you deserve a person to hear it. If you’re thinking about suicide, please call a crisis line now. Could someone be with you?',
  },
  opening: {
    eyebrow: 'At your own pace',
    question: 'What’s on your mind?',
    starters: {
      day: 'I had a hard day',
      sleep: 'I can’t sleep',
      anxious: 'I feel anxious',
      talk: 'I just need to talk',
    },
  },
  offer: { eyebrow: 'If it helps', minutes: '{{minutes}} min' },
  consent: {
    title: 'Before you send this',
    what: 'The companion is an AI, not a person. It can be wrong, it does not replace therapy, and it can’t call anyone for you.',
    where:
      'To answer, our server passes your message and the 20 before it to a language model. Both can read the text while they do.',
    kept: 'Your history is encrypted on this device before we store it, so our staff can’t read it. You can delete it at any time.',
    agree: 'I agree, send it',
    decline: 'Not now',
  },
  conversations: {
    title: 'Conversations',
    start: 'New conversation',
    none: 'No conversations yet',
    noneDetail: 'They will be kept here, and you can read them offline.',
    name: 'Name',
    rename: 'Rename conversation',
    renameThis: 'Rename “{{title}}”',
    delete: 'Delete this conversation?',
    deleteThis: 'Delete “{{title}}”',
    deleteDetail: 'Its messages will be removed from all your devices. This can’t be undone.',
  },
  options: {
    title: 'Companion options',
    moods: 'Share my recent moods',
    moodsDetail: 'The companion also gets the scores and tags from your last 7 days. Never your notes.',
    withdraw: 'Withdraw my consent',
    withdrawn: 'We’ll ask again before anything is sent from this device.',
  },
  reply: { options: 'Reply options', again: 'Ask for another reply' },
  report: {
    title: 'Report this reply',
    about:
      'Moderators will read only this reply, without your alias or your messages. Check that it repeats nothing you want to keep private.',
    why: 'What was wrong?',
    agree: 'I agree, send the report',
    sent: 'Thank you. A moderator will read it.',
  },
  safety: {
    title: 'Your safety',
    about: 'How risk is handled, and where your words go',
    noticing: {
      title: 'How risk is noticed',
      text: 'Before a message is sent, your device checks it for signs of suicide or self-harm. It checks your draft too when you can’t send. The AI is also asked to watch for those signs. Both can miss some, or see risk where there is none.',
    },
    responding: {
      title: 'What happens then',
      text: 'A card shows the crisis line and emergency number of your country. The companion is told to ask you plainly about suicide, and who could be with you. If it can’t answer, you still get the card. You are never blocked for what you write.',
    },
    nobody: {
      title: 'Nobody is alerted',
      text: 'No person watches this chat. We don’t contact emergency services, your family or anyone else. To reach a person, tap Help now.',
    },
    limits: {
      title: 'What it must not do',
      text: 'It is told never to diagnose, advise on medicines, describe ways to do harm or claim to be human. Phone numbers that aren’t on our list are removed from its replies. It can still get things wrong: if it does, please report the reply.',
    },
    recorded: {
      title: 'Where your words go',
      text: 'We store the text only encrypted. Beside it we keep its time and whether it showed the card, which no staff screen displays. We also count the cards shown each day, tied to nobody.',
    },
  },
};
