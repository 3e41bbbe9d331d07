import { joinCommunity } from '../../../dev/server/community-actions';
import { button, newAccount } from '../fixtures';

/** Another member, who acts through the API. */
export async function newNeighbour() {
  const { alias, api } = await newAccount();
  return { alias, ...(await joinCommunity(api)) };
}

export const cardWith = (page, words) => page.getByRole('article').filter({ hasText: words });
export const sheet = (page) => page.getByRole('dialog');

/** A ruling's two taps. */
export async function rule(card, action, reason) {
  await button(card, action).click();
  await button(sheet(card.page()), reason).click();
}
