import type { EventDetail } from "@city-events/core";

export function EditorRows(_props: { event: EventDetail; onChanged: () => void }) {
  return null;
}
