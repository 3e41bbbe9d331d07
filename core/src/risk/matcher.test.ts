import { expect, test } from 'vitest';
import { createMatcher } from './matcher';
import { createParser } from './notation';

const parse = createParser({ pet: 'cat|old dog' }, new Set());

function found(phrase: string, text: string) {
  const words = `. ${text} .`.split(' ');
  const matches = createMatcher([{ pattern: parse(phrase), label: phrase }])(words);
  return matches.map(({ first, last }) => words.slice(first, last + 1).join(' '));
}

test.each([
  ['(my|her) [big] {pet}', 'my cat and her big old dog', ['my cat', 'her big old dog']],
  ['gato/a', 'gata gato gatos', ['gata', 'gato']],
  ['my ~ cat', 'my a b c cat', ['my a b c cat']],
  ['my ~ cat', 'my a b c d cat', []],
  ['my ~ cat', 'my . cat', []],
  ['my ~ ~ cat', 'my a b c d e f cat', ['my a b c d e f cat']],
  ['my cat sleeps|my ~ cat eats', 'my a cat sleeps my a cat eats', ['my a cat eats']],
  ['my ~ [.] ~ cat', 'my a . b cat', ['my a . b cat']],
  ['. cat .', 'cat . a cat . cat food', ['cat']],
  ['my cat .', 'my … cat … sleeps', ['my … cat']],
  ['cat !(food|flap)', 'cat food cat flap cat', ['cat']],
])('%s in "%s"', (phrase, text, expected) => expect(found(phrase, text)).toEqual(expected));

test.each(['(cat', 'cat]', '(cat]', '{bird}'])('refuses the phrase %s by name', (phrase) => {
  expect(() => parse(phrase)).toThrow(`in the risk phrase "${phrase}"`);
});
