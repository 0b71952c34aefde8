import { and, desc, eq, inArray, not, sql } from "drizzle-orm";
import { eventCardColumns } from "../catalog/cards";
import { only, type Db } from "../platform/database/db";
import { events, venues } from "../platform/database/schema/catalog";
import { invites } from "../platform/database/schema/friends";
import { devices, profiles } from "../platform/database/schema/people";
import { personColumns } from "../profile/queries";

const INBOX_LENGTH = 200;

/** Sending again gives the first invite, unchanged. */
export async function upsertInvite(db: Db, invite: typeof invites.$inferInsert) {
  const target = [invites.event_id, invites.from_id, invites.to_id];
  return only(
    await db
      .insert(invites)
      .values(invite)
      .onConflictDoUpdate({ target, set: { id: sql`${invites.id}` } })
      .returning({ id: invites.id }),
  );
}

export function listInvited(db: Db, fromId: string, eventId: string) {
  return db
    .select({ to_id: invites.to_id })
    .from(invites)
    .where(and(eq(invites.from_id, fromId), eq(invites.event_id, eventId)));
}

export function listInbox(db: Db, userId: string) {
  return db
    .select({
      id: invites.id,
      created_at: invites.created_at,
      seen: invites.seen,
      from: personColumns,
      event: eventCardColumns,
    })
    .from(invites)
    .innerJoin(profiles, eq(profiles.id, invites.from_id))
    .innerJoin(events, eq(events.id, invites.event_id))
    .innerJoin(venues, eq(venues.id, events.venue_id))
    .where(eq(invites.to_id, userId))
    .orderBy(desc(invites.created_at), invites.id)
    .limit(INBOX_LENGTH);
}

export async function markSeen(db: Db, userId: string, ids: string[]) {
  await db
    .update(invites)
    .set({ seen: true })
    .where(and(eq(invites.to_id, userId), inArray(invites.id, ids), not(invites.seen)));
}

export async function registerDevice(db: Db, device: typeof devices.$inferInsert) {
  await db
    .insert(devices)
    .values(device)
    .onConflictDoUpdate({ target: devices.session_hash, set: device });
}
