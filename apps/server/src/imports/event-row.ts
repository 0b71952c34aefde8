import { addDays, cityInstant, daySpan, EventFields, formatCents } from "@city-events/core";
import { BadRow, checked, quoted, type Cells } from "./cells";
import type { Field } from "./columns";
import { readMoment, type DateHabits, type Moment } from "./dates";
import { TAG_SEPARATOR } from "./venue-row";

const RowFields = EventFields.omit({ venue_id: true });

function momentIn(cells: Cells, field: Field, habits: DateHabits): Moment {
  const text = cells.text(field);
  const moment = readMoment(text, habits);
  if (typeof moment === "object") return moment;
  const fault =
    moment === "ambiguous" ? "may have the day or the month first" : "is not a date or time";
  throw new BadRow(`${field}: ${quoted(text)} ${fault}. Write it like 2027-03-05 22:00.`);
}

/** A date column and a time column, either of which may hold both. */
function momentOf(cells: Cells, dateField: Field, timeField: Field, habits: DateHabits): Moment {
  const day = momentIn(cells, dateField, habits);
  if (day.date && day.time && day.time !== "00:00:00") return day;
  const clock = momentIn(cells, timeField, habits);
  // A spreadsheet gives a lone time a date in 1899.
  const date = clock.date?.startsWith("2") ? clock.date : day.date;
  return clock.time ? { ...clock, date } : { ...day, date };
}

const instantOf = (date: string, time: string, offset?: string) =>
  offset ? new Date(`${date}T${time}${offset}`) : cityInstant(date, time);

const endOfDay = (date: string) => new Date(daySpan(date).to);

function readSpan(cells: Cells, habits: DateHabits): { start: Date; end?: Date } {
  const { date, time, until, offset } = momentOf(cells, "starts_at", "start_time", habits);
  const last = momentOf(cells, "ends_at", "end_time", habits);
  if (!date) throw new BadRow("starts_at: Enter a date.");
  if (!time) {
    if (!last.date)
      cells.warnings.push("starts_at: It has no time, so it is listed for the whole day.");
    return { start: new Date(daySpan(date).from), end: endOfDay(last.date ?? date) };
  }
  const start = instantOf(date, time, offset);
  const endTime = last.time ?? until;
  if (!endTime) {
    // A late show whose end is only "tomorrow" does not run through all of tomorrow.
    const lastNight = time >= "17:00" ? addDays(date, 1) : date;
    const isOneDay = !last.date || last.date === date || last.date === lastNight;
    return { start, end: last.date && !isOneDay ? endOfDay(last.date) : undefined };
  }
  const endOn = (day: string) => instantOf(day, endTime, last.date ? last.offset : offset);
  const end = endOn(last.date ?? date);
  if (+end === +start) return { start };
  // "10 pm to 2 am" ends on the next day, unless the end's own cell gives its date.
  const isDated = last.date && (last.date !== date || !cells.text("end_time"));
  return { start, end: end < start && !isDated ? endOn(addDays(date, 1)) : end };
}

function readPrice(text: string): string {
  return /^\d{1,5}(?:\.\d\d?)?$/.test(text) ? formatCents(Math.round(+text * 100)) : text;
}

export function readEvent(cells: Cells, habits: DateHabits): Omit<EventFields, "venue_id"> {
  const { start, end } = readSpan(cells, habits);
  const [category, ...moreCategories] = cells.text("category").split("|");
  return checked(RowFields, {
    title: cells.text("title"),
    starts_at: start.toISOString(),
    ends_at: end?.toISOString(),
    category: category || undefined,
    tags: [...cells.list("tags", TAG_SEPARATOR), ...moreCategories.filter(Boolean)],
    price_text: readPrice(cells.text("price_text")),
    ticket_url: cells.link("ticket_url"),
    poster_url: cells.link("poster_url"),
  });
}
