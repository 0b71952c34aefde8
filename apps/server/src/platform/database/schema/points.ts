import { CORRECTABLE_FIELDS, CORRECTION_STATUSES, type PointReason } from "@city-events/core";
import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { events, venues } from "./catalog";
import { id, instant } from "./columns";
import { ownedBy } from "./people";

export const pointEntries = pgTable(
  "point_entries",
  {
    id: id(),
    user_id: ownedBy(),
    reason: text().$type<PointReason>().notNull(),
    amount: integer().notNull(),
    ref_id: uuid().notNull(),
    /** 0 is the award. Each later turn reverses the one before it. */
    turn: integer().notNull().default(0),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.user_id, table.at),
    uniqueIndex().on(table.reason, table.ref_id, table.turn),
  ],
);

export const checkIns = pgTable(
  "check_ins",
  {
    id: id(),
    user_id: ownedBy(),
    venue_id: uuid()
      .notNull()
      .references(() => venues.id, { onDelete: "cascade" }),
    event_id: uuid().references(() => events.id, { onDelete: "set null" }),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    meters: integer().notNull(),
    at: instant().notNull(),
    valid: boolean().notNull().default(true),
  },
  (table) => [
    index().on(table.user_id, table.at),
    index().on(table.at, table.id),
    index().on(table.venue_id),
    index().on(table.event_id),
  ],
);

export const corrections = pgTable(
  "corrections",
  {
    id: id(),
    event_id: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    user_id: ownedBy(),
    field: text({ enum: CORRECTABLE_FIELDS }).notNull(),
    proposed: text().notNull(),
    status: text({ enum: CORRECTION_STATUSES }).notNull().default("pending"),
    created_at: instant().notNull(),
  },
  (table) => [
    index().on(table.event_id),
    index().on(table.user_id),
    index()
      .on(table.created_at, table.id)
      .where(sql`${table.status} = 'pending'`),
  ],
);
