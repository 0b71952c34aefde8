import { sql } from "drizzle-orm";
import type { Db } from "./db";

/**
 * What a PostgreSQL server's background processes would do. Without it, the embedded database
 * plans by stale statistics, and its log and dead rows grow until it stops.
 */
export async function tidyEmbedded(db: Db): Promise<void> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select stats.relname as name from pg_stat_user_tables stats join pg_class on oid = relid
    where schemaname = 'public' and n_mod_since_analyze > 200 + 0.2 * greatest(reltuples, 0)`);
  for (const { name } of rows) await db.execute(sql`vacuum (analyze) ${sql.identifier(name)}`);
  await db.execute(sql`checkpoint`);
}
