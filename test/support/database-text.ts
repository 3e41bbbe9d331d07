/** Every row of every table as text, by table. A table added later is searched without anyone remembering to. */
export async function tablesAsText(query: (sql: string) => Promise<Record<string, string>[]>) {
  const tables: Record<string, string> = {};
  for (const { tablename } of await query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)) {
    tables[tablename] = JSON.stringify(await query(`SELECT t::text FROM "${tablename}" t`));
  }
  return tables;
}
