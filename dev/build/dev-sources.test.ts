import { expect, test } from 'vitest';
import { devSourcesIn } from './dev-sources';

test('finds stand-ins in plain and sectioned maps, and leaves libraries alone', () => {
  const app = { sources: ['/frontend/index.ts', '/dev/app/notifier.ts', '/node_modules/expo/dev/tools.js'] };
  expect(devSourcesIn({ sections: [{ map: app }] })).toEqual(['/dev/app/notifier.ts']);
  expect(devSourcesIn({ sources: ['../src/main.ts', '../../dev/server/mailbox.ts'] })).toEqual([
    '../../dev/server/mailbox.ts',
  ]);
});
