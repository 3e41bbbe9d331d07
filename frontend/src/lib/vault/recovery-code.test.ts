import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readRecoveryCode, recoveryCodeGroups } from './recovery-code';

const secrets = fc.uint8Array({ minLength: 16, maxLength: 16 });
const fullWidth = (text) =>
  text.replace(/\w/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));

test('a code is read however it was written down', () => {
  fc.assert(
    fc.property(secrets, (secret) => {
      const groups = recoveryCodeGroups(secret);
      expect(groups.join('-')).toMatch(/^([0-9A-Z]{4}-){7}[0-9A-Z]{4}$/);
      const spellings = [
        groups.join('-'),
        ` ${groups.join(' ').toLowerCase()}\n`,
        groups.join('—').replaceAll('0', 'O').replaceAll('1', 'l'),
        fullWidth(groups.join('\u3000')),
      ];
      for (const typed of spellings) expect(readRecoveryCode(typed)).toEqual(secret);
    }),
  );
});

test('any wrong, missing or extra character is noticed', () => {
  const code = recoveryCodeGroups(Uint8Array.from({ length: 16 }, (_, index) => index * 13)).join('');
  for (const [at, character] of [...code].entries()) {
    for (const slip of ['', character === 'X' ? 'Y' : 'X', character + character])
      expect(readRecoveryCode(code.slice(0, at) + slip + code.slice(at + 1))).toBeNull();
  }
  expect(readRecoveryCode('')).toBeNull();
});
