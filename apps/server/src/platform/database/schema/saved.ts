import { TARGET_TYPES } from "@city-events/core";
import {
  bigserial,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { id, instant } from "./columns";
import { ownedBy } from "./people";

export const favorites = pgTable(
  "favorites",
  {
    id: id(),
    user_id: ownedBy(),
    target_type: text({ enum: TARGET_TYPES }).notNull(),
    target_id: uuid().notNull(),
    created_at: instant().notNull(),
    /** Orders favorites that were saved in the same millisecond. */
    serial: bigserial({ mode: "number" }),
  },
  (table) => [unique().on(table.target_id, table.user_id), index().on(table.user_id, table.serial)],
);

export const collections = pgTable(
  "collections",
  { id: id(), user_id: ownedBy(), name: text().notNull(), position: integer().notNull() },
  (table) => [index().on(table.user_id)],
);

export const collectionItems = pgTable(
  "collection_items",
  {
    collection_id: uuid()
      .notNull()
      .references(() => collections.id, { onDelete: "cascade" }),
    favorite_id: uuid()
      .notNull()
      .references(() => favorites.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.favorite_id, table.collection_id] }),
    index().on(table.collection_id),
  ],
);

/** The answer to each queued write, so that a replay changes nothing. */
export const appliedWrites = pgTable(
  "applied_writes",
  {
    user_id: ownedBy(),
    write_id: uuid().notNull(),
    request_hash: text().notNull(),
    answer: jsonb().notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.write_id] })],
);
