import type { Span } from "@city-events/core";
import { and, eq, gte, lt, sql } from "drizzle-orm";
import { only, type Db } from "../platform/database/db";
import { events, venues } from "../platform/database/schema/catalog";
import { profiles } from "../platform/database/schema/people";
import { checkIns, corrections, pointEntries } from "../platform/database/schema/points";
import { pagedByTime } from "../platform/time-cursor";
import { personColumns } from "../profile/queries";

/** A voided check-in still counts, or its owner could simply check in again. */
export async function venueIdsCheckedInto(tx: Db, userId: string, { from, to }: Span) {
  const rows = await tx
    .select({ venue_id: checkIns.venue_id })
    .from(checkIns)
    .where(
      and(
        eq(checkIns.user_id, userId),
        gte(checkIns.at, new Date(from)),
        lt(checkIns.at, new Date(to)),
      ),
    );
  return rows.map(({ venue_id }) => venue_id);
}

export async function insertCheckIn(tx: Db, values: typeof checkIns.$inferInsert) {
  return only(await tx.insert(checkIns).values(values).returning({ id: checkIns.id })).id;
}

export async function findCheckIn(db: Db, id: string) {
  const [checkIn] = await db.select().from(checkIns).where(eq(checkIns.id, id));
  return checkIn;
}

/** Says whether that was a change. */
export async function setCheckInValid(tx: Db, id: string, valid: boolean) {
  const changed = await tx
    .update(checkIns)
    .set({ valid })
    .where(and(eq(checkIns.id, id), eq(checkIns.valid, !valid)))
    .returning({ id: checkIns.id });
  return changed.length > 0;
}

export async function pageOfCheckIns(db: Db, cursor?: string) {
  const { id, meters, at, valid } = checkIns;
  const page = pagedByTime("latest first", [at, id], cursor);
  const rows = await db
    .select({
      ...{ id, meters, at, valid },
      user: personColumns,
      venue_name: venues.name,
      event_title: events.title,
    })
    .from(checkIns)
    .innerJoin(profiles, eq(profiles.id, checkIns.user_id))
    .innerJoin(venues, eq(venues.id, checkIns.venue_id))
    .leftJoin(events, eq(events.id, checkIns.event_id))
    .where(page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.of(rows, (row) => row.at);
}

export async function pageOfEntries(db: Db, userId: string, cursor?: string) {
  const { id, reason, amount, ref_id, at } = pointEntries;
  const page = pagedByTime("latest first", [at, id], cursor);
  const rows = await db
    .select({
      ...{ id, reason, amount, ref_id, at },
      subject: sql<string | null>`coalesce(${venues.name}, ${events.title})`,
    })
    .from(pointEntries)
    .leftJoin(checkIns, eq(checkIns.id, ref_id))
    .leftJoin(venues, eq(venues.id, checkIns.venue_id))
    .leftJoin(corrections, eq(corrections.id, ref_id))
    .leftJoin(events, eq(events.id, sql`coalesce(${corrections.event_id}, ${ref_id})`))
    .where(and(eq(pointEntries.user_id, userId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.of(rows, (row) => row.at);
}
