import { STARTER_BIODECODING } from '@remanso/core/starter/biodecoding';
import { expect, test } from 'vitest';
import { biodecoding } from '@/i18n/en/biodecoding';
import { searchOver } from './search';

const nameOf = (area) => biodecoding.areas[area];
const search = searchOver(STARTER_BIODECODING, nameOf);
const idsFor = (text) => search(text).map(({ id }) => id);

test.each([
  ['everyday-headache', ['headaches', 'heada', 'my head hurts', 'me duele la cabeza', '头疼', '我的頭很痛']],
  ['clenched-jaw', ['MANDIBULA', 'mandíbula', 'ｊａｗ', 'bruxismo', 'I grind my teeth', '磨牙']],
  ['occasional-constipation', ['estrenimiento', 'estreñ', 'constipated', '便秘']],
  ['restless-night', ['insomnia', 'can’t sleep', 'no puedo dormir', '失眠']],
  ['lower-back-ache', ['back pain', 'backache', 'dolor lumbar', '腰疼']],
  ['stiff-knees', ['knee pain', 'rodilla', '膝盖疼']],
  ['heavy-digestion', ['bloating', 'panza inflamada', '胃胀']],
  ['raised-shoulders', ['shoulder tension', 'responsabilidad', '肩膀']],
])('%s comes first for the ways people ask for it', (id, searches) => {
  for (const text of searches) expect(idsFor(text)[0], text).toBe(id);
});

test('every entry is found by its own signal in every language', () => {
  for (const { id, signal } of STARTER_BIODECODING) {
    for (const text of Object.values(signal)) expect(idsFor(text)[0], text).toBe(id);
  }
});

test('the name of an area finds all of its entries', () => {
  expect(search('skin').filter(({ bodyArea }) => bodyArea === 'skin')).toHaveLength(4);
});

test.each([
  'stomach cancer',
  'cáncer de piel',
  'diabetes',
  'ears',
  '胃癌',
  '皮肤癌',
  '糖尿病',
  'lower back tumor',
  '.*',
  '(',
])('nothing is offered for %s', (text) => expect(idsFor(text)).toEqual([]));

test('an entry written only in English is found by its meaning in another language', () => {
  const entry = {
    id: 'new',
    bodyArea: 'legs',
    signal: { en: 'Itchy feet' },
    theme: { en: 'Travel.' },
    questions: [],
  };
  expect(searchOver([entry], nameOf)('脚痒')).toEqual([entry]);
});
