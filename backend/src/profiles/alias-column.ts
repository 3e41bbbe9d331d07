/** The SQL that looks an alias up as a row is read. No copy is ever stored, so a deleted account leaves no trace. */
export const aliasOf = (memberId: string) => `(SELECT alias FROM profiles WHERE profiles.id = ${memberId})`;

/** The same as the options of a `VirtualColumn`. */
export const aliasIn = (column: string) => ({ query: (row: string) => aliasOf(`${row}.${column}`) });
