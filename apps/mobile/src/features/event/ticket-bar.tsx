import type { EventDetail } from "@city-events/core";

export function TicketBar(_props: { event: EventDetail; onChanged: () => void }) {
  return null;
}
