import type { VenueDetail } from "@city-events/core";

export function CheckInAction(_props: { venue: VenueDetail; onChanged: () => void }) {
  return null;
}
