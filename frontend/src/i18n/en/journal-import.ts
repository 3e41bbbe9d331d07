export const journalImport = {
  title: 'Import',
  invitation: 'Bring your history with you',
  howItWorks:
    'Choose an export of up to {{megabytes}} MB. It is read on this device, and you see what it holds before anything is added.',
  apps: {
    daylio: { name: 'Daylio', how: 'Export your entries as CSV. A backup or a PDF won’t do.' },
    pixy: { name: 'Pixy', how: 'Export your data from its settings, as a JSON file.' },
    remanso: { name: 'Remanso', how: 'Use the JSON file that you exported from Settings.' },
  },
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  reading: 'Reading your file',
  entries_one: '{{count, number}} entry',
  entries_other: '{{count, number}} entries',
  range: '{{first}} to {{last}}',
  activitiesKept: 'Activities that don’t become tags are kept in each note.',
  moods: {
    title: 'Which face fits each mood?',
    left_one: 'Pick a face for {{count}} more mood',
    left_other: 'Pick a face for {{count}} more moods',
  },
  leftOut: {
    columns: 'These columns aren’t Daylio’s, and won’t be imported: {{names}}',
    otherRecords:
      'Only journal entries are imported. Conversations, the safety plan, exercises, meals and stories stay in the file.',
    lockedNotes_one:
      '{{count, number}} entry comes without its note, which couldn’t be opened for the export.',
    lockedNotes_other:
      '{{count, number}} entries come without their notes, which couldn’t be opened for the export.',
  },
  skipped: {
    title: 'Can’t be read',
    count_one: '{{count, number}} row can’t be read and will be left out. It is listed below.',
    count_other: '{{count, number}} rows can’t be read and will be left out. They are listed below.',
    row: 'Row {{number}}: {{reason}}',
    date: 'its date doesn’t exist, or isn’t written like 2026-04-02',
    future: 'its date is in the future',
    time: 'its time doesn’t exist, or isn’t written like 13:00',
    mood: 'it has no mood',
    longNote: 'its note is over {{limit, number}} characters',
    shape: 'its fields aren’t those of an entry',
  },
  start_one: 'Import {{count, number}} entry',
  start_other: 'Import {{count, number}} entries',
  storing: 'Bringing in your entries',
  progress: '{{done, number}} of {{total, number}}',
  stopped:
    'The import stopped: your device may be full. Free some space and import again. Nothing will be added twice.',
  added_one: '{{count, number}} entry added',
  added_other: '{{count, number}} entries added',
  nothingNew: 'Nothing new to add',
  known_one: '{{count, number}} entry was already in your journal, or you had deleted it here.',
  known_other: '{{count, number}} entries were already in your journal, or you had deleted them here.',
  openJournal: 'Open your journal',
  refused: {
    tooLarge: 'This file is over {{megabytes}} MB. Export a shorter period at a time.',
    tooManyRows: 'This file has over {{rows, number}} rows. Export a shorter period at a time.',
    tooManyMoods:
      'This file has over {{moodNames}} different moods, so its columns may have shifted. Export it again.',
    notText:
      'This file isn’t UTF-8 text. Choose the original CSV or JSON export, or save your sheet as “CSV UTF-8”.',
    unknownFormat:
      'This isn’t an export from Daylio, Pixy or Remanso. A Daylio file needs the columns full_date, time and mood.',
    brokenJson: 'This file is damaged or incomplete. Export it again.',
    brokenQuotes:
      'Row {{detail}} has a quotation mark that doesn’t close. Mend it, or export the file again.',
    oldDaylio:
      'This file is in an old Daylio format, with no full_date column. Update Daylio and export again.',
    ambiguousDates:
      'In {{detail}}, the day could be first or the month. Choose the original export, or save the dates like 2026-04-02.',
    newerExport: 'This file comes from a newer Remanso. Update the app, then try again.',
    noEntries: 'This file has no journal entries.',
  },
};
