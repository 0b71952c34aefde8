import { Id, PAGE_SIZE, type VenueList } from "@city-events/core";
import { and, eq, isNull, sql } from "drizzle-orm";
import { z } from "zod";
import { eventCardColumns, venueCardColumns } from "../catalog/cards";
import { notEnded } from "../catalog/queries";
import { readCursor, toPage } from "../platform/cursor";
import type { Db } from "../platform/database/db";
import { events, venues } from "../platform/database/schema/catalog";
import { corrections } from "../platform/database/schema/points";
import { pagedByTime } from "../platform/time-cursor";
import { isWaiting } from "./correction-queries";

const onList = (list: VenueList) =>
  and(
    eq(venues.status, "live"),
    list === "partners" ? eq(venues.is_partner, true) : isNull(venues.lat),
  );

const isComing = (now: Date) => and(eq(events.status, "live"), notEnded(now));

export async function countWaiting(db: Db) {
  return {
    events: await db.$count(events, eq(events.status, "pending")),
    corrections: await db.$count(corrections, isWaiting),
    unplaced_venues: await db.$count(venues, onList("unplaced")),
  };
}

export async function pageOfHosted(db: Db, now: Date, cursor?: string) {
  const page = pagedByTime("oldest first", [events.starts_at, events.id], cursor);
  const rows = await db
    .select({ ...eventCardColumns, sold: events.sold, capacity: events.capacity })
    .from(events)
    .innerJoin(venues, eq(venues.id, events.venue_id))
    .where(and(eq(events.is_hosted, true), isComing(now), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.of(rows, (row) => row.starts_at);
}

export async function pageOfVenues(db: Db, list: VenueList, cursor?: string) {
  const lastId = readCursor(z.object({ id: Id }), cursor)?.id;
  const position = sql`lower(${venues.name}), ${venues.id}`;
  const last = sql`select lower(name), id from ${venues} last where id = ${lastId}`;
  const rows = await db
    .select(venueCardColumns)
    .from(venues)
    .where(and(onList(list), lastId ? sql`(${position}) > (${last})` : undefined))
    .orderBy(position)
    .limit(PAGE_SIZE + 1);
  return toPage(rows, PAGE_SIZE, ({ id }) => ({ id }));
}

/** Gives the ids of those that are hosted, as only they have orders. */
export async function removeComingEvents(tx: Db, venueId: string, now: Date): Promise<string[]> {
  const removed = await tx
    .update(events)
    .set({ status: "removed" })
    .where(and(eq(events.venue_id, venueId), isComing(now)))
    .returning({ id: events.id, is_hosted: events.is_hosted });
  return removed.filter(({ is_hosted }) => is_hosted).map(({ id }) => id);
}
