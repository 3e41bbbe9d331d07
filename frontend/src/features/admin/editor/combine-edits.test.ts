import { expect, test } from 'vitest';
import { combineEdits } from './combine-edits';

const original = { title: { en: 'Rest' }, minutes: 3, steps: [{ seconds: 10 }, { seconds: 20 }] };
const combine = (mine, theirs) =>
  combineEdits(original, { ...original, ...mine }, { ...original, ...theirs });

test('two translators of one text both keep their work', () => {
  expect(
    combine(
      { title: { en: 'Rest', es: 'Descanso', zh: '' } },
      { title: { en: 'Rest', zh: '休息' }, minutes: 5 },
    ),
  ).toEqual({
    combined: { ...original, title: { en: 'Rest', es: 'Descanso', zh: '休息' }, minutes: 5 },
    overlaps: [],
  });
});

test('a field that both changed is named, unless they agree', () => {
  const { combined, overlaps } = combine(
    { title: { en: 'Mine' }, minutes: 4 },
    { title: { en: 'Theirs' }, minutes: 4 },
  );
  expect(combined).toMatchObject({ title: { en: 'Mine' }, minutes: 4 });
  expect(overlaps).toEqual(['title.en']);
});

test('edits to different rows are both kept', () => {
  const { combined } = combine(
    { steps: [{ seconds: 15 }, { seconds: 20 }] },
    { steps: [{ seconds: 10 }, { seconds: 25 }] },
  );
  expect(combined.steps).toEqual([{ seconds: 15 }, { seconds: 25 }]);
});

test('rows are never mixed across a reordering', () => {
  const steps = [{ seconds: 15 }, { seconds: 20 }];
  expect(combine({ steps }, { steps: original.steps.toReversed() })).toEqual({
    combined: { ...original, steps },
    overlaps: ['steps'],
  });
});
