import { SHARE_STATUSES, type Draft, type Point, type ShareProblem } from "@city-events/core";
import { sql } from "drizzle-orm";
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { bytes, id, instant } from "./columns";
import { ownedBy } from "./people";

type WorkedOutOnEachLook =
  | "starts_at"
  | "ends_at"
  | "is_past"
  | "matches_event_id"
  | "match"
  | "obstacle"
  | "saved_event_id";

export interface StoredDraft extends Omit<Draft, WorkedOutOnEachLook> {
  tags: string[];
  /** Where a page says that the event is. It serves only to tell whether that is in the city. */
  coordinates: Point | null;
  saved: { event_id: string; as: "created" | "matched" } | null;
}

export const shareJobs = pgTable(
  "share_jobs",
  {
    id: id(),
    user_id: ownedBy(),
    input_type: text({ enum: ["link", "text", "image", "images", "blank"] }).notNull(),
    text: text(),
    slides: integer().notNull().default(0),
    slides_read: integer().notNull().default(0),
    status: text({ enum: SHARE_STATUSES }).notNull(),
    drafts_json: jsonb().$type<StoredDraft[]>().notNull().default([]),
    problems_json: jsonb().$type<ShareProblem[]>().notNull().default([]),
    error: text(),
    version: integer().notNull().default(0),
    created_at: instant().notNull(),
    /** Counts claims. Only the worker that holds the latest may write. */
    attempt: integer().notNull().default(0),
    /** These three go by the database's clock, the one that all workers agree on. */
    queued_at: instant().notNull().defaultNow(),
    claimed_at: instant(),
    claim_ends_at: instant(),
  },
  (table) => [
    index().on(table.user_id, table.claimed_at),
    index().on(table.created_at),
    index("share_jobs_open_index")
      .on(table.queued_at)
      .where(sql`${table.status} in ('queued', 'parsing')`),
  ],
);

/** Images as they were sent. No route serves them, and they go as soon as they are read. */
export const shareUploads = pgTable(
  "share_uploads",
  {
    share_id: uuid()
      .notNull()
      .references(() => shareJobs.id, { onDelete: "cascade" }),
    slide: integer().notNull(),
    bytes: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.share_id, table.slide] })],
);

export type ShareJob = typeof shareJobs.$inferSelect;
