import { addDays, cityClock, EventFields, type EventDetail } from "@city-events/core";
import { commaList } from "./use-form";

type Clock = string | null;

/** With no date of its own, an end at or before the start is on the next day. */
function impliedEndDate(date: Clock, start: Clock, end: Clock) {
  return date && start && end && end <= start ? addDays(date, 1) : date;
}

export function eventValues(event?: EventDetail) {
  const start = event && cityClock(event.starts_at);
  const end = event?.ends_at ? cityClock(event.ends_at) : undefined;
  const endIsImplied =
    !start || !end || end.date === impliedEndDate(start.date, start.time, end.time);
  const price = event?.ticket_price_cents;
  return {
    title: event?.title ?? "",
    venue: event ? { id: event.venue.id, name: event.venue.name } : null,
    date: start?.date ?? null,
    start: start?.time ?? null,
    end: end?.time ?? null,
    endDate: endIsImplied ? null : end.date,
    category: event?.category ?? null,
    tags: event?.tags.join(", ") ?? "",
    is_hosted: event?.is_hosted ?? true,
    price: price == null ? "" : String(price / 100),
    capacity: String(event?.capacity ?? ""),
    price_text: event?.price_text ?? "",
    ticket_url: event?.ticket_url ?? "",
    poster_url: event?.poster_url ?? "",
  };
}

/** NaN for what is not a price. A blank is not one, so that no night is free by accident. */
function centsIn(typed: string): number {
  const dollars = /^\$?\s*(\d+([.,]\d{1,2})?)$/.exec(typed.trim())?.[1];
  return Math.round(Number(dollars?.replace(",", ".")) * 100);
}

function toBody(values: ReturnType<typeof eventValues>) {
  const { date, start, end, endDate, is_hosted } = values;
  const capacity = values.capacity.trim().replace(/,(?=\d{3}\b)/g, "");
  return {
    title: values.title,
    venue_id: values.venue?.id ?? "",
    starts_at: `${date}T${start}`,
    ends_at: end || endDate ? `${endDate ?? impliedEndDate(date, start, end)}T${end}` : null,
    category: values.category ?? undefined,
    tags: commaList(values.tags),
    is_hosted,
    ticket_price_cents: is_hosted ? centsIn(values.price) : null,
    capacity: is_hosted && capacity ? Number(capacity) : null,
    price_text: values.price_text.trim() || null,
    ticket_url: values.ticket_url.trim() || null,
    poster_url: values.poster_url.trim() || null,
  };
}

export const EVENT_RULES = {
  schema: EventFields,
  toBody,
  messages: {
    venue_id: "Pick a venue.",
    starts_at: "Pick a date and a start.",
    ends_at: "Pick an end, or clear its date.",
    ticket_price_cents: "Enter dollars, from 0 to 10000.",
    capacity: "Enter a whole number.",
  },
};
