import { THERAPIST_LIMITS } from '@remanso/core/therapists';
import { expect, test } from 'vitest';
import { sampleItem } from '../support/sample-content';
import { times } from '../support/times';
import { testServer } from './server';

const server = await testServer();
const admin = await server.member({ role: 'admin' });
const member = await server.member();

const add = (details) => admin.post('/admin/therapists', sampleItem('therapists', 'Sample', details));
const verification = ({ item, version }) => `/admin/therapists/${item.id}/verification?version=${version}`;
const listed = async (details, who = admin) => (await who.put(verification((await add(details)).body))).body;
const edit = ({ item, version }, changes) =>
  admin.put(`/admin/therapists/${item.id}?version=${version}`, { ...item, ...changes });
const isShown = async ({ item }) => (await member.get(`/therapists/${item.id}`)).status === 200;
const namesFor = async (query) =>
  (await member.get(`/therapists?${query}`)).body.therapists.map(({ name }) => name);

test('Verify is refused, on the field, without a license number and region', async () => {
  const kept = (await add({ licenseNumber: ' ', licenseRegion: '-' })).body;
  expect((await admin.put(verification(kept))).body).toEqual({
    code: 'invalid',
    fields: { licenseNumber: 'needed_to_verify', licenseRegion: 'needed_to_verify' },
  });
  expect(await isShown(kept)).toBe(false);
});

test('members get only verified listings, and never who verified them', async () => {
  const claimed = (await add({ countries: ['IS'], verified: true, verifiedAt: new Date() })).body;
  expect(await isShown(claimed)).toBe(false);
  expect(await namesFor('country=IS')).toEqual([]);

  const verified = (await admin.put(verification(claimed))).body;
  const { id } = verified.item;
  expect((await member.get(`/therapists/${id}`)).body).toEqual({
    ...verified.item,
    verifiedAt: verified.verification.at,
  });
  expect(
    await server.sql("SELECT admin_id FROM audit_entries WHERE item_id = $1 AND action = 'verified'", [id]),
  ).toEqual([{ admin_id: admin.id }]);

  await admin.delete(verification(verified));
  expect(await isShown(verified)).toBe(false);
});

test.each([
  [{ name: 'Another' }, false],
  [{ credentials: { en: 'Fictional psychologist', es: 'Otra cosa' } }, false],
  [{ licenseNumber: '' }, false],
  [{ licenseRegion: 'Elsewhere' }, false],
  [{ feeMax: 1999.99, specialties: ['sleep'] }, true],
])('after the edit %j, still verified: %s', async (changes, stays) => {
  const kept = await listed();
  expect((await edit(kept, changes)).body.item).toEqual({ ...kept.item, ...changes });
  expect(await isShown(kept)).toBe(stays);
});

test('nobody verifies details that they have not seen', async () => {
  const seen = (await add()).body;
  await edit(seen, { licenseNumber: 'SAMPLE-9' });
  expect((await admin.put(verification(seen))).body).toEqual({ code: 'edit_conflict' });
});

test('a removed listing stays hidden after it is restored', async () => {
  const kept = await listed();
  await admin.delete(`/admin/therapists/${kept.item.id}?version=${kept.version}`);
  expect(await isShown(kept)).toBe(false);
  expect((await admin.post(`/admin/therapists/${kept.item.id}/restore`)).status).toBe(200);
  expect(await isShown(kept)).toBe(false);
});

test('a listing stays verified when its verifier’s account is deleted', async () => {
  const leaver = await server.member({ role: 'admin' });
  const kept = await listed({}, leaver);
  expect(kept.verification.by).toBe(leaver.alias);
  await server.sql('DELETE FROM profiles WHERE id = $1', [leaver.id]);
  expect((await admin.get(`/admin/therapists/${kept.item.id}`)).body.verification.by).toBeNull();
  expect(await isShown(kept)).toBe(true);
});

test('filters combine, and someone who works both ways matches either', async () => {
  await listed({
    name: 'A',
    countries: ['JP'],
    languages: ['ja'],
    specialties: ['grief'],
    modality: 'online',
  });
  await listed({ name: 'B', countries: ['JP', 'KR'], languages: ['ja', 'zh'], modality: 'both' });
  await listed({ name: 'C', countries: ['JP'], modality: 'in_person' });
  expect(await namesFor('country=JP')).toEqual(['A', 'B', 'C']);
  expect(await namesFor('country=JP&language=zh')).toEqual(['B']);
  expect(await namesFor('country=JP&specialty=grief')).toEqual(['A']);
  expect(await namesFor('country=JP&modality=online')).toEqual(['A', 'B']);
  expect(await namesFor('country=JP&modality=in_person')).toEqual(['B', 'C']);
});

test('pages miss and repeat nobody, even among equal names', async () => {
  const all = await times(THERAPIST_LIMITS.pageSize + 3, () => listed({ countries: ['UY'] }));
  const first = (await member.get('/therapists?country=UY')).body;
  const second = (await member.get(`/therapists?country=UY&after=${first.next}`)).body;
  expect([...first.therapists, ...second.therapists].map(({ id }) => id).sort()).toEqual(
    all.map(({ item }) => item.id).sort(),
  );
  expect(second.next).toBeNull();
});

test.each([
  'http://example.com',
  'javascript:alert(1)',
  'intent://example.com',
  'example.com',
  'https:example.com',
  'https://example.com@example.org',
  'https://example.com\\@example.org',
  'https://example.com/a b',
])('the link %s is refused', async (link) => {
  expect((await add({ contactUrl: link, messagingUrl: link, phone: link })).body.fields).toEqual({
    contactUrl: 'https_link',
    messagingUrl: 'https_link',
    phone: 'phone_number',
  });
});

test.each([
  [{ contactUrl: null, messagingUrl: null, phone: null }, { contactUrl: 'needs_contact' }],
  [{ feeMin: 10, feeMax: 5 }, { feeMax: 'below_lowest_fee' }],
  [{ feeMin: 0.001 }, { feeMin: 'amount' }],
  [{ currency: '$' }, { currency: 'currency' }],
  [{ countries: [] }, { countries: 'required' }],
])('%j is refused on the field', async (details, fields) => {
  expect((await add(details)).body.fields).toEqual(fields);
});
