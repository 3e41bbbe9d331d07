import { STARTER_MEAL_PLANS } from '@remanso/core/starter/meal-plans';
import { expect, test } from 'vitest';
import { follow, readEatenSlots, readFollowing, tick } from '@/features/diet/diet-records';
import { newDataKey, Vault } from '@/lib/vault/vault';
import { testServer } from '../api/server';
import { newDevice } from '../support/device';

const server = await testServer();
const [week, otherWeek] = STARTER_MEAL_PLANS.filter(({ period }) => period === 'weekly');
const [breakfast, lunch] = week.days[0].meals;
const following = { planId: week.id, startedOn: '2026-03-02' };

async function twoDevices() {
  const member = await server.member();
  const vault = new Vault([newDataKey()]);
  const devices = [newDevice(member, vault), newDevice(member, vault)];
  /** Syncs until both have seen everything, then reads the same thing on each. */
  async function onBoth(read) {
    for (const device of [...devices, ...devices, ...devices]) await device.sync();
    return Promise.all(devices.map(({ records }) => read(records)));
  }
  return { phone: devices[0].records, tablet: devices[1].records, onBoth };
}
const firstDay = async (records) => (await readEatenSlots(records, following, 1)).toSorted();

test('a meal ticked on two devices is one tick, which either can take back', async () => {
  const { phone, tablet, onBoth } = await twoDevices();
  await tick(phone, following, 1, breakfast, true);
  await tick(tablet, following, 1, breakfast, true);
  await tick(tablet, following, 1, lunch, true);
  expect(await onBoth(firstDay)).toEqual(Array(2).fill(['breakfast', 'lunch']));

  await tick(phone, following, 1, breakfast, false);
  expect(await onBoth(firstDay)).toEqual([['lunch'], ['lunch']]);
  expect((await tablet.list('mealCheck')).map(({ content }) => content.name)).toContainEqual(breakfast.name);
});

test('a tick on one device and an untick on the other end the same on both', async () => {
  const { phone, tablet, onBoth } = await twoDevices();
  await tick(phone, following, 1, breakfast, true);
  await tick(tablet, following, 1, breakfast, true);
  await tick(tablet, following, 1, breakfast, false);
  const [onPhone, onTablet] = await onBoth(firstDay);
  expect(onPhone).toEqual(onTablet);
  expect(await onBoth((records) => records.count('mealCheck'))).toEqual([1, 1]);
});

test('ticks belong to one run of one plan', async () => {
  const { phone } = await twoDevices();
  await tick(phone, following, 1, breakfast, true);
  await tick(phone, following, 2, breakfast, true);
  expect(await readEatenSlots(phone, following, 2)).toEqual(['breakfast']);
  for (const other of [{ startedOn: '2026-03-03' }, { startedOn: '2026-03-09' }, { planId: otherWeek.id }]) {
    expect(await readEatenSlots(phone, { ...following, ...other }, 1)).toEqual([]);
  }
});

test('devices that each started a plan agree on one, and stopping it brings back no other', async () => {
  const { phone, tablet, onBoth } = await twoDevices();
  await follow(phone, week, new Date(2026, 2, 2, 9));
  await follow(tablet, otherWeek, new Date(2026, 2, 2, 10));
  expect(await onBoth(readFollowing)).toEqual(
    Array(2).fill({ planId: otherWeek.id, startedOn: '2026-03-02', title: otherWeek.title }),
  );
  await follow(phone, null);
  expect(await onBoth(readFollowing)).toEqual([null, null]);
});

test('a new plan replaces one that was started under a clock running ahead', async () => {
  const { phone } = await twoDevices();
  await follow(phone, week, new Date(2099, 0, 1));
  await follow(phone, otherWeek);
  expect(await readFollowing(phone)).toMatchObject({ planId: otherWeek.id });
});
