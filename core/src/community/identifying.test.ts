import { expect, test } from 'vitest';
import { findIdentifyingDetails } from './identifying';

test.each([
  ['Call me on +52 (55) 1234-5678', ['phone']],
  ['It is 555-0142', ['phone']],
  ['我的电话１３８１２３４５６７８', ['phone']],
  ['打13800138000', ['phone']],
  ['Mi cel es 5512345000', ['phone']],
  ['Write to Ana.Lopez@example.com', ['email']],
  ['ana (at) example dot com', ['email']],
  ['See https://example.com/me/12345678', ['link']],
  ['My blog is quietfern.net', ['link']],
  ['t.me/quietfern', ['link']],
  ['I am @quiet_fern there', ['handle']],
  ['my insta is fern_99', ['handle']],
  ['加我微信：fern2024', ['handle']],
  ['ana@example.com or @ana_l or 5512345678', ['email', 'handle', 'phone']],
])('"%s" holds %j', (text, kinds) => expect(findIdentifyingDetails(text)).toEqual(kinds));

test.each([
  'She died on 2024-03-15, or 15.03.2024 as she would write it',
  'From 2019-2023 I barely slept',
  'Debo 1.500.000 pesos',
  'I woke @ 3:30 a.m. and called 988',
  'No puedo más.Me siento sola.Es difícil',
  'Instagram is exhausting',
  '我不想看微信了',
])('"%s" identifies nobody', (text) => expect(findIdentifyingDetails(text)).toEqual([]));
