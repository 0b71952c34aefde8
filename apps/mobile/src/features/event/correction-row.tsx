import type { EventDetail } from "@city-events/core";

export function CorrectionRow(_props: { event: EventDetail; onChanged: () => void }) {
  return null;
}
