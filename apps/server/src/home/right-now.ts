import {
  closingTimeAt,
  distanceMeters,
  findNeighborhood,
  formatClockTime,
  formatDistance,
  HOUR,
  MINUTE,
  pointOf,
  tasteReasons,
  tasteScore,
  type HomePick,
  type Point,
  type TasteProfile,
} from "@city-events/core";
import type { Catalog } from "../search/index/catalog";
import { cardOf, traitsOfItem, type IndexedItem, type IndexedVenue } from "../search/index/items";

const PICKS = 3;
const STARTING_WITHIN = 3 * HOUR;
/** Farther than any two places in the city. */
const UNKNOWN_METERS = 1e9;

const venueOf = (item: IndexedItem) => (item.type === "event" ? item.venue : item);

/** From the user, or with no location from the nearest neighborhood that they prefer. */
function remoteness(tastes: TasteProfile, here: Point | null): (venue: IndexedVenue) => number {
  const origins = here
    ? [here]
    : [...tastes.neighborhoods].flatMap((id) => findNeighborhood(id) ?? []);
  return (venue) => {
    if (!here && tastes.neighborhoods.has(venue.neighborhood_id)) return 0;
    const place = pointOf(venue) ?? findNeighborhood(venue.neighborhood_id);
    let least = UNKNOWN_METERS;
    if (place) for (const origin of origins) least = Math.min(least, distanceMeters(origin, place));
    return least;
  };
}

interface Ranked {
  item: IndexedItem;
  score: number;
  meters: number;
}

const bestFirst = (a: Ranked, b: Ranked) => b.score - a.score || a.meters - b.meters;

/** By score and then distance, one for each venue. A tie goes to the earlier candidate. */
function choose(
  candidates: IndexedItem[],
  tastes: TasteProfile,
  here: Point | null,
): IndexedItem[] {
  const metersTo = remoteness(tastes, here);
  let picks: Ranked[] = [];
  for (const item of candidates) {
    const score = tasteScore(tastes, traitsOfItem(item));
    const worst = picks[PICKS - 1];
    if (worst && score < worst.score) continue;
    const ranked = { item, score, meters: metersTo(venueOf(item)) };
    const rival = picks.find((pick) => venueOf(pick.item) === venueOf(item)) ?? worst;
    if (rival && bestFirst(ranked, rival) >= 0) continue;
    picks = [...picks.filter((pick) => pick !== rival), ranked].sort(bestFirst);
  }
  return picks.map(({ item }) => item);
}

function startsIn(ms: number): string {
  const minutes = Math.round(ms / MINUTE);
  const parts = [
    minutes >= 60 && `${Math.floor(minutes / 60)} h`,
    minutes % 60 > 0 && `${minutes % 60} min`,
  ];
  return minutes === 0 ? "Starts now" : `Starts in ${parts.filter(Boolean).join(" ")}`;
}

export function pickForRightNow(
  catalog: Catalog,
  tastes: TasteProfile,
  here: Point | null,
  now: number,
): HomePick[] {
  const closingTime = closingTimeAt(now);
  const starting = catalog.eventsStarting({ from: now, to: now + STARTING_WITHIN + 1 }, now);
  const open = catalog.liveVenues().filter((venue) => closingTime(venue.hours_json));
  return choose([...starting, ...open], tastes, here).map((item) => {
    const place = pointOf(venueOf(item));
    const when =
      item.type === "event"
        ? startsIn(item.starts_at - now)
        : `Open until ${formatClockTime(closingTime(item.hours_json) ?? "")}`;
    const where = here && place ? [`${formatDistance(distanceMeters(here, place))} away`] : [];
    return {
      item: cardOf(item, tastes),
      why: [...tasteReasons(tastes, traitsOfItem(item)).slice(0, 2), when, ...where],
    };
  });
}
