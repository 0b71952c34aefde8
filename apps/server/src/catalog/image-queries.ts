import { and, eq, inArray, isNotNull, lt, notExists, sql, type SQL } from "drizzle-orm";
import { only, type Db } from "../platform/database/db";
import { events, images } from "../platform/database/schema/catalog";

export const POSTER_PATH = "/api/posters/";

/** Stores an image as it is given, and gives the `poster_url` that serves it. */
export async function insertImage(db: Db, image: typeof images.$inferInsert): Promise<string> {
  return POSTER_PATH + only(await db.insert(images).values(image).returning({ id: images.id })).id;
}

export async function findImage(db: Db, id: string) {
  const [image] = await db.select().from(images).where(eq(images.id, id));
  return image;
}

/** A poster that is hosted elsewhere has no image here. */
const servedAt = (urls: (string | null)[]) =>
  inArray(
    images.id,
    urls.flatMap((url) => (url?.startsWith(POSTER_PATH) ? url.slice(POSTER_PATH.length) : [])),
  );

export async function publishImage(db: Db, url: string | null) {
  await db
    .update(images)
    .set({ is_public: true })
    .where(servedAt([url]));
}

async function deleteUnused(db: Db, among: SQL) {
  const usedByOwner = and(
    eq(events.created_by, images.owner_id),
    eq(events.poster_url, sql`${POSTER_PATH} || ${images.id}`),
  );
  const unused = notExists(db.select({ id: events.id }).from(events).where(usedByOwner));
  await db
    .delete(images)
    .where(and(among, eq(images.is_public, false), isNotNull(images.owner_id), unused));
}

/** Both delete only users' private images that no event shows. */
export const deleteUnusedImages = (db: Db, urls: (string | null)[]) =>
  deleteUnused(db, servedAt(urls));
export const deleteUnusedImagesBefore = (db: Db, cutoff: Date) =>
  deleteUnused(db, lt(images.created_at, cutoff));
