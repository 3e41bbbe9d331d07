import { tablesAsText } from '../support/database-text';
import { expect, signInAsNew, sql, test } from './fixtures';
import { tellCompanion } from './steps/companion';
import { writeEntry } from './steps/journal';

const MARK = 'marmalade-lighthouse';
// Encoding is not sealing, so the mark is also sought in base64, at each of its three alignments.
const SPELLINGS = [MARK, ...[0, 1, 2].map((skip) => btoa(MARK.slice(skip, skip + 15)))];

test('a note and a chat message are readable in no table, log or device storage', async ({
  page,
  context,
}) => {
  const { id } = await signInAsNew(page);
  await writeEntry(page, { note: MARK });
  await tellCompanion(page, MARK);
  await expect
    .poll(async () =>
      (await sql('SELECT kind FROM records WHERE user_id = $1 ORDER BY kind', [id])).map(({ kind }) => kind),
    )
    .toEqual(['conversation', 'entry', 'message', 'message']);

  const log = await (await fetch(process.env.E2E_LOG_URL)).text();
  const device = JSON.stringify(await context.storageState({ indexedDB: true }));
  expect(log).toContain('/records');
  expect(device).toContain('record.');
  for (const [place, text] of Object.entries({ ...(await tablesAsText(sql)), log, device })) {
    expect(
      SPELLINGS.filter((spelling) => text.includes(spelling)),
      place,
    ).toEqual([]);
  }
});
