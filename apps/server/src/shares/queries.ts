import { and, eq, lt, sql } from "drizzle-orm";
import type { Db } from "../platform/database/db";
import { shareJobs, shareUploads, type StoredDraft } from "../platform/database/schema/shares";

/** Each notification carries a share's id. */
export const CHANNELS = { queued: "share_queued", changed: "share_changed" } as const;

export async function announce(db: Db, channel: keyof typeof CHANNELS, id: string) {
  await db.execute(sql`select pg_notify(${CHANNELS[channel]}, ${id})`);
}

export const nextVersion = sql`${shareJobs.version} + 1`;

const own = (id: string, userId: string) =>
  and(eq(shareJobs.id, id), eq(shareJobs.user_id, userId));

export async function findShare(db: Db, id: string, userId: string) {
  const [share] = await db.select().from(shareJobs).where(own(id, userId));
  return share;
}

export async function lockShare(tx: Db, id: string, userId: string) {
  const [share] = await tx.select().from(shareJobs).where(own(id, userId)).for("no key update");
  return share;
}

/** Nothing, when the id is taken. */
export async function insertShare(tx: Db, values: typeof shareJobs.$inferInsert) {
  const [share] = await tx.insert(shareJobs).values(values).onConflictDoNothing().returning();
  return share;
}

export async function insertUpload(tx: Db, upload: typeof shareUploads.$inferInsert) {
  await tx.insert(shareUploads).values(upload);
}

export async function storeDrafts(tx: Db, id: string, drafts_json: StoredDraft[]) {
  await tx.update(shareJobs).set({ drafts_json, version: nextVersion }).where(eq(shareJobs.id, id));
}

export async function deleteShare(tx: Db, id: string, userId: string) {
  const [share] = await tx.delete(shareJobs).where(own(id, userId)).returning();
  return share;
}

export async function deleteSharesBefore(db: Db, cutoff: Date) {
  await db.delete(shareJobs).where(lt(shareJobs.created_at, cutoff));
}
