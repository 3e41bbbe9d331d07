export const shell = {
  tabs: {
    today: 'Today',
    companion: 'Companion',
    journal: 'Journal',
    community: 'Community',
    more: 'More',
  },
  greetings: {
    night: 'In the quiet hours',
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  alias: {
    label: 'Your alias',
    detail: 'The only name that others see.',
  },
  places: {
    exercises: { title: 'Exercises', detail: 'Breathing, meditation, gratitude, self-care' },
    therapists: { title: 'Therapists', detail: 'Find a licensed professional' },
    diet: { title: 'Emotional diet', detail: 'Meals for a day, a week or a month' },
    biodecoding: { title: 'Biodecoding', detail: 'Reflect on what your body feels' },
    'safety-plan': { title: 'My safety plan', detail: 'Your own steps and people' },
    moderation: { title: 'Moderation', detail: 'Review what was reported' },
    admin: { title: 'Admin content', detail: 'Content, therapists and staff' },
    settings: { title: 'Settings', detail: 'Language, privacy and your account' },
  },
  settings: {
    blocked: 'Blocked aliases',
    import: 'Import a journal',
    title: 'Settings',
    countryHint: 'Help now shows this country’s lines first.',
  },
  crash: {
    title: 'Something went wrong',
    detail: 'Nothing you saved has been deleted, and Help now still works.',
  },
  notFound: {
    title: 'There is nothing at this address',
    home: 'Go to the start',
  },
};
