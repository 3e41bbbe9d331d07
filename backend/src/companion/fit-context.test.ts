import { expect, test } from 'vitest';
import { estimateTokens, fitContext } from './fit-context';

const system = { role: 'system', content: 'Rules' };
const user = (content) => ({ role: 'user', content });
const assistant = (content) => ({ role: 'assistant', content });
const costOf = (messages) => messages.reduce((total, message) => total + estimateTokens(message), 0);

test('the member speaks first, and neighbours are merged', () => {
  const talk = [assistant('a'), user('b'), user('c'), assistant('d'), assistant('e'), user('f')];
  expect(fitContext([system, ...talk], 1000)).toEqual([
    system,
    user('b\n\nc'),
    assistant('d\n\ne'),
    user('f'),
  ]);
});

test('the oldest messages go until the rest fit', () => {
  const talk = Array.from({ length: 21 }, (_, at) => (at % 2 ? assistant : user)(`${at}`.padEnd(2000, 'x')));
  const fitted = fitContext([system, ...talk], 3500);
  expect(fitted).toEqual([system, ...talk.slice(-5)]);
});

test('a message that is too long by itself keeps its end', () => {
  const fitted = fitContext([system, user('earlier'), user(`${'累'.repeat(1998)}帮我`)], 1000);
  expect(fitted[1].content).toMatch(/^累{600,}帮我$/);
  expect(costOf(fitted)).toBeLessThanOrEqual(1000);
});
