export const journalImport = {};
