// These screens share their parts. Loaded as one piece, none of those parts ends up in the first download.
export { DayScreen } from './day-screen';
export { JournalScreen } from './journal-screen';
export { SearchScreen } from './search/search-screen';
