import { describe, expect, test } from 'vitest';
import { launchDevice, quickPassword } from '../support/account-device';
import { accountsServer, newEmail } from './accounts';

const server = await accountsServer();
const [OLD, NEW] = [quickPassword('old'), quickPassword('new')];
const newDevice = (disk?) => launchDevice(server.url, disk);
const resetCode = (email) => server.askForCode('reset-password', email);
const keyCount = async (userId) =>
  (await server.sql('SELECT FROM data_keys WHERE user_id = $1', [userId])).length;
const leftOn = ({ disk }, userId) => JSON.stringify([...disk.secrets, ...disk.values]).includes(userId);

async function signedIn(email, password) {
  const device = await newDevice();
  await device.signIn({ email, password });
  return device;
}
async function afterReset(email) {
  const device = await newDevice();
  await device.resetPassword({ email, password: NEW }, await resetCode(email));
  return device;
}
async function withJournal() {
  const account = await server.member({ credential: OLD.credential });
  const phone = await signedIn(account.email, OLD);
  await phone.write('first');
  return { ...account, account, phone };
}

describe('with a password', () => {
  test('a new device needs only the password, and a round of sync asks once about keys', async () => {
    const tablet = await signedIn((await withJournal()).email, OLD);
    expect(await tablet.notes()).toEqual(['first']);
    expect(tablet.link.sent).toContain('GET /keys');
    expect(tablet.link.sent).not.toContain('POST /keys');
  });

  test('a reinstall that keeps only the secure store, as on iOS, brings everything back', async () => {
    const { phone } = await withJournal();
    phone.member().close();
    expect(await (await newDevice({ ...phone.disk, values: new Map() })).notes()).toEqual(['first']);
  });

  test('two devices that make the first key at once end with the same one', async () => {
    const { email, id } = await server.member({ credential: OLD.credential });
    const devices = [await newDevice(), await newDevice()];
    const answers = await Promise.all(devices.map(() => server.signIn({ email, ...OLD })));
    await Promise.all(
      devices.map((device, index) => device.enter({ signedIn: answers[index], password: OLD })),
    );
    for (const [index, device] of devices.entries()) await device.write(`from ${index}`);
    for (const device of devices) expect(await device.notes()).toEqual(['from 0', 'from 1']);
    expect(await keyCount(id)).toBe(1);
  });

  test.each(['a change', 'a reset while signed in'])(
    '%s re-wraps the key, also when its reply is lost',
    async (way) => {
      const { phone, email } = await withJournal();
      const proof = way === 'a change' ? { credential: OLD.credential } : await resetCode(email);
      phone.link.losesReplyTo = 'PUT /account/password';
      await expect(phone.changePassword(proof, NEW)).rejects.toMatchObject({ code: 'offline' });
      await phone.changePassword(proof, NEW);
      expect(await (await signedIn(email, NEW)).notes()).toEqual(['first']);
    },
  );

  test('a sign-up and a reset whose replies are lost go through on the next tap', async () => {
    const [email, phone, tablet] = [newEmail(), await newDevice(), await newDevice()];
    const signUpCode = await server.askForCode('sign-up', email);
    const signUp = () => phone.signUp({ email, password: OLD }, signUpCode, 'MX');
    phone.link.losesReplyTo = 'POST /auth/sign-up';
    await expect(signUp()).rejects.toMatchObject({ code: 'offline' });
    await signUp();

    const code = await resetCode(email);
    const { userId } = phone.member();
    tablet.link.losesReplyTo = 'POST /auth/reset-password';
    await expect(tablet.resetPassword({ email, password: NEW }, code)).rejects.toMatchObject({
      code: 'offline',
    });
    await tablet.resetPassword({ email, password: NEW }, code);
    expect(tablet.member().userId).toBe(userId);
  });

  test('a reset on a signed-out device that holds the key loses nothing', async () => {
    const { phone, email, id } = await withJournal();
    await phone.endSession(id);
    await phone.resetPassword({ email, password: NEW }, await resetCode(email));
    expect(await (await signedIn(email, NEW)).notes()).toEqual(['first']);
  });

  test.each(['the recovery code', 'the earlier password'])(
    'after a reset without the key, %s opens the journal for good',
    async (way) => {
      const { phone, email } = await withJournal();
      const opener = way === 'the recovery code' ? phone.codeKey() : OLD.wrappingKey;
      const tablet = await afterReset(email);
      expect(tablet.member()).toBeNull();
      expect(await tablet.enterWith(tablet.waiting(), quickPassword('wrong').wrappingKey)).toBe(false);
      expect(await tablet.enterWith(tablet.waiting(), opener)).toBe(true);
      expect(await tablet.notes()).toEqual(['first']);
      expect(await (await signedIn(email, NEW)).notes()).toEqual(['first']);
    },
  );

  test('with a new key old text is locked, until the code turns up and opens it everywhere', async () => {
    const { phone, email } = await withJournal();
    const codeKey = phone.codeKey();
    const tablet = await afterReset(email);
    await tablet.enterWithNewKey(tablet.waiting());
    await tablet.write('second');
    const laptop = await signedIn(email, NEW);
    expect(await laptop.notes()).toEqual(['locked', 'second']);

    expect(await tablet.gatherKeys(codeKey)).toBe(true);
    for (const device of [tablet, laptop, await signedIn(email, NEW)])
      expect(await device.notes()).toEqual(['first', 'second']);
  });

  test('the old phone turns up: it kept its key and outbox, and shares both', async () => {
    const { phone, email } = await withJournal();
    phone.link.isCut = true;
    await phone.write('unsent');
    const tablet = await afterReset(email);
    await tablet.enterWithNewKey(tablet.waiting());
    await tablet.write('second');

    phone.link.isCut = false;
    await phone.sync();
    expect(phone.member()).toBeNull();
    await phone.signIn({ email, password: NEW });
    for (const device of [phone, tablet]) expect(await device.notes()).toEqual(['first', 'second', 'unsent']);
  });

  test('going on with a new key survives a long search for the code, and a lost reply', async () => {
    const { email, id } = await withJournal();
    const tablet = await afterReset(email);
    await server.age({ id });
    await server.sql(`UPDATE sessions SET refreshed_at = confirmed_at WHERE user_id = $1`, [id]);
    await tablet.enterWithNewKey(tablet.waiting());

    const laptop = await newDevice();
    await laptop.resetPassword({ email, password: quickPassword('third') }, await resetCode(email));
    laptop.link.losesReplyTo = 'POST /keys';
    await expect(laptop.enterWithNewKey(laptop.waiting())).rejects.toMatchObject({ code: 'offline' });
    await laptop.enterWithNewKey(laptop.waiting());
    expect(await keyCount(id)).toBe(3);
  });
});

describe('with Google', () => {
  async function withGoogle(email) {
    const device = await newDevice();
    await device.continueWithGoogle(email);
    return device;
  }

  test('a new device asks for the code, and sign-out shows it until it is saved', async () => {
    const email = newEmail();
    const phone = await withGoogle(email);
    await phone.write('first');
    expect(await phone.weighSignOut()).toEqual({
      unsent: 0,
      wayBack: 'code',
      unsavedKey: phone.member().vault.keys[0],
    });

    const tablet = await withGoogle(email);
    await tablet.enterWith(tablet.waiting(), phone.codeKey());
    expect(await tablet.notes()).toEqual(['first']);
    expect((await phone.weighSignOut()).unsavedKey).toBeUndefined();
  });

  test('before anything is written no code is asked for, and one code later joins both devices', async () => {
    const email = newEmail();
    const [phone, tablet] = [await withGoogle(email), await withGoogle(email)];
    await phone.write('phone');
    await tablet.write('tablet');
    expect(await tablet.notes()).toEqual(['locked', 'tablet']);
    await tablet.gatherKeys(phone.codeKey());
    for (const device of [phone, tablet]) expect(await device.notes()).toEqual(['phone', 'tablet']);
  });

  test('a first key whose reply is lost is still held after a relaunch', async () => {
    const [email, phone] = [newEmail(), await newDevice()];
    phone.link.losesReplyTo = 'POST /keys';
    await expect(phone.continueWithGoogle(email)).rejects.toMatchObject({ code: 'offline' });
    const relaunched = await newDevice(phone.disk);
    expect(relaunched.member()).toBeNull();
    await relaunched.continueWithGoogle(email);
    const { userId } = relaunched.member();
    expect(await keyCount(userId)).toBe(1);
    expect(await server.sql('SELECT FROM sessions WHERE user_id = $1', [userId])).toHaveLength(1);
  });
});

describe('leaving a device', () => {
  test('a restored backup erases nothing, and the device gives the server its key again', async () => {
    const { phone, email, id } = await withJournal();
    for (const table of ['data_keys', 'sessions'])
      await server.sql(`DELETE FROM ${table} WHERE user_id = $1`, [id]);
    await phone.member()?.sync.now();
    expect(phone.member()).toBeNull();
    await phone.signIn({ email, password: OLD });
    expect(await (await signedIn(email, OLD)).notes()).toEqual(['first']);
  });

  test('sign-out counts what is unsent, and then leaves nothing, even on a full disk', async () => {
    const { phone, id } = await withJournal();
    phone.link.isCut = true;
    await phone.write('unsent');
    expect(await phone.weighSignOut()).toMatchObject({ unsent: 1, wayBack: 'password' });
    phone.disk.secrets.set = () => {
      throw new Error('The disk is full.');
    };
    await phone.signOut();
    expect(leftOn(phone, id)).toBe(false);
  });

  test('a sign-out that is cut short is finished at the next launch', async () => {
    const { phone, id } = await withJournal();
    phone.disk.values.delete = () => {
      throw new Error('The battery ran out.');
    };
    await expect(phone.signOut()).rejects.toThrow('battery');
    const relaunched = await newDevice({ ...phone.disk, values: new Map(phone.disk.values) });
    expect(leftOn(relaunched, id)).toBe(false);
  });

  test('after a deletion, devices erase themselves, signed in or not, and no outbox brings anything back', async () => {
    const { phone, email, id, account } = await withJournal();
    const tablet = await signedIn(email, OLD);
    for (const { link } of [phone, tablet]) link.isCut = true;
    await tablet.endSession(id);
    await phone.write('unsent');
    await account.delete('/account', { confirmation: 'DELETE' });

    phone.link.isCut = false;
    await phone.sync();
    const relaunched = await newDevice(tablet.disk);
    await expect
      .poll(() => [leftOn(phone, id), leftOn(relaunched, id)], { timeout: 20_000 })
      .toEqual([false, false]);
    expect(await server.sql('SELECT FROM records WHERE user_id = $1', [id])).toEqual([]);
  });
});
