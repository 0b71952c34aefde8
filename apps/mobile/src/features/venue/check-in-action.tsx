import { pointOf, type VenueDetail } from "@city-events/core";
import { CheckInButton } from "@/components/check-in-button";

export function CheckInAction({ venue }: { venue: VenueDetail; onChanged: () => void }) {
  return venue.status === "live" && pointOf(venue) ? <CheckInButton venueId={venue.id} /> : null;
}
