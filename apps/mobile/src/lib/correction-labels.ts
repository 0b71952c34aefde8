import type { CorrectableField } from "@city-events/core";

export const CORRECTION_LABELS: Record<CorrectableField, string> = {
  title: "Title",
  starts_at: "Start",
  ends_at: "End",
  venue_id: "Venue",
  price_text: "Price",
  category: "Category",
  ticket_url: "Ticket link",
};
