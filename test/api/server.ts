import { apiCaller } from '@remanso/dev/api-caller';
import { startScratchServer } from '@remanso/dev/server/dev-server';
import { createMember } from '@remanso/dev/server/members';
import { afterAll } from 'vitest';

/** The real server on a database of its own, for one test file. */
export async function testServer(options?: Parameters<typeof startScratchServer>[0]) {
  const server = await startScratchServer(options);
  afterAll(server.close);
  return {
    ...server,
    stranger: apiCaller(server.url),
    as: (accessToken: string) => apiCaller(server.url, accessToken),
    member: (details?: Parameters<typeof createMember>[1]) => createMember(server, details),
    sql: (text: string, values?: unknown[]) => server.database.query(text, values),
    /** Every route, with who may call it, from the OpenAPI description. */
    async routes() {
      const { paths } = (await apiCaller(server.url).get('/openapi.json')).body;
      return Object.entries(paths).flatMap(([path, methods]) =>
        Object.entries(methods).map(([method, operation]) => ({
          method: method.toUpperCase(),
          path,
          operation,
          access: operation['x-access'],
        })),
      );
    },
  };
}
