import { expect, test } from 'vitest';
import { en } from './en';
import { es } from './es';
import { zh } from './zh';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const blanksIn = (text) => [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort();
const english = new Map(flatten(en));

test.each(Object.entries({ es, zh }))('%s fills in the same blanks as English', (_, catalogue) => {
  for (const [key, text] of flatten(catalogue))
    expect(blanksIn(text), key).toEqual(blanksIn(english.get(key)));
});

test('Spanish has every singular form', () => {
  expect(
    flatten(es)
      .map(([key]) => key)
      .sort(),
  ).toEqual([...english.keys()].sort());
});

test('Chinese uses full-width punctuation', () => {
  expect(
    flatten({ ...zh, countries: {} }).filter(([, text]) => /\p{Script=Han}[,.?!:;]/u.test(text)),
  ).toEqual([]);
});
