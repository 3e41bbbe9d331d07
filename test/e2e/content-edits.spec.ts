import { fork } from 'node:child_process';
import { once } from 'node:events';
import { button, expect, field, signIn, test as base } from './fixtures';
import { fill, fillTherapist, pickCountry, row, submit } from './steps/admin';

const test = base.extend({
  /** Signs a test login in on a new device, against a server that no other test shares. */
  async deviceOf({ newDevice }, provide) {
    const server = fork('test/e2e/separate-server.ts', {
      execArgv: ['--import', '@swc-node/register/esm-register'],
    });
    const [url] = await once(server, 'message');
    await provide(async (role) => {
      const page = await newDevice();
      await page.addInitScript(
        (apiUrl) => Object.defineProperty(window, 'TEST_API_URL', { get: () => apiUrl, set() {} }),
        url,
      );
      await signIn(page, { email: `${role}@remanso.test` });
      return page;
    });
    server.disconnect();
    await once(server, 'exit');
  },
});

const shownAt = (path) => async (member, title) => {
  await member.goto(path);
  await expect(member.getByText(title)).toBeAttached();
};

const storedReminderTexts = (member) =>
  member.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('remanso'));
    return result(database.transaction('values').objectStore('values').get('content.reminderTexts.items'));
  });

const KINDS = {
  therapists: {
    titleField: 'Name',
    action: 'Verify',
    async fillRest(admin) {
      await fillTherapist(admin, '');
      await fill(admin, { 'License number': 'SAMPLE-1' });
    },
    expectReceived: shownAt('/therapists'),
  },
  hotlines: {
    titleField: 'Name: English',
    async fillRest(admin) {
      await row(admin, 'Country:').click();
      await pickCountry(admin, 'Mexico');
      await fill(admin, { 'Phone number': '555 0100', 'Digits to dial': '5550100' });
    },
    expectReceived: shownAt('/crisis'),
  },
  exercises: {
    titleField: 'Title: English',
    async fillRest(admin) {
      await button(admin, 'Add a step').click();
      await fill(admin, { 'Summary: English': 'A pause.', 'Text: English': 'Sit down.' });
    },
    expectReceived: shownAt('/exercises'),
  },
  reminderTexts: {
    titleField: 'Text',
    // A reminder's text is drawn at random, so look at what the app keeps to draw from.
    async expectReceived(member, title) {
      await member.goto('/');
      await expect.poll(async () => String(await storedReminderTexts(member))).toContain(title);
    },
  },
  mealPlans: {
    titleField: 'Title: English',
    fillRest: (admin) =>
      fill(admin, {
        'Summary: English': 'One pot.',
        'Name: English': 'Oats',
        'Mood aim: English': 'Warm',
        'Main ingredients: English': 'Oats, banana',
      }),
    expectReceived: shownAt('/diet'),
  },
  biodecoding: {
    titleField: 'Signal: English',
    fillRest: (admin) =>
      fill(admin, { 'Proposed theme: English': 'Rest.', 'Text: English': 'What would help?' }),
    async expectReceived(member, title) {
      await member.goto('/biodecoding');
      await member.locator('input').fill(title);
      await expect(row(member, title)).toBeVisible();
    },
  },
};

test('for each kind, the admin creates and edits an item, and a member’s app receives it', async ({
  deviceOf,
}) => {
  test.slow();
  const [admin, member] = await Promise.all([deviceOf('admin'), deviceOf('member')]);

  for (const [kind, { titleField, fillRest, action, expectReceived }] of Object.entries(KINDS)) {
    await test.step(kind, async () => {
      await admin.goto(`/admin/${kind}`);
      await row(admin, /^Add an? /).click();
      await fillRest?.(admin);
      await field(admin, titleField).fill('A first draft');
      await submit(admin);

      await field(admin, 'Search').fill('first draft');
      await row(admin, 'A first draft').click();
      await field(admin, titleField).fill('A quiet harbor');
      await submit(admin, action);
      await expectReceived(member, 'A quiet harbor');
    });
  }
});
