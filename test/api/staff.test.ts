import { fromRoot } from '@remanso/dev/paths';
import { execa } from 'execa';
import { beforeEach, expect, test } from 'vitest';
import { testServer } from './server';

const server = await testServer();
beforeEach(() => server.sql("UPDATE profiles SET role = 'member'"));

const newAdmin = () => server.member({ role: 'admin' });
const setRole = (admin, { alias }, role) => admin.put('/admin/staff', { alias, role });

test('a role is granted and removed by alias, however it is typed, and counts at once', async () => {
  const [admin, member] = [await newAdmin(), await server.member()];
  await setRole(admin, { alias: ` ${member.alias.toLowerCase()} ` }, 'admin');
  expect((await member.get('/admin/staff')).body).toContainEqual({ alias: member.alias, role: 'admin' });
  await setRole(admin, member, 'member');
  expect((await member.get('/admin/staff')).body).toEqual({ code: 'forbidden' });
  expect((await setRole(admin, { alias: '%' }, 'admin')).body.fields).toEqual({ alias: 'unknown_alias' });
});

test('the last admin cannot be demoted', async () => {
  const admin = await newAdmin();
  expect((await setRole(admin, admin, 'moderator')).body).toEqual({ code: 'last_admin' });
  expect((await admin.get('/admin/staff')).body).toEqual([{ alias: admin.alias, role: 'admin' }]);
});

test.each(['each other', 'themselves'])(
  'when two admins demote %s at once, one stays',
  { repeats: 4 },
  async (whom) => {
    const admins = [await newAdmin(), await newAdmin()];
    const targets = whom === 'themselves' ? admins : admins.toReversed();
    await Promise.all(admins.map((admin, index) => setRole(admin, targets[index], 'member')));
    expect(await server.sql("SELECT FROM profiles WHERE role = 'admin'")).toHaveLength(1);
  },
);

test('the history names people only while their accounts exist', async () => {
  const [reader, admin, member] = [await newAdmin(), await newAdmin(), await server.member()];
  const newest = async () => (await reader.get('/admin/history?subject=staff')).body.entries[0];
  await setRole(admin, member, 'moderator');
  const differences = [{ path: 'role', before: 'member', after: 'moderator' }];
  expect(await newest()).toMatchObject({ by: admin.alias, title: { en: member.alias }, differences });

  await server.sql('DELETE FROM profiles WHERE id IN ($1, $2)', [admin.id, member.id]);
  expect(await newest()).toMatchObject({ by: null, title: null, differences });
  const stored = JSON.stringify(await server.sql('SELECT * FROM audit_entries'));
  for (const trace of [admin.id, admin.alias, member.id, member.alias]) expect(stored).not.toContain(trace);
});

test('the operator’s command promotes an existing account by e-mail or alias', async () => {
  const promote = (account) =>
    execa('npm', ['run', '-s', 'ts', '--', 'backend/src/promote-admin.ts', account], {
      cwd: fromRoot(),
      env: { DATABASE_URL: server.settings.DATABASE_URL, SMTP_URL: server.settings.SMTP_URL },
      reject: false,
    });
  const [first, second] = [await server.member(), await server.member()];
  expect(
    await Promise.all([first.email.toUpperCase(), second.alias, 'nobody@remanso.test'].map(promote)),
  ).toMatchObject([
    { exitCode: 0, stdout: `${first.alias} is an admin.` },
    { exitCode: 0, stdout: `${second.alias} is an admin.` },
    { exitCode: 1, stderr: expect.stringContaining('No account matches') },
  ]);
  expect((await first.get('/admin/staff')).body).toHaveLength(2);
  expect((await first.get('/admin/history')).body.entries[0].action).toBe('promotedByOperator');
});
