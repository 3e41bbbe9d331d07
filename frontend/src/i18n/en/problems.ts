import { account } from './account';
import { admin } from './admin';
import { community } from './community';

export const problems = {
  diskFull:
    'This couldn’t be saved: your device may be full. Your text is still here. Free some space and try again.',
  unreadable: 'Something stored on this device can’t be read. It has been left untouched.',
  unexpected: 'Something went wrong. Please try again.',
  refusals: {
    ...account.refusals,
    ...admin.refusals,
    ...community.refusals,
    offline: "You're offline. Try again when you have a connection.",
    invalid: 'Something in that isn’t right. Check it and try again.',
    unauthenticated: 'Please sign in again.',
    session_ended: 'Your session has ended. Please sign in again.',
    forbidden: 'Your account can’t do that.',
    not_found: 'That is no longer here.',
    too_large: 'That is too large to send.',
    rate_limited: 'Too many tries for now. Wait a while, then try again.',
    internal: 'Something went wrong on our side. Please try again.',
    unavailable: 'Remanso can’t be reached right now. Please try again in a moment.',
    mail_failed: 'We couldn’t send the e-mail. Check the address, or try again in a moment.',
  },
  fields: {
    ...account.fieldProblems,
    ...admin.fieldProblems,
    invalid: 'This doesn’t look right.',
    required: 'This is needed to go on.',
    too_short: 'This is too short.',
    too_long: 'This is too long. Shorten it a little.',
    too_many: 'That is too many.',
    email: 'Enter an address like name@example.com.',
    password_short: 'Use at least 10 characters.',
    wrong_sign_in: 'That e-mail and password don’t match.',
    wrong_code: 'That code is wrong or has expired.',
    in_future: 'Choose a time that has already passed.',
  },
};
