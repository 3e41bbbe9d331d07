import { expect, test } from 'vitest';
import { hotline } from './contracts/hotline';
import { dialableNumber, firstLinesFor, groupByService, hotlineLink, linesFor } from './hotlines';
import { LANGUAGES } from './languages';
import { STARTER_HOTLINES as LINES } from './starter/hotlines';

const COUNTRIES = [...new Set(LINES.map((line) => line.country))];

test('all 142 lines of 40 countries are valid, have a source, and claim no confirmation', () => {
  expect([new Set(LINES.map((line) => line.id)).size, COUNTRIES.length]).toEqual([142, 40]);
  for (const line of LINES) {
    expect(hotline.parse(line)).toEqual({ ...line, confirmedOn: null });
    expect(line.sources, line.id).not.toEqual([]);
  }
});

test('emergency names, hours and regions read in every language', () => {
  const texts = LINES.flatMap((line) => [line.isEmergency && line.name, line.hours, line.region]);
  expect(texts.filter((text) => text && !(text.es && text.zh))).toEqual([]);
});

test('hotlines come by priority, then the emergency number, in whatever order they arrive', () => {
  expect(linesFor([...LINES].reverse(), 'CN').map((line) => line.dial)).toEqual([
    '12356',
    '4001619995',
    '4008211215',
    '120',
    '110',
  ]);
});

test.each(['FR', null])('%s gets no other country’s number', (country) => {
  expect(linesFor(LINES, country)).toEqual([]);
  expect(firstLinesFor(LINES, country, 'en')).toEqual({});
});

test.each([
  ['CN', 'zh', '12356'],
  ['CN', 'en', '4008211215'],
  ['CN', 'es', '12356'],
  ['MX', 'en', '8009112000'],
  ['GT', 'es', '5491151993599'],
])('the card in %s offers someone who reads %s the line %s', (country, language, dial) => {
  expect(firstLinesFor(LINES, country, language).hotline.dial).toBe(dial);
});

test('the card has an emergency number in every country and language', () => {
  for (const country of COUNTRIES)
    for (const language of LANGUAGES)
      expect(firstLinesFor(LINES, country, language).emergency).toMatchObject({ country, channel: 'call' });
});

test('a service’s text number joins its phone line, and no line is dropped or moved', () => {
  const idsIn = (country) =>
    groupByService(linesFor(LINES, country)).map(({ line, inWriting }) =>
      [line, ...inWriting].map(({ id }) => id),
    );
  expect(idsIn('US')).toEqual([['us-2', 'us-3'], ['us-4', 'us-5'], ['us-6'], ['us-1']]);
  for (const country of COUNTRIES)
    expect(idsIn(country).flat()).toEqual(linesFor(LINES, country).map(({ id }) => id));
});

test.each([
  [{ channel: 'call', dial: '024' }, 'tel:024'],
  [{ channel: 'call', dial: '#7119' }, 'tel:%237119'],
  [{ channel: 'sms', dial: '988' }, 'sms:988'],
  [{ channel: 'sms', dial: '988', smsKeyword: 'AYUDA' }, 'sms:988?&body=AYUDA'],
  [{ channel: 'sms', dial: '5550100,12', smsKeyword: 'You & me?' }, 'sms:5550100?&body=You%20%26%20me%3F'],
  [{ channel: 'whatsapp', dial: '+6591511767' }, 'https://wa.me/6591511767'],
])('%j opens %s', (target, link) => {
  expect(hotlineLink(target)).toBe(link);
});

test.each([
  ['(202) 555-0100', '2025550100'],
  ['\u202a+1 202\u2011555\u00a00100\u202c', '+12025550100'],
  ['＋１ ２０２－５５５－０１００', '+12025550100'],
  ['202.555.0100 ext. 12', '2025550100,12'],
  ['5550100 转 8', '5550100,8'],
  ['*4141', '*4141'],
  ['202 555 0100 / 202 555 0101', null],
  ['202 555 0100, 202 555 0101', null],
  ['555?body=x', null],
  ['ask Ana', null],
  ['', null],
])('%j is dialled as %j', (typed, dial) => {
  expect(dialableNumber(typed)).toBe(dial);
});
