import { button, expect, field } from '../fixtures';

export const row = (page, text) => page.getByRole('button', { name: text });

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function pickCountry(page, name) {
  await field(page, 'Search countries').fill(name);
  await button(page.getByRole('dialog'), name).click();
}

/** Submits the open form, and waits for the list that it returns to. */
export async function submit(page, action = 'Save') {
  await button(page, action).click();
  await expect(field(page, 'Search')).toBeVisible();
}

/** Everything that a listing needs, except its license number. */
export async function fillTherapist(page, name) {
  await fill(page, {
    Name: name,
    'License region': 'Nowhere',
    'Credentials: English': 'Fictional counsellor',
    'Lowest fee': '1200',
    'Highest fee': '1500',
    Currency: 'mxn',
    'Website (optional)': 'https://example.com/care',
  });
  await button(page, 'Add a country').click();
  await pickCountry(page, 'Mexico');
  for (const choice of ['English', 'Grief']) await page.getByRole('checkbox', { name: choice }).click();
}
