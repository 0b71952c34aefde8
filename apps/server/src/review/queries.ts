import { and, asc, count, eq, notExists, sql } from "drizzle-orm";
import { only, type Db } from "../platform/database/db";
import { events, venues } from "../platform/database/schema/catalog";
import { attendance } from "../platform/database/schema/friends";
import { profiles } from "../platform/database/schema/people";
import { personColumns } from "../profile/queries";

const isPending = eq(events.status, "pending");

export function listPending(
  db: Db,
  page: { id?: string; after?: { created_at: string; id: string }; limit: number },
) {
  const { id, after } = page;
  return db
    .select({ event: events, venue: venues, added_by: personColumns })
    .from(events)
    .innerJoin(venues, eq(venues.id, events.venue_id))
    .leftJoin(profiles, eq(profiles.id, events.created_by))
    .where(
      and(
        isPending,
        id ? eq(events.id, id) : undefined,
        after && sql`(${events.created_at}, ${events.id}) > (${after.created_at}, ${after.id})`,
      ),
    )
    .orderBy(asc(events.created_at), asc(events.id))
    .limit(page.limit);
}

export type PendingRow = Awaited<ReturnType<typeof listPending>>[number];

export async function countPending(db: Db): Promise<number> {
  return only(await db.select({ total: count() }).from(events).where(isPending)).total;
}

export const listEventsOfVenue = (tx: Db, venueId: string) =>
  tx.select().from(events).where(eq(events.venue_id, venueId));

export async function moveAttendance(tx: Db, fromId: string, toId: string) {
  const plans = await tx.select().from(attendance).where(eq(attendance.event_id, fromId));
  for (const plan of plans)
    await tx
      .insert(attendance)
      .values({ ...plan, event_id: toId })
      .onConflictDoNothing();
}

export async function deleteEvent(tx: Db, id: string) {
  await tx.delete(events).where(eq(events.id, id));
}

export async function deletePendingVenueIfUnused(tx: Db, id: string) {
  const unused = notExists(listEventsOfVenue(tx, id));
  await tx.delete(venues).where(and(eq(venues.id, id), eq(venues.status, "pending"), unused));
}

/** A new venue is turned down with the last pending event at it. */
export async function rejectVenueIfUnwanted(tx: Db, id: string, rejection: string) {
  const wanted = tx
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.venue_id, id), isPending));
  await tx
    .update(venues)
    .set({ status: "removed", rejection })
    .where(and(eq(venues.id, id), eq(venues.status, "pending"), notExists(wanted)));
}
