import type { EventDetail } from "@city-events/core";

export function CheckInAction(_props: { event: EventDetail; onChanged: () => void }) {
  return null;
}
