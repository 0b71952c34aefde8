import type { Span } from "@city-events/core";
import { and, between, count, eq, inArray, max, or } from "drizzle-orm";
import { eventCardColumns } from "../catalog/cards";
import { only, type Db } from "../platform/database/db";
import { events, venues } from "../platform/database/schema/catalog";

const placeColumns = {
  id: venues.id,
  name: venues.name,
  aliases: venues.aliases,
  address: venues.address,
  neighborhood_id: venues.neighborhood_id,
  lat: venues.lat,
  lng: venues.lng,
};

const isLive = eq(venues.status, "live");

export const listLiveVenues = (db: Db) =>
  db.select(placeColumns).from(venues).where(isLive).orderBy(venues.name);

export type Place = Awaited<ReturnType<typeof listLiveVenues>>[number];

/** Differs whenever the live venues do. */
export async function liveVenuesVersion(db: Db): Promise<string> {
  const { total, latest } = only(
    await db
      .select({ total: count(), latest: max(venues.revision) })
      .from(venues)
      .where(isLive),
  );
  return `${total}/${latest}`;
}

/** One user's, or everyone's. */
export const listPendingVenues = (db: Db, userId?: string) =>
  db
    .select(placeColumns)
    .from(venues)
    .where(and(eq(venues.status, "pending"), userId ? eq(venues.created_by, userId) : undefined));

/** Live events, with the pending ones of one user or of everyone. The span includes its end. */
export function listEventsAt(db: Db, venueIds: string[], starting: Span, pendingOf?: string) {
  const pending = and(
    eq(events.status, "pending"),
    pendingOf ? eq(events.created_by, pendingOf) : undefined,
  );
  return db
    .select({ ...eventCardColumns, ticket_url: events.ticket_url })
    .from(events)
    .innerJoin(venues, eq(venues.id, events.venue_id))
    .where(
      and(
        inArray(events.venue_id, venueIds),
        between(events.starts_at, new Date(starting.from), new Date(starting.to)),
        or(eq(events.status, "live"), pending),
      ),
    );
}
