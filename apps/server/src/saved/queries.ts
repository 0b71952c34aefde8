import { and, asc, desc, eq, exists, lt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { eventCardColumns, venueCardColumns } from "../catalog/cards";
import { only, type Db } from "../platform/database/db";
import { packed, unpacker } from "../platform/database/packed";
import { events, venues } from "../platform/database/schema/catalog";
import {
  appliedWrites,
  collectionItems,
  collections,
  favorites,
} from "../platform/database/schema/saved";

const { venue_name, neighborhood_id, ...ownEventColumns } = eventCardColumns;

const favoriteOf = (userId: string, targetId: string) =>
  and(eq(favorites.user_id, userId), eq(favorites.target_id, targetId));
const collectionOf = (userId: string, id: string) =>
  and(eq(collections.user_id, userId), eq(collections.id, id));

/** `venue` is the saved venue, or the saved event's. */
export async function listFavorites(
  db: Db,
  page: { userId: string; collectionId?: string; before?: number; limit: number },
) {
  const { collectionId, before } = page;
  const membership = eq(collectionItems.favorite_id, favorites.id);
  const chosen = db
    .select()
    .from(favorites)
    .where(
      and(
        eq(favorites.user_id, page.userId),
        before === undefined ? undefined : lt(favorites.serial, before),
        collectionId
          ? exists(
              db
                .select()
                .from(collectionItems)
                .where(and(membership, eq(collectionItems.collection_id, collectionId))),
            )
          : undefined,
      ),
    )
    .orderBy(desc(favorites.serial))
    .limit(page.limit)
    .as("chosen");
  const shape = {
    favorite: {
      id: chosen.id,
      target_type: chosen.target_type,
      target_id: chosen.target_id,
      created_at: chosen.created_at,
      serial: chosen.serial,
    },
    event: ownEventColumns,
    venue: venueCardColumns,
  };
  const collectionIds = sql`array(select collection_id from ${collectionItems} where favorite_id = ${chosen.id})`;
  // One JSON value for the whole list costs a fraction of decoding thousands of rows cell by cell.
  const { list } = only(
    await db
      .select({
        list: sql<[unknown[], unknown[], unknown[], string[]][] | null>`json_agg(json_build_array(
          ${packed(shape.favorite)}, ${packed(shape.event)}, ${packed(shape.venue)}, ${collectionIds}
        ) order by ${chosen.serial} desc)`,
      })
      .from(chosen)
      .leftJoin(events, eq(events.id, chosen.target_id))
      .innerJoin(venues, eq(venues.id, sql`coalesce(${events.venue_id}, ${chosen.target_id})`)),
  );
  const [asFavorite, asEvent, asVenue] = [
    unpacker(shape.favorite),
    unpacker(shape.event),
    unpacker(shape.venue),
  ];
  return (list ?? []).map(([favorite, event, venue, collection_ids]) => ({
    favorite: asFavorite(favorite),
    event: event[0] === null ? null : asEvent(event),
    venue: asVenue(venue),
    collection_ids,
  }));
}

export async function findFavorite(db: Db, userId: string, targetId: string) {
  const [favorite] = await db.select().from(favorites).where(favoriteOf(userId, targetId));
  return favorite;
}

export const countFavorites = (db: Db, userId: string) =>
  db.$count(favorites, eq(favorites.user_id, userId));

/** Nothing, when the id is taken. */
export async function insertFavorite(db: Db, values: typeof favorites.$inferInsert) {
  const [favorite] = await db.insert(favorites).values(values).onConflictDoNothing().returning();
  return favorite;
}

export async function deleteFavorite(db: Db, id: string) {
  await db.delete(favorites).where(eq(favorites.id, id));
}

/** For a merge: whoever saved one event or venue now has the other, in the same collections. */
export async function moveFavorites(tx: Db, fromId: string, toId: string) {
  const kept = alias(favorites, "kept");
  const sameUserKept = and(eq(kept.user_id, favorites.user_id), eq(kept.target_id, toId));
  const moving = eq(favorites.target_id, fromId);
  const memberships = tx
    .select({ collection_id: collectionItems.collection_id, favorite_id: kept.id })
    .from(collectionItems)
    .innerJoin(favorites, eq(favorites.id, collectionItems.favorite_id))
    .innerJoin(kept, sameUserKept)
    .where(moving);
  await tx.insert(collectionItems).select(memberships).onConflictDoNothing();
  await tx.delete(favorites).where(and(moving, exists(tx.select().from(kept).where(sameUserKept))));
  await tx.update(favorites).set({ target_id: toId }).where(moving);
}

export async function addToCollection(db: Db, collection_id: string, favorite_id: string) {
  await db.insert(collectionItems).values({ collection_id, favorite_id }).onConflictDoNothing();
}

export async function takeFromCollection(db: Db, collectionId: string, favoriteId: string) {
  await db
    .delete(collectionItems)
    .where(
      and(
        eq(collectionItems.collection_id, collectionId),
        eq(collectionItems.favorite_id, favoriteId),
      ),
    );
}

const collectionColumns = {
  id: collections.id,
  name: collections.name,
  position: collections.position,
};

export function listCollections(db: Db, userId: string) {
  return db
    .select(collectionColumns)
    .from(collections)
    .where(eq(collections.user_id, userId))
    .orderBy(asc(collections.position));
}

export async function findCollection(db: Db, userId: string, id: string) {
  const [collection] = await db
    .select(collectionColumns)
    .from(collections)
    .where(collectionOf(userId, id));
  return collection;
}

/** Nothing, when the id is taken. */
export async function insertCollection(db: Db, values: typeof collections.$inferInsert) {
  const [collection] = await db
    .insert(collections)
    .values(values)
    .onConflictDoNothing()
    .returning(collectionColumns);
  return collection;
}

export async function setCollectionName(db: Db, id: string, name: string) {
  return only(
    await db
      .update(collections)
      .set({ name })
      .where(eq(collections.id, id))
      .returning(collectionColumns),
  );
}

/** `ids` holds every collection of the user. */
export async function setCollectionOrder(db: Db, userId: string, ids: string[]) {
  const position = sql`array_position(${sql.param(ids)}::uuid[], ${collections.id}) - 1`;
  await db.update(collections).set({ position }).where(eq(collections.user_id, userId));
}

export async function deleteCollection(db: Db, id: string) {
  await db.delete(collections).where(eq(collections.id, id));
}

export async function findAppliedWrite(db: Db, userId: string, writeId: string) {
  const [write] = await db
    .select()
    .from(appliedWrites)
    .where(and(eq(appliedWrites.user_id, userId), eq(appliedWrites.write_id, writeId)));
  return write;
}

export async function insertAppliedWrite(db: Db, write: typeof appliedWrites.$inferInsert) {
  await db.insert(appliedWrites).values(write);
}

export async function deleteAppliedWrites(db: Db, before: Date) {
  await db.delete(appliedWrites).where(lt(appliedWrites.at, before));
}
