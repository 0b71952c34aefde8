import { formatClockTime, formatDay, type Draft, type ReadField } from "@city-events/core";
import { dotted } from "@/lib/card-facts";

export const FIELD_LABELS: Record<ReadField, string> = {
  title: "Title",
  date: "Date",
  start: "Starts",
  end: "Ends",
  end_date: "End date",
  venue_name: "Venue",
  address: "Address",
  price_text: "Price",
  ticket_url: "Ticket link",
};

const NEEDED = { title: "title", date: "date", start: "time", venue_name: "venue" } as const;
export const NEEDED_FIELDS = ["title", "date", "start", "venue_name"] as const;

export function valueInWords(field: ReadField, value: string, now: Date): string {
  if (field === "date" || field === "end_date") return formatDay(value, now);
  if (field === "start" || field === "end") return formatClockTime(value);
  return field === "ticket_url" ? value.replace(/^https?:\/\/(www\.)?/, "") : value;
}

export function whenInWords({ date, start, price_text }: Draft, now: Date): string {
  const when = [date && formatDay(date, now), start && formatClockTime(start)];
  return dotted(when.filter(Boolean).join(", "), price_text);
}

/** What a closed card still wants from the user, if anything. */
export function todoInWords(draft: Draft): string | null {
  const missing = NEEDED_FIELDS.filter((field) => !draft[field]);
  const unsure = NEEDED_FIELDS.filter((field) => draft.unsure.includes(field));
  const list = (fields: typeof missing) => fields.map((field) => NEEDED[field]).join(", ");
  if (missing.length) return `Add ${list(missing)}`;
  return unsure.length ? `Check ${list(unsure)}` : null;
}

export const LINK_STATUSES = {
  none: { icon: "sync-outline", tone: "normal", title: "Checking the ticket link" },
  verified: {
    icon: "checkmark-circle-outline",
    tone: "success",
    title: "Ticket link verified",
    note: "The page names this event and its date.",
  },
  mismatch: {
    icon: "close-circle-outline",
    tone: "warning",
    title: "Ticket link doesn't match",
    note: "The page shows another title or date, so the link won't be saved.",
  },
  unreachable: {
    icon: "cloud-offline-outline",
    tone: "warning",
    title: "Couldn't open the ticket link",
    note: "We can't check it, so the link won't be saved.",
  },
} as const;
