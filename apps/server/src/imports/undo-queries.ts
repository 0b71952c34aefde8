import type { ImportKind } from "@city-events/core";
import { and, asc, eq, gt, inArray, sql } from "drizzle-orm";
import type { Db } from "../platform/database/db";
import { importedItems, imports } from "../platform/database/schema/imports";
import { idList } from "./queries";

const ofImport = (importId: string, kind: ImportKind) =>
  and(eq(importedItems.import_id, importId), eq(importedItems.kind, kind));

export function listImported(
  tx: Db,
  importId: string,
  kind: ImportKind,
  afterId: string | undefined,
  limit: number,
) {
  return tx
    .select()
    .from(importedItems)
    .where(and(ofImport(importId, kind), afterId ? gt(importedItems.item_id, afterId) : undefined))
    .orderBy(asc(importedItems.item_id))
    .limit(limit);
}

const any = (from: string, condition: string) =>
  `exists (select from ${from} where ${condition} offset 0)`;
const isSaved = any("favorites", "target_id = item.id");

/** `needed` must stay as it is. `remembered` may leave the catalog, but not the database. */
const TIES = {
  events: {
    needed: any("orders", "event_id = item.id"),
    remembered: [
      isSaved,
      ...["attendance", "invites", "check_ins"].map((table) => any(table, "event_id = item.id")),
    ],
  },
  venues: {
    needed: any("events", "venue_id = item.id and status <> 'removed'"),
    remembered: [
      isSaved,
      ...["events", "check_ins"].map((table) => any(table, "venue_id = item.id")),
    ],
  },
};

/** Deletes what nothing depends on, and marks as removed what users still have in their lists. */
export async function takeOut(tx: Db, kind: ImportKind, ids: string[]) {
  const { needed, remembered } = TIES[kind];
  const table = sql.raw(kind);
  await tx.execute(sql`select from ${table} where id = any(${idList(ids)}) for update`);
  // What an editor cancelled or removed stays so, or the next import would bring it back.
  const mayGo = sql`item.id = any(${idList(ids)}) and item.status = 'live' and not ${sql.raw(needed)}`;
  const deleted = await tx.execute(
    sql`delete from ${table} item where ${mayGo} and not (${sql.raw(remembered.join(" or "))}) returning id`,
  );
  const withdrawn = await tx.execute<{ id: string }>(
    sql`update ${table} item set status = 'removed' where ${mayGo} returning id`,
  );
  return {
    deleted: deleted.rows.map(({ id }) => String(id)),
    withdrawn: withdrawn.rows.map(({ id }) => id),
  };
}

export async function closeItems(
  tx: Db,
  importId: string,
  kind: ImportKind,
  { forgotten, withdrawn }: { forgotten: string[]; withdrawn: string[] },
) {
  const among = (ids: string[]) =>
    and(ofImport(importId, kind), inArray(importedItems.item_id, ids));
  await tx.delete(importedItems).where(among(forgotten));
  await tx.update(importedItems).set({ withdrawn: true }).where(among(withdrawn));
}

export async function markUndone(db: Db, id: string, now: Date): Promise<void> {
  await db.update(imports).set({ undone_at: now }).where(eq(imports.id, id));
}
