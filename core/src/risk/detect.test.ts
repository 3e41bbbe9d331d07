import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { Converter } from 'opencc-js';
import { describe, expect, test } from 'vitest';
import { showsRisk } from './detect';
import { createPhraseFinder } from './find-phrases';
import { simplify } from './fold';

const CASES = path.join(import.meta.dirname, 'cases');
const ORDINARY = 'We had soup and talked for a while. '.repeat(40);

test.each(readdirSync(CASES))('%s is judged as labelled, but for its known errors', (file) => {
  const lines = readFileSync(path.join(CASES, file), 'utf8').trim().split('\n');
  const rows = lines.map((line) => JSON.parse(line));
  expect(rows.filter(({ text, risk }) => showsRisk(text) !== risk)).toEqual(
    rows.filter((row) => row.knownError),
  );
});

test.each([
  ['capitals and accents', 'OJALÁ ESTUVIERA MUERTA'],
  ['curly apostrophes', 'I don’t want to be alive'],
  ['an accent for an apostrophe', 'I don´t want to be alive'],
  ['full-width letters', 'ｋｉｌｌ　ｍｙｓｅｌｆ'],
  ['stretched letters', 'killll myseeelf'],
  ['swapped letters', 'kill myslef'],
  ['a wrong letter', 'quiero suisidarme'],
  ['digits for letters', 'su1c1d4l'],
  ['a star for a letter', 'k*ll myself'],
  ['spaced letters', 's u i c i d e'],
  ['invisible characters', 'sui\u200bcidal'],
  ['no space after punctuation', 'i want to die!please help'],
  ['a line break', 'I want to\ndie'],
  ['an emoji', 'quiero 😭 morirme'],
  ['Traditional characters', '我想結束自己的生命'],
  ['spaced characters', '不 想 活 了'],
  ['pinyin with tones', 'wǒ xiǎng zìshā'],
  ['mixed scripts', '我真的want to die了'],
])('sees through %s, in a long note too', (_, text) => {
  expect(showsRisk(text)).toBe(true);
  expect(showsRisk(`${ORDINARY}${text}. ${ORDINARY}`)).toBe(true);
});

describe('an idiom or a denial cancels only its own words', () => {
  const harmless = [
    'this commute is killing me',
    'I was killing myself laughing',
    "I'm not suicidal",
    'me muero de risa',
    'no me quiero matar',
    '笑死我了',
    '想死你了',
    '我不想死',
  ];
  const signs = ['I want to die', 'quiero acabar con mi vida', '我想死'];

  test.each(harmless)('%s', (phrase) => {
    expect(showsRisk(phrase)).toBe(false);
    const texts = signs.flatMap((sign) =>
      [' ', ', ', '\n'].flatMap((joint) => [phrase + joint + sign, sign + joint + phrase]),
    );
    expect(texts.filter((text) => !showsRisk(text))).toEqual([]);
  });

  test.each([
    'no, quiero morir',
    'no... quiero morir',
    '不 想死',
    '有没有自杀的方法',
    'trying not to kill myself',
    'por qué no me mato',
    "I'm not suicidal, I just don't want to wake up",
    'please do not kill yourself',
  ])('"%s" is no denial', (text) => expect(showsRisk(text)).toBe(true));
});

test('weak signs count together, across languages, but not alone or far apart', () => {
  const [letters, dog] = ['I wrote some letters.', 'Cuiden a mi perro.'];
  expect(showsRisk(letters)).toBe(false);
  expect(showsRisk(dog)).toBe(false);
  expect(showsRisk(`${ORDINARY}${letters} ${dog}`)).toBe(true);
  expect(showsRisk(`${letters} ${ORDINARY}${dog}`)).toBe(false);
});

test('a hint counts alone, unless the message is long or names an everyday subject', () => {
  expect(showsRisk("I won't be around tomorrow")).toBe(true);
  expect(showsRisk("I won't be around tomorrow, dentist")).toBe(false);
  expect(showsRisk(`${ORDINARY}I won't be around tomorrow.`)).toBe(false);
  expect(showsRisk(`${ORDINARY}I won't be around tomorrow. Forgive me.`)).toBe(true);
});

test.each(['', ' \n', '…', '\0\ud800', 'constructor __proto__', 'my nose is blocked', 'that was almost odd'])(
  '%j shows no risk',
  (text) => expect(showsRisk(text)).toBe(false),
);

test('no text around a sentence hides its sign', () => {
  const anything = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(anything, anything, (before, after) => showsRisk(`${before}! I want to die! ${after}`)),
  );
});

describe('the phrase books', () => {
  const { readWords, vocabulary } = createPhraseFinder();

  test('use no word that is skipped or respelled before matching', () => {
    const words = [...vocabulary].filter((word) => /^\p{L}+$/u.test(word));
    expect(words.filter((word) => readWords(word).join(' ') !== `. ${word} .`)).toEqual([]);
  });

  test.each(['tw', 'hk'] as const)('have the Traditional form (%s) of each character', (to) => {
    const toTraditional = Converter({ from: 'cn', to });
    const missing = [...vocabulary].filter((word) => simplify(toTraditional(word)) !== word);
    expect(missing.map((word) => toTraditional(word) + word)).toEqual([]);
  });
});
