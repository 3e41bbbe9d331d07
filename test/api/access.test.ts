import { randomUUID } from 'node:crypto';
import { Reflector } from '@nestjs/core';
import { AccessGuard } from '@remanso/backend/access/access.guard';
import { hasRole, ROLES } from '@remanso/core/roles';
import { expect, test } from 'vitest';
import { testServer } from './server';

const server = await testServer();

test.each(await server.routes())(
  '$method $path is open only to $access',
  async ({ method, path, access }) => {
    expect(['public', ...ROLES]).toContain(access);
    if (access === 'public') return;
    const url = path.replace(/{\w+}/g, randomUUID());

    expect((await server.stranger.call(method, url)).body).toEqual({ code: 'unauthenticated' });
    expect((await server.as('made-up').call(method, url)).body).toEqual({ code: 'unauthenticated' });
    for (const role of ROLES) {
      const { status, body } = await (await server.member({ role })).call(method, url);
      expect(body.code === 'forbidden', role).toBe(!hasRole(role, access));
      expect(status).toBeLessThan(500);
    }
  },
);

test('a route that declares nothing is closed to everyone', async () => {
  const context = { getType: () => 'http', getHandler: () => () => {}, getClass: () => class {} };
  await expect(new AccessGuard(new Reflector(), null).canActivate(context)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('unknown routes, broken JSON and oversized bodies get the one error shape', async () => {
  const post = async (body) =>
    (
      await fetch(`${server.url}/auth/sign-in`, {
        method: 'POST',
        body,
        headers: { 'content-type': 'application/json' },
      })
    ).json();
  expect((await server.stranger.get('/nowhere')).body).toEqual({ code: 'not_found' });
  expect(await post('{"email":')).toEqual({ code: 'invalid' });
  expect(await post(JSON.stringify({ email: 'x'.repeat(1_100_000) }))).toEqual({ code: 'too_large' });
});
