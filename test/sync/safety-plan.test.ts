import { expect, test } from 'vitest';
import { numbersIn } from '@/features/safety-plan/plan';
import { blankLine, lineWriter, readPlan } from '@/features/safety-plan/plan-store';
import { newDataKey, Vault } from '@/lib/vault/vault';
import { testServer } from '../api/server';
import { newDevice } from '../support/device';

const server = await testServer();
const linesOn = async (device) => (await readPlan(device.records)).lines;
const textsOn = async (device) => (await linesOn(device)).map(({ text }) => text).sort();
const write = (device, line, wording) => lineWriter(device.records, line)({ ...line, ...wording });

/** Two devices that both hold a plan with one contact. */
async function sharedPlan() {
  const [member, vault] = [await server.member(), new Vault([newDataKey()])];
  const [phone, tablet] = [newDevice(member, vault), newDevice(member, vault)];
  const syncBoth = async () => {
    for (const device of [phone, tablet, phone]) await device.sync();
  };
  await write(phone, blankLine('people'), { text: 'Ana', phone: '555 0100' });
  await syncBoth();
  return { member, phone, tablet, syncBoth, ana: (await linesOn(tablet))[0] };
}

test('a line removed on one device stays removed while another adds to the plan', async () => {
  const { phone, tablet, syncBoth, ana } = await sharedPlan();
  await write(phone, ana, { text: ' ', phone: '' });
  await write(tablet, blankLine('people'), { text: 'Wei' });
  await syncBoth();
  for (const device of [phone, tablet]) expect(await textsOn(device)).toEqual(['Wei']);
});

test('a number changed on two devices at once gives two numbers that both dial', async () => {
  const { phone, tablet, syncBoth, ana } = await sharedPlan();
  await write(phone, ana, { phone: '555 0111' });
  await write(tablet, ana, { phone: '555 0122' });
  await syncBoth();
  const [line] = await linesOn(phone);
  expect(line).toMatchObject({ step: 'people', text: 'Ana' });
  expect(numbersIn(line.phone).map(({ dial }) => dial)).toEqual(['5550111', '5550122']);
});

test('words that arrive while a line is being typed are not written over', async () => {
  const { phone, tablet, syncBoth, ana } = await sharedPlan();
  const type = lineWriter(phone.records, ana);
  await write(tablet, ana, { text: 'Ana, after six' });
  await syncBoth();
  for (const text of ['Ana, my', 'Ana, my sister']) await type({ ...ana, text });
  await syncBoth();
  expect(await textsOn(tablet)).toEqual(['Ana, after six', 'Ana, my sister']);
});

test('a device without the old key adds to the plan and harms none of it', async () => {
  const { member, phone } = await sharedPlan();
  const keyless = newDevice(member, new Vault([newDataKey()]));
  await keyless.sync();
  await write(keyless, blankLine('reasons'), { text: 'My dog' });
  for (const device of [keyless, phone]) await device.sync();
  expect(await readPlan(keyless.records)).toMatchObject({
    lines: [{ text: 'My dog' }],
    hasClosedLines: true,
  });
  expect(await textsOn(phone)).toEqual(['Ana']);
});
