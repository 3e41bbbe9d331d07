// These screens share their parts. Behind one import(), those parts stay out of the first download.
export { ModerationScreen } from '../moderation/moderation-screen';
export { BlockedScreen } from './blocked-screen';
export { ComposeScreen } from './compose-screen';
export { FeedScreen } from './feed-screen';
export { MyStoriesScreen } from './my-stories-screen';
export { AuthorNotices } from './notices';
export { ThreadScreen } from './thread-screen';
