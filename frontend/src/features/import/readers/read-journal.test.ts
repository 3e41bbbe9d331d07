import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { journal as en } from '@/i18n/en/journal';
import { journal as es } from '@/i18n/es/journal';
import { journal as zh } from '@/i18n/zh/journal';
import { plainText } from './plain-text';
import { readJournal } from './read-journal';
import { tagsAndNote } from './tag-names';
import { readTime } from './written-dates';

const HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';
const daylio = (...rows) => [HEADER, ...rows].join('\n');
const read = (content) => {
  const bytes = Buffer.from(content.constructor === Object ? JSON.stringify(content) : content);
  return readJournal({ size: bytes.length, read: async () => bytes });
};

describe('Daylio', () => {
  const original = daylio('2025-04-02,April 2,Wednesday,1:00 pm,rad,work | yoga,Lunch,"One; two\nthree"');

  test('keeps the title, and activities that are no tag', async () => {
    expect((await read(original)).entries).toMatchObject([
      {
        localDate: '2025-04-02',
        localTime: '13:00',
        mood: 5,
        tags: ['work'],
        note: 'Lunch\n\nOne; two\nthree\n\nyoga',
      },
    ]);
  });

  const dates =
    '2/4/2025|4/2/25|02.04.2025|2025/4/2|2025年4月2日|2025-04-02 00:00:00|45749|2-Apr-25|April 2, 2025|2 de abril de 2025';
  test.each(dates.split('|'))('reads the same from a spreadsheet that wrote the date as %s', async (date) => {
    const resaved = [
      '\ufeffMy moods;;;',
      'Mood;Full Date;Date;Time;Activities;Note_Title;Note',
      ';;;',
      `Rad ;${date};2-Apr;13:00:00;work | yoga;Lunch;"One; two\r\nthree"`,
    ];
    expect((await read(resaved.join('\r\n'))).entries).toEqual((await read(original)).entries);
  });

  test('lists each row that it cannot read, and counts the moods that need a score', async () => {
    const { entries, skipped, unknownMoods } = await read(
      daylio(
        '2025-02-29,,,9:00,good,,,',
        '2999-01-01,,,9:00,good,,,',
        '2025-04-02,,,25:00,good,,,',
        '2025-04-02,,,9:00,,,,',
        `2025-04-02,,,9:00,good,,,${'🌊'.repeat(50_001)}`,
        '2025-04-02,,,9:00,good,,,tea, and toast',
        `2025-04-02,,,9:00,constructor,,,${'🌊'.repeat(50_000)}`,
      ),
    );
    const reasons = skipped.map(({ number, problem }) => `${number} ${problem}`);
    expect(reasons).toEqual(['2 date', '3 future', '4 time', '5 mood', '6 longNote', '7 shape']);
    expect(entries).toHaveLength(1);
    expect(unknownMoods).toEqual([{ name: 'constructor', count: 1 }]);
  });

  test('names the columns that it leaves out', async () => {
    const { leftOut } = await read('full_date,time,mood,Weather\n2025-04-02,9:00,good,rain');
    expect(leftOut.columns).toEqual(['Weather']);
  });

  test('loses nothing where a long file is cut into chunks', async () => {
    const notes = Array.from({ length: 20_000 }, (_, row) => `"${row}",\n${'静'.repeat(row % 40)}.`);
    const rows = notes.map((note) => `2025-04-02,,,9:00,good,,,"${note.replaceAll('"', '""')}"`);
    expect((await read(daylio(...rows))).entries.map(({ note }) => note)).toEqual(notes);
  });

  test.each(
    Object.entries({
      '12:10 a. m.': '00:10',
      '12:30\u202fPM': '12:30',
      '6:50:00 PM': '18:50',
      '20.15': '20:15',
      '下午8:00': '20:00',
      '凌晨12:05': '00:05',
      '中午12:30': '12:30',
      '13:00 am': null,
      '9:60': null,
      '8:00 du soir': null,
      '0.875': null,
    }),
  )('reads the time %s as %s', (written, time) => {
    expect(readTime(written)).toBe(time);
  });

  test.each([
    ['<b>Calm</b> &amp; well<br><br>3 < 5 > 2', 'Calm & well\n\n3 < 5 > 2'],
    ['Today<ul><li>tea</li><li><font color="#f00">toast</font></li></ul>', 'Today\n• tea\n• toast'],
    ['<sigh> a <b or c> d &lt;i&gt; ?x=1&copy=2', '<sigh> a <b or c> d <i> ?x=1&copy=2'],
    ['<a href="https://example.com">this</a>', 'this (https://example.com)'],
  ])('turns %s into plain text', (note, text) => {
    expect(plainText(note)).toBe(text);
  });
});

describe('Pixy', () => {
  test('gives UTC times in the device’s zone, and keeps emotions and sleep', async () => {
    vi.stubEnv('TZ', 'America/Mexico_City');
    onTestFinished(() => void vi.unstubAllEnvs());
    const item = {
      date: '2025-04-02',
      dateTime: '2025-04-03T03:00:00Z',
      rating: 'very_bad',
      message: '<b>',
      tags: [{ id: 'a' }],
      emotions: ['sad', 'worn_out'],
      sleep: { quality: 'very_good' },
    };
    expect((await read({ items: [item], tags: [{ id: 'a', title: 'Trabajo' }] })).entries).toMatchObject([
      {
        localDate: '2025-04-02',
        localTime: '21:00',
        mood: 1,
        tags: ['work', 'sad'],
        note: '<b>\n\nsleep: very good\n\nworn out',
      },
    ]);
  });

  test('reads the older form, and nothing of its settings but the tags', async () => {
    const reading = await read({
      items: { '2022-01-05': { date: '2022-01-05', rating: 'good', tags: [{ id: 'a' }] }, broken: null },
      settings: { passcode: '918273', tags: [{ id: 'a', title: 'Pottery' }] },
    });
    expect(reading.entries).toMatchObject([{ localTime: '12:00', mood: 4, note: 'Pottery' }]);
    expect(reading.skipped).toMatchObject([{ number: 2, problem: 'shape' }]);
    expect(JSON.stringify(reading)).not.toContain('918273');
  });
});

test('every tag is known by its name in each language, and tags past five go into the note', () => {
  for (const [tag, name] of [en, es, zh].flatMap(({ tags }) => Object.entries(tags)))
    expect(tagsAndNote([name], []).tags).toEqual([tag]);
  expect(tagsAndNote('sad work food money sleep Trabajo Family'.split(' '), ['Hi']).note).toBe(
    'Hi\n\nFamily',
  );
});

test.each([
  ['unknownFormat', ''],
  ['unknownFormat', { items: [{ sku: 1 }] }],
  ['notText', Buffer.from(daylio('2025-04-02,,,9:00,good,,,mañana'), 'latin1')],
  ['brokenJson', '{"items": ['],
  ['brokenQuotes', daylio('2025-04-02,,,9:00,good,,,"Half', '2025-04-01,,,9:00,good,,,')],
  ['oldDaylio', 'year,date,weekday,time,mood,activities,note\n2018,1 May,Tuesday,9:00,good,,'],
  ['ambiguousDates', daylio('2/4/2025,,,9:00,good,,,')],
  ['newerExport', { format: 'remanso-export', version: 99 }],
  ['noEntries', HEADER],
  ['tooManyRows', HEADER + '\nx'.repeat(100_001)],
  ['tooManyMoods', daylio(...Array.from({ length: 101 }, (_, mood) => `2025-04-02,,,9:00,${mood},,,`))],
])('a file is refused as %s', async (problem, content) => {
  await expect(read(content)).rejects.toMatchObject({ problem });
});

test('a file past the size limit is refused without being read', async () => {
  const file = { size: 31 * 2 ** 20, read: vi.fn() };
  await expect(readJournal(file)).rejects.toMatchObject({ problem: 'tooLarge' });
  expect(file.read).not.toHaveBeenCalled();
});
