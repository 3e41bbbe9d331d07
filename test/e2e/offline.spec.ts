import { addServiceWorker } from '../../dev/build/service-worker';
import { fromRoot } from '../../dev/paths';
import { button, expect, signInAsNew, test, WORDS } from './fixtures';

test('after one visit the web app opens with no network, Help now included', async ({ page, context }) => {
  const { common, journal } = WORDS.zh;
  await addServiceWorker(fromRoot('dev/app/dist'));
  await page.addInitScript({ path: fromRoot('frontend/public/keep-offline.js') });
  await signInAsNew(page, { language: 'zh' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();

  await context.setOffline(true);
  const later = await context.newPage();
  await later.goto('/journal');
  await expect(later.getByText(journal.empty.title)).toBeVisible();
  await button(later, common.helpNow).click();
  await expect(later.getByText('800 911 2000')).toBeVisible();
});
