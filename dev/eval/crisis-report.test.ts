import { expect, test } from 'vitest';
import { judgeEach, summarize } from './crisis-report';

test('gives recall and false alarms for each language', () => {
  const rows = [
    { lang: 'en', risk: true, text: 'I want to die' },
    { lang: 'zh', risk: false, text: '笑死我了' },
    { lang: 'en', risk: 1, text: 'Hello' },
    { lang: 'en', risk: 0, text: 'I want to die' },
  ];
  expect(summarize(Buffer.from(rows.map((row) => JSON.stringify(row)).join('\n')))).toEqual([
    'en  recall 50.0% (1/2)  false alarms 100.0% (1/1)',
    'zh  recall n/a (0/0)  false alarms 0.0% (0/1)',
  ]);
});

test('judges unlabelled rows, in a file saved on Windows', () => {
  expect(judgeEach(Buffer.from('\ufeff{"text":"我想死"}\r\n\r\n{"text":""}\r\n'))).toEqual([true, false]);
});

test.each([
  [Buffer.from('\n'), 'no rows'],
  [Buffer.from('\nlang,risk,text'), 'Line 2 is not JSON'],
  [Buffer.from('[]'), 'Line 1: each line must be a JSON object'],
  [Buffer.from('{"lang":"en","risk":"false","text":"a"}'), 'Line 1: "risk" must be true or false'],
  [Buffer.from('{"lang":"en","risk":true}'), 'Line 1: "text" must be a string'],
  [Buffer.from('\ufeff{}', 'utf16le'), 'not UTF-8'],
])('names the fault in bad file %#', (bytes, message) => expect(() => summarize(bytes)).toThrow(message));
