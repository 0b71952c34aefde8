import { sql } from "drizzle-orm";

/** Every row of every table, so that a test covers tables that are added later. */
export async function dumpTables(db) {
  const { rows: tables } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const dump: Record<string, any[]> = {};
  for (const { tablename } of tables) {
    const { rows } = await db.execute(
      sql`select to_jsonb(t) as row from ${sql.identifier(tablename)} t order by 1`,
    );
    dump[tablename] = rows.map(({ row }) => row);
  }
  return dump;
}
