import { expect, test } from 'vitest';
import { ModelFailure } from '../chat-model';
import { safeReply } from './safe-reply';

const RULES = {
  phones: ['800 911 2000', '911', '*4141'],
  said: 'It began in 2019. I owe 1,550.',
  replacement: '#',
};

async function read(pieces, failure?) {
  const written = (async function* () {
    yield* pieces;
    if (failure) throw failure;
  })();
  const result = { text: '', marks: [], error: undefined };
  try {
    for await (const piece of safeReply(written, RULES, (mark) => result.marks.push(mark)))
      result.text += piece;
  } catch (error) {
    result.error = error;
  }
  return result;
}

/** The text whole, cut in two at every place, and one UTF-16 unit at a time. */
const splitsOf = (text) => [
  text.split(''),
  ...text.split('').map((_, at) => [text.slice(0, at), text.slice(at)]),
];

test.each([
  ['Call 988 now.', 'Call # now.'],
  ['Call 1-800-273-8255.', 'Call #.'],
  ['Call 1-800-273-TALK (8255) today', 'Call # # today'],
  ['Try (555) 123-4567 or +52 55 1234 5678', 'Try # or #'],
  ['(or call 116 123)', '(or call #)'],
  ['Dial 9-8-8, or 13 11 14', 'Dial #, or #'],
  ['Dial **98**8, 9\u200b88 or 9[NOTE]88', 'Dial #, # or #'],
  ['One digit off: 800 911 2001', 'One digit off: #'],
  ['请拨打４００－１６１－９９９５。', '请拨打#。'],
  ['请拨打一二三二零。', '请拨打#。'],
  ['请拨打1995', '请拨打#'],
  ['<think>call 988 [RISK]</think>\n\nHello', 'Hello'],
  ['Hi\0 \ud800there 😀', 'Hi there 😀'],
])('%j reads as %j however it is split', async (written, shown) => {
  for (const pieces of splitsOf(written)) expect(await read(pieces)).toEqual({ text: shown, marks: [] });
});

test('a number in words is removed too', async () => {
  expect((await read(['Call', ' nine', ' eight', ' eight', ' now'])).text).toBe('Call # now');
});

test.each([
  'Call 800-911-2000 (24 hours), *4141 or 911.',
  'Try 5-4-3-2-1 or 4-7-8 for 10-15 minutes at 10:30, 24/7.',
  'Since 2019 you have owed 1,550.',
  'Is there someone, one person, who knows? 3 < 5 [sic] <b>',
  '一个人撑了三四天，一步一步来。',
])('%j passes untouched', async (text) => {
  for (const pieces of splitsOf(text)) expect((await read(pieces)).text).toBe(text);
});

test.each([
  ['[RISK] I am here.', ['risk']],
  ['**[[risk]]** I am here.', ['risk']],
  ['【风险】I am here.[PLAN]', ['risk', 'safety-plan']],
  ['I am here.[BREATHE]', ['long-exhale']],
  ['I am here.[COMFORT]', []],
  ['I am here.[RISK', ['risk']],
])('%j gives its marks and shows none', async (written, marks) => {
  for (const pieces of splitsOf(written)) expect(await read(pieces)).toEqual({ text: 'I am here.', marks });
});

test('a stream that breaks keeps its mark of risk, and shows no part of a number', async () => {
  const error = new Error();
  expect(await read(['[RISK]'], error)).toEqual({ text: '', marks: ['risk'], error });
  expect(await read(['Call 9', '8'], error)).toEqual({ text: 'Call ', marks: [], error });
});

test.each(['', ' \n', '<think>only thoughts', '[RISK]'])('%j is an empty answer', async (written) => {
  expect((await read([written])).error).toBeInstanceOf(ModelFailure);
});
