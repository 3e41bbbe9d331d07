import { expect, test } from 'vitest';
import { safeApiUrl } from './api-address';

test.each(['https://api.example.org', 'http://localhost:3000', 'http://127.0.0.1:3000'])(
  'accepts %s',
  (address) => {
    expect(safeApiUrl(`${address}/`)).toBe(address);
  },
);

test.each([
  undefined,
  'http://api.example.org',
  'http://localhost.example.org',
  'http://localhost:1@example.org',
])('refuses %s', (address) => {
  expect(() => safeApiUrl(address)).toThrow('https or loopback');
});
