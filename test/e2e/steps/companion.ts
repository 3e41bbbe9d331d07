import { button, field, openTab, WORDS } from '../fixtures';

export async function tellCompanion(page, text, words = WORDS.en) {
  await openTab(page, words.shell.tabs.companion);
  await field(page, words.companion.placeholder).fill(text);
  await button(page, words.common.send).click();
}
