import type { Card } from "@city-events/core";

export function SaveButton(_props: { card: Card; onPoster?: boolean }) {
  return null;
}
