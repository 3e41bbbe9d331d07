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
  settings: {
    title: 'Settings',
    detail: 'Language, privacy and your account',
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
