import { seed } from '@remanso/dev/seed/seed';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tablesAsText } from '../support/database-text';
import { testServer } from './server';

const server = await testServer();
await seed(server);
const { components } = (await server.stranger.get('/openapi.json')).body;

// Real ids from every table, so that requests get past "not found".
const knownIds = Object.values(await tablesAsText(server.sql)).flatMap(
  (rows) => rows.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g)?.slice(0, 3) ?? [],
);

// prettier-ignore
const nasty = fc.constantFrom(
  '', ' ', '\0', 'long enough to be a story, with a \0 inside', 'long enough to be a story, ending in \ud83d', '\udc00',
  `'; DROP TABLE profiles; --`, '%_\\', '<script>', 'a\r\nBcc: someone@remanso.test', 'x'.repeat(5000), '__proto__',
  '0000-00-00', '0000-01-01T00:00:00.000Z', '9'.repeat(30), -1, 0, 1.5, 2 ** 31, 2 ** 53, 1e308, true, null, [], {}, [[null]],
);

function sample(schema) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (schema.$ref) return sample(components.schemas[schema.$ref.split('/').at(-1)]);
  if (choices) return fc.oneof(...choices.map(sample));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.properties)
    return fc.record(
      Object.fromEntries(Object.entries(schema.properties).map(([name, part]) => [name, nearly(part)])),
    );
  const { minimum: min = 0, maximum: max = 100 } = schema;
  const byKind = {
    uuid: () => fc.oneof(fc.uuid(), fc.constantFrom(...knownIds)),
    email: () => fc.uuid().map((name) => `${name}@remanso.test`),
    'date-time': () =>
      fc
        .date({ noInvalidDate: true, min: new Date(0), max: new Date('9999') })
        .map((date) => date.toISOString()),
    array: () => fc.array(nearly(schema.items), { minLength: 1, maxLength: 2 }),
    object: () => fc.constant({ aaaaaaaaaaaa: 1 }),
    integer: () => fc.integer({ min, max }),
    number: () => fc.double({ min, max, noNaN: true }),
    boolean: () => fc.boolean(),
  };
  const text = () =>
    schema.pattern
      ? fc.stringMatching(new RegExp(schema.pattern))
      : fc.constantFrom('Some ordinary words to send.', 'Words');
  return (byKind[schema.format] ?? byKind[schema.type] ?? text)();
}

/** Mostly what the schema asks for, so that the one bad part reaches the code behind the validation. */
const nearly = (schema) => fc.oneof({ arbitrary: sample(schema ?? {}), weight: 7 }, nasty);

const inUrl = (value) =>
  String(new URLSearchParams({ _: typeof value === 'string' ? value : JSON.stringify(value) })).slice(2);
const SPRAWLING = ['['.repeat(20_000) + ']'.repeat(20_000), `{"records":[${'0,'.repeat(2000)}0]}`];

test.each(await server.routes())(
  '$method $path never answers bad input with a 5xx',
  async ({ method, path, operation }) => {
    const admin = await server.member({ role: 'admin' });
    const parameters = operation.parameters ?? [];
    const body =
      method === 'GET'
        ? fc.constant(undefined)
        : nearly(operation.requestBody?.content['application/json'].schema);

    const property = fc.asyncProperty(
      fc.tuple(...parameters.map(({ schema }) => nearly(schema))),
      body,
      async (values, body) => {
        let url = `${path}?`;
        for (const [index, { name, in: place }] of parameters.entries()) {
          url =
            place === 'path'
              ? url.replace(`{${name}}`, inUrl(values[index]))
              : `${url}${name}=${inUrl(values[index])}&`;
        }
        expect(await statusOf(url, JSON.stringify(body))).toBeLessThan(500);
      },
    );
    async function statusOf(url, payload) {
      const headers = {
        authorization: `Bearer ${admin.tokens.accessToken}`,
        ...(payload && { 'content-type': 'application/json' }),
      };
      return (await server.app.inject({ method, url, headers, payload })).statusCode;
    }

    await fc.assert(property, {
      seed: 404,
      numRuns: Number(process.env.FUZZ_RUNS ?? 60),
      endOnFailure: true,
    });
    if (method !== 'GET') for (const payload of SPRAWLING) expect(await statusOf(path, payload)).toBe(413);
  },
);
