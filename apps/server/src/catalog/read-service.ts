import { Id, Timestamp, type EventDetail, type VenueDetail } from "@city-events/core";
import { z } from "zod";
import type { Viewer } from "../auth/viewers";
import { findPlans } from "../friends/attendance-queries";
import { readCursor, toPage } from "../platform/cursor";
import type { Db } from "../platform/database/db";
import { notFound } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { eventCard, venueCard } from "./cards";
import { findImage } from "./image-queries";
import { findEvent, findVenue, listUpcoming, type Onlooker } from "./queries";

export async function requireEvent(db: Db, id: string, who: Onlooker) {
  const found = await findEvent(db, id, who);
  if (!found) throw notFound("event");
  return found;
}

export async function requireVenue(db: Db, id: string, who: Onlooker) {
  const venue = await findVenue(db, id, who);
  if (!venue) throw notFound("venue");
  return venue;
}

export async function eventDetail(db: Db, id: string, viewer: Viewer): Promise<EventDetail> {
  const { event, venue } = await requireEvent(db, id, viewer);
  const card = eventCard(
    { ...event, venue_name: venue.name, neighborhood_id: venue.neighborhood_id },
    viewer.tastes,
  );
  return {
    ...card,
    venue_id: venue.id,
    venue: { ...card.venue, address: venue.address, lat: venue.lat, lng: venue.lng },
    ticket_url: event.ticket_link_status === "verified" ? event.ticket_url : null,
    ticket_link_status: event.ticket_link_status,
    ticket_price_cents: event.ticket_price_cents,
    capacity: event.capacity,
    sold: event.sold,
    source: event.source,
    rejection: event.rejection,
    ...(await findPlans(db, id, viewer.id)),
  };
}

export async function venueDetail(db: Db, id: string, viewer: Viewer): Promise<VenueDetail> {
  const venue = await requireVenue(db, id, viewer);
  const { lat, lng, aliases, hours_json, is_partner } = venue;
  return { ...venueCard(venue, viewer.tastes), lat, lng, aliases, hours_json, is_partner };
}

const UpcomingCursor = z.object({ starts_at: Timestamp.startsWith("2"), id: Id });

export async function upcomingEvents(
  { db, now }: Platform,
  viewer: Viewer,
  query: { venue_id?: string; limit: number; cursor?: string },
) {
  if (query.venue_id) await requireVenue(db, query.venue_id, viewer);
  const rows = await listUpcoming(db, {
    viewerId: viewer.id,
    now: now(),
    venueId: query.venue_id,
    after: readCursor(UpcomingCursor, query.cursor),
    limit: query.limit + 1,
  });
  const page = toPage(rows, query.limit, ({ starts_at, id }) => ({ starts_at, id }));
  return { ...page, items: page.items.map((row) => eventCard(row, viewer.tastes)) };
}

export async function posterFor(db: Db, id: string, viewer: Viewer | null) {
  const image = await findImage(db, id);
  if (image && (image.is_public || viewer?.isEditor || (viewer && image.owner_id === viewer.id)))
    return image;
  throw notFound("poster");
}
