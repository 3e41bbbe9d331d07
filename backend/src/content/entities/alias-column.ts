/** Looks an alias up as the row is read. None is ever stored, so a deleted account leaves no trace. */
export const aliasIn = (column: string) => ({
  query: (row: string) => `SELECT alias FROM profiles WHERE profiles.id = ${row}.${column}`,
});
