/** The SQL for each field of a response. Nothing else is selected, so nothing else can reach a client. */
export type Columns<Item> = Record<keyof Item, string>;

export const selectAs = (columns: Record<string, string>) =>
  Object.entries(columns).map(([name, sql]) => `${sql} AS "${name}"`);
