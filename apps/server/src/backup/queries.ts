import { sql } from "drizzle-orm";
import { only, type Db } from "../platform/database/db";

const ROWS_PER_FETCH = 200;

/** Every table, each after the tables that it refers to. */
export async function listTables(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    with recursive depths (id, depth) as (
      select oid, 0 from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
      union
      select conrelid, depth + 1 from pg_constraint join depths on confrelid = id where conrelid <> confrelid
    )
    select id::regclass::text as name from depths group by id order by max(depth), 1`);
  return rows.map(({ name }) => name);
}

export async function countMigrations(db: Db): Promise<number> {
  const { rows } = await db.execute<{ count: number }>(
    sql`select count(*)::int from drizzle.__drizzle_migrations`,
  );
  return only(rows).count;
}

export async function readSequences(db: Db): Promise<Record<string, string>> {
  const { rows } = await db.execute<{ name: string; value: string }>(sql`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = 'public' and last_value is not null`);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function setSequence(db: Db, name: string, value: string) {
  await db.execute(sql`select setval(${name}::regclass, ${value}::bigint)`);
}

export async function hasRows(db: Db, table: string): Promise<boolean> {
  return (await db.execute(sql`select 1 from ${sql.identifier(table)} limit 1`)).rows.length > 0;
}

/** A table's rows as JSON text, a few at a time, since some hold images. */
export async function* readRows(tx: Db, table: string): AsyncGenerator<string[]> {
  await tx.execute(
    sql`declare backup no scroll cursor for select to_jsonb(t)::text as json from ${sql.identifier(table)} t`,
  );
  for (;;) {
    const { rows } = await tx.execute<{ json: string }>(
      sql.raw(`fetch ${ROWS_PER_FETCH} from backup`),
    );
    if (rows.length === 0) break;
    yield rows.map(({ json }) => json);
  }
  await tx.execute(sql`close backup`);
}

export async function insertRows(tx: Db, table: string, rows: string[]) {
  const name = sql.identifier(table);
  await tx.execute(
    sql`insert into ${name} select * from jsonb_populate_recordset(null::${name}, ${`[${rows.join()}]`}::text::jsonb)`,
  );
}
