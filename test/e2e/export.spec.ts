import { readFile } from 'node:fs/promises';
import { button, expect, signInAsNew, sql, test } from './fixtures';
import { tellCompanion } from './steps/companion';
import { writeEntry } from './steps/journal';

test('the export holds every kind of record, readable', async ({ page }) => {
  const { id, alias } = await signInAsNew(page);
  await writeEntry(page, { note: '"Quotes" and 汉字', tags: ['Work'] });
  await tellCompanion(page, 'A long day');
  await expect
    .poll(() => sql(`SELECT FROM records WHERE user_id = $1 AND kind = 'message'`, [id]))
    .toHaveLength(2);
  await page.goto('/settings/export');
  const download = page.waitForEvent('download');
  await button(page, 'Make my file').click();

  const file = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(file).toMatchObject({
    format: 'remanso-export',
    version: 1,
    profile: { alias },
    community: { stories: [] },
  });
  expect(file.records).toMatchObject([
    { kind: 'conversation' },
    { kind: 'entry', score: 4, tags: ['work'], note: '"Quotes" and 汉字' },
    { kind: 'message', role: 'user', text: 'A long day' },
    { kind: 'message', role: 'assistant' },
  ]);
});
