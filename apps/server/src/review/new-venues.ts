import { distanceMeters, pointOf } from "@city-events/core";
import { matchVenue } from "@city-events/reader";
import type { Place } from "../matching/queries";
import type { VenueList } from "../matching/venues";

const SAME_SPOT_METERS = 150;

/** Whether a pending venue is another under a like name. Placing them apart says that it is not. */
export function isSamePlace(pending: Place, other: Place): boolean {
  const [here, there] = [pointOf(pending), pointOf(other)];
  if (here && there && distanceMeters(here, there) > SAME_SPOT_METERS) return false;
  return matchVenue(pending, [other]) !== null;
}

/** The live venue that a pending one has turned out to be, as when it went live meanwhile. */
export function liveTwin(pending: Place, live: VenueList): Place | undefined {
  const twin = live.match(pending);
  return twin && isSamePlace(pending, twin) ? twin : undefined;
}
