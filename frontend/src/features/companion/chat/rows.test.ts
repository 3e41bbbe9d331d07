import { expect, test } from 'vitest';
import { rowsOf } from './rows';

const at = '2026-03-01T12:00:00.000Z';
const asked = (flaggedCrisis) => ({
  id: 'question',
  at,
  fields: { role: 'user', flaggedCrisis },
  content: {},
});
const replied = (content = {}) => ({ id: 'reply', at, fields: { role: 'assistant' }, content });
const live = (details) => ({ questionId: 'question', text: '', ...details });

test.each([
  ['the card stands before the reply', [replied(), asked(true)], undefined, 'message card message'],
  [
    'the model’s mark shows the card at once',
    [asked(false)],
    live({ isAtRisk: true }),
    'message card streaming',
  ],
  [
    'risk at the limit gets our own words',
    [asked(true)],
    live({ ending: { type: 'limit' } }),
    'message card care retry',
  ],
  ['they are still there after a restart', [asked(true)], undefined, 'message card care retry'],
  [
    'and they follow a reply that broke off',
    [replied({ isCutOff: true }), asked(true)],
    undefined,
    'message card message care retry',
  ],
  ['any unanswered message can be retried', [asked(false)], undefined, 'message retry'],
  [
    'a retry takes the old reply’s place',
    [replied(), asked(false)],
    live({ replacedId: 'reply' }),
    'message streaming',
  ],
  [
    'a stored reply is not shown twice',
    [replied(), asked(false)],
    live({ text: 'Hi', ending: {} }),
    'message message',
  ],
  [
    'offers and reminders follow their reply',
    [replied({ offer: 'body-scan', remindsOfAi: true })],
    undefined,
    'message offer reminder',
  ],
])('%s', (_, messages, turn, kinds) => {
  expect(
    rowsOf(messages, turn)
      .map(({ kind }) => kind)
      .reverse()
      .join(' '),
  ).toBe(kinds);
});
