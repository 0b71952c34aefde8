import type { VenueDetail } from "@city-events/core";

export function EditorRows(_props: { venue: VenueDetail; onChanged: () => void }) {
  return null;
}
