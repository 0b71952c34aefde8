import type { ImportKind } from "@city-events/core";
import { desc, eq, sql, type SQL } from "drizzle-orm";
import { only, type Db } from "../platform/database/db";
import { imports, type Details } from "../platform/database/schema/imports";
import type { Change, Known } from "./merge";

/** The columns that a later import, or an undo, may change. */
export const CHANGEABLE = {
  events: ["ends_at", "category", "tags", "price_text", "ticket_url", "poster_url"],
  venues: [
    "aliases",
    "address",
    "neighborhood_id",
    "lat",
    "lng",
    "tags",
    "hours_json",
    "poster_url",
  ],
};
const IDENTITY = {
  events: ["title", "venue_id", "starts_at", "dedupe_key", "source"],
  venues: ["name"],
};
const LISTED_IMPORTS = 100;

/** A whole batch travels as one parameter, which is far quicker than one for each value. */
const json = (value: unknown) => sql`${JSON.stringify(value)}::text::jsonb`;
export const idList = (ids: string[]) => sql`${sql.param(ids)}::uuid[]`;
const each = (columns: string[], write: (column: string) => string) =>
  sql.raw(columns.map(write).join(", "));

async function rowsOf<Row extends object>(db: Db, query: SQL) {
  return (await db.execute(query)).rows as Row[];
}

/** The columns of a `Known`, for the row called `item`. */
function knownColumns(kind: ImportKind): SQL {
  const value = (column: string) =>
    column.endsWith("_at")
      ? `to_char(item.${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : `item.${column}`;
  const columns = [...CHANGEABLE[kind], "status", kind === "venues" ? "name" : "starts_at"];
  return sql`item.id,
    json_build_object(${each(columns, (column) => `'${column}', ${value(column)}`)}) as current,
    (select json_agg(json_build_object('after', after, 'withdrawn', withdrawn)
        order by (select serial from imports where imports.id = import_id))
      from imported_items where item_id = item.id) as history`;
}

interface KnownRow {
  id: string;
  current: Details;
  history: { after: Details; withdrawn: boolean }[] | null;
}

const known = ({ id, current, history }: KnownRow): Known => ({
  id,
  current,
  imported: Object.assign({}, ...(history ?? []).map(({ after }) => after)),
  withdrawn: current.status === "removed" && !!history?.some(({ withdrawn }) => withdrawn),
});

const IS_PUBLIC = sql`item.status <> 'pending' and item.rejection is null`;

export async function findKnown(db: Db, kind: ImportKind, ids: string[]): Promise<Known[]> {
  const query = sql`select ${knownColumns(kind)} from ${sql.raw(kind)} item where item.id = any(${idList(ids)})`;
  return (await rowsOf<KnownRow>(db, query)).map(known);
}

export async function listVenues(db: Db, afterId: string | undefined, limit: number) {
  const query = sql`select ${knownColumns("venues")} from venues item
    where ${IS_PUBLIC} ${afterId ? sql`and item.id > ${afterId}` : sql``} order by item.id limit ${limit}`;
  return (await rowsOf<KnownRow>(db, query)).map(known);
}

/** Differs whenever a venue may have been added, changed or deleted. */
export async function venuesVersion(db: Db): Promise<string> {
  const query = sql`select concat((select max(revision) from venues), ' ',
    (select max(revision) from catalog_removals)) as version`;
  return only(await rowsOf<{ version: string }>(db, query)).version;
}

/**
 * By each row's id: the event that was imported under it, else one just like it. A table that is
 * filling has no statistics, and plain equality then reads every event that starts at the same time.
 * Only the index on venue and start can serve the range.
 */
export async function findEvents(
  db: Db,
  rows: { id: string; venue_id: string; starts_at: Date; dedupe_key: string }[],
): Promise<Map<string, Known>> {
  const wanted = rows.map(({ id, venue_id, starts_at, dedupe_key }) => ({
    id,
    venue_id,
    starts_at,
    dedupe_key,
  }));
  const found = await rowsOf<KnownRow & { wanted: string }>(
    db,
    sql`select row.id as wanted, ${knownColumns("events")}
      from jsonb_to_recordset(${json(wanted)}) row (id uuid, venue_id uuid, starts_at timestamptz, dedupe_key text)
      cross join lateral (
        select * from events item where item.id = row.id
        union all
        select * from (
          select * from events item
          where (item.venue_id, item.starts_at) between (row.venue_id, row.starts_at) and (row.venue_id, row.starts_at)
          offset 0) item
        where item.dedupe_key = row.dedupe_key and ${IS_PUBLIC}
        limit 1) item`,
  );
  return new Map(found.map((row) => [row.wanted, known(row)]));
}

/** Sets the columns that each change names, and leaves the others. */
export async function updateItems(
  tx: Db,
  kind: ImportKind,
  changes: Pick<Change, "id" | "after">[],
) {
  if (changes.length === 0) return;
  const columns = each(CHANGEABLE[kind], (column) => column);
  const recheck = sql`, ticket_link_status = case when change.after ? 'ticket_url' then 'none' else ticket_link_status end`;
  await tx.execute(sql`update ${sql.raw(kind)} item
    set (${columns}) = (select ${columns} from jsonb_populate_record(item, change.after))
      ${kind === "events" ? recheck : sql``}
    from jsonb_to_recordset(${json(changes)}) change (id uuid, after jsonb)
    where item.id = change.id and item.id = any(${idList(changes.map(({ id }) => id))})`);
}

/** An id that is taken belongs to an item that an undo withdrew, which comes back. */
async function addItems(tx: Db, kind: ImportKind, rows: Details[], now: Date) {
  const columns = [...IDENTITY[kind], ...CHANGEABLE[kind]];
  const value = (column: string) =>
    ["tags", "aliases"].includes(column) ? `coalesce(${column}, '{}')` : column;
  const table = sql.raw(kind);
  const { rows: written } = await tx.execute<{
    id: string;
    is_back: boolean;
  }>(sql`insert into ${table} (id, status, created_at, ${each(columns, (column) => column)})
    select id, 'live', ${now.toISOString()}::timestamptz, ${each(columns, value)}
    from jsonb_populate_recordset(null::${table}, ${json(rows)})
    on conflict (id) do update set status = 'live', ${each(columns, (column) => `${column} = excluded.${column}`)}
      ${kind === "events" ? sql`, ticket_link_status = 'none'` : sql``}
    returning id, xmax <> 0 as is_back`);
  const back = written.filter(({ is_back }) => is_back).map(({ id }) => id);
  if (back.length > 0)
    await tx.execute(sql`delete from imported_items where item_id = any(${idList(back)})`);
}

/** `identity` holds the columns of a new item that no later import changes. */
export async function writeChanges(
  tx: Db,
  { importId, kind, now }: { importId: string; kind: ImportKind; now: Date },
  changes: (Change & { identity?: Details })[],
): Promise<void> {
  if (changes.length === 0) return;
  const added = changes.filter(({ before }) => !before);
  if (added.length > 0) {
    await addItems(
      tx,
      kind,
      added.map(({ id, identity, after }) => ({ id, ...identity, ...after })),
      now,
    );
  }
  await updateItems(
    tx,
    kind,
    changes.filter(
      ({ before, after }) => before && CHANGEABLE[kind].some((column) => column in after),
    ),
  );
  await tx.execute(sql`insert into imported_items as old (import_id, kind, item_id, before, after)
    select ${importId}::uuid, ${kind}::text, id, before, after
    from jsonb_to_recordset(${json(changes.map(({ id, before, after }) => ({ id, before, after })))})
      change (id uuid, before jsonb, after jsonb)
    on conflict (import_id, kind, item_id) do update
      set before = excluded.before || old.before, after = old.after || excluded.after`);
}

export async function saveImport(tx: Db, record: typeof imports.$inferInsert): Promise<void> {
  await tx.insert(imports).values(record).onConflictDoUpdate({ target: imports.id, set: record });
}

export async function findImport(db: Db, id: string) {
  const [record] = await db.select().from(imports).where(eq(imports.id, id));
  return record;
}

export async function listImports(db: Db) {
  const records = await db
    .select()
    .from(imports)
    .orderBy(desc(imports.serial))
    .limit(LISTED_IMPORTS);
  return records.map(({ serial: _serial, created_by: _author, ...shown }) => shown);
}
