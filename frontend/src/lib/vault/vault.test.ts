import { expect, test } from 'vitest';
import { stretchPassword } from './password';
import { newDataKey, Vault } from './vault';

const vault = new Vault([newDataKey()]);
const content = { note: 'Hoy 很好 🌊' };

test('an envelope opens only whole, under its own record id, with its own key', () => {
  const envelope = vault.seal('one', content);
  expect(vault.seal('one', content)).not.toBe(envelope);
  expect(vault.open('one', envelope)).toEqual({ state: 'open', content });
  expect(vault.open('another', envelope)).toEqual({ state: 'unreadable' });
  expect(vault.open('one', envelope.slice(0, -8))).toEqual({ state: 'unreadable' });
  expect(new Vault([newDataKey()]).open('one', envelope)).toEqual({ state: 'locked' });
});

test('a password gives the same keys however it and the address were typed', async () => {
  const keys = await stretchPassword('luz@remanso.test', 'contraseña 123');
  expect(await stretchPassword(' Luz@Remanso.test', 'contrasen\u0303a １２３')).toEqual(keys);
  expect((await stretchPassword('sol@remanso.test', 'contraseña 123')).credential).not.toBe(keys.credential);
});
