import {
  canonicalTag,
  CATEGORIES,
  cityDay,
  findTopic,
  fold,
  formatCents,
  isOutsideCity,
  nearestNeighborhood,
  OUTSIDE_CITY,
  pointOf,
  topicsIn,
  type EventFields,
  type VenueFields,
} from "@city-events/core";
import { againstRule, malformed } from "../platform/errors";

const categoryByName = new Map(
  Object.entries(CATEGORIES).flatMap(([key, label]) => [
    [key, key],
    [fold(label), key],
  ]),
);

const distinct = (words: string[]) => [...new Set(words)].filter(Boolean);

export const dedupeKey = (event: { title: string; venue_id: string; starts_at: Date }) =>
  `${fold(event.title)}|${event.venue_id}|${cityDay(event.starts_at)}`;

/** An event's columns, with the rules between fields checked and the gaps filled from its title. */
export function eventColumns(fields: EventFields) {
  const { title, venue_id, starts_at, ends_at = null, is_hosted = false } = fields;
  if (ends_at && ends_at <= starts_at)
    throw malformed("The end must come after the start.", "ends_at");
  const tags = distinct(
    fields.tags?.length ? fields.tags.map(canonicalTag) : topicsIn(title).map(({ tag }) => tag),
  );
  const named =
    fields.category && (categoryByName.get(fold(fields.category)) ?? fields.category.toLowerCase());
  const ticket_price_cents = is_hosted ? (fields.ticket_price_cents ?? 0) : null;
  return {
    title,
    venue_id,
    starts_at,
    ends_at,
    tags,
    category: named || (tags.map((tag) => findTopic(tag)?.category).find(Boolean) ?? "other"),
    price_text:
      fields.price_text || (ticket_price_cents === null ? null : formatCents(ticket_price_cents)),
    poster_url: fields.poster_url ?? null,
    ticket_url: fields.ticket_url ?? null,
    is_hosted,
    ticket_price_cents,
    capacity: fields.capacity ?? null,
    dedupe_key: dedupeKey(fields),
  };
}

/** A venue's columns. One that is known to be outside the city is refused. */
export function venueColumns(fields: VenueFields) {
  const point = pointOf(fields);
  if (!point && (fields.lat ?? fields.lng) != null)
    throw malformed("Give both lat and lng, or neither.", "lat");
  if (isOutsideCity(fields)) throw againstRule("outside_city", OUTSIDE_CITY);
  return {
    name: fields.name,
    aliases: distinct(fields.aliases ?? []),
    address: fields.address || null,
    neighborhood_id: fields.neighborhood_id ?? (point && nearestNeighborhood(point)?.id) ?? null,
    lat: point?.lat ?? null,
    lng: point?.lng ?? null,
    tags: distinct((fields.tags ?? []).map(canonicalTag)),
    hours_json: fields.hours_json ?? null,
    poster_url: fields.poster_url ?? null,
    is_partner: fields.is_partner ?? false,
  };
}
