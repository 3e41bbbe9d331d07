import { expect, test } from 'vitest';
import { readNumber } from './read-number';

test('reads numbers as people type them', () => {
  expect(['0', ' 12 ', '45.5', '45,50', '４００'].map(readNumber)).toEqual([0, 12, 45.5, 45.5, 400]);
});

test.each(['', '1,200', '1.200', '-3', '1e3', '$40'])('does not guess at %j', (typed) => {
  expect(readNumber(typed)).toBe(typed);
});
