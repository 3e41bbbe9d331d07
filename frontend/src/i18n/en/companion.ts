export const companion = {
  banner: 'An AI, not a person or a therapist. Crisis help',
  placeholder: 'Write what’s on your mind',
  empty: 'I’m here to listen',
  limit: "You've reached today's limit; Crisis and exercises remain available",
  failed: 'The companion couldn’t answer. Your message is saved.',
};
