/** The SQL for each field of a response. Nothing else is selected, so nothing else can reach a client. */
export type Columns<Item> = Record<keyof Item, string>;

export const selectAs = (columns: Record<string, string>) =>
  Object.entries(columns).map(([name, sql]) => `${sql} AS "${name}"`);

/** A time as `toISOString()` spells it. In a list, making and printing a Date per row is Node's largest cost. */
export const isoInstant = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`;
