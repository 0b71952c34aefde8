import { pointOf, type EventDetail } from "@city-events/core";
import { CheckInButton } from "@/components/check-in-button";
import { standingOf } from "@/lib/card-facts";
import { now } from "@/lib/clock";

export function CheckInAction({ event }: { event: EventDetail }) {
  if (standingOf(event, now()) || !pointOf(event.venue)) return null;
  return <CheckInButton venueId={event.venue_id} eventId={event.id} />;
}
