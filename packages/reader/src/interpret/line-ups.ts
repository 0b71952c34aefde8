import { addDays, fold } from "@city-events/core";
import { daysBetween } from "../words/resolve-date";
import { cuedVenues } from "../words/venue-names";
import { chosen, shifted } from "./choices";
import type { Context } from "./context";
import { type Draft, draftFrom, FIELDS, filledFrom } from "./drafts";
import { hasName, type Passage } from "./passages";
import { sectionsOf } from "./sections";

/** A calendar that is shared part-way through began no longer ago than this. */
const CALENDAR_DAYS = 45;
const ROW_TITLE_FROM = -1;
/** A number such as 2.6 is surely a date when it stands among others. */
const ONE_OF_A_COLUMN = 2;
/** The name over a list of events is likelier its venue than a name over one event is. */
const HEADS_A_LIST = 2.5;
const NAMED_FROM = 1;

const venueAfterName = ({ phrases }: Passage) =>
  phrases.flatMap(({ text }) => cuedVenues(text)).find(({ cue, from }) => cue === "at" && from > 2);
const isTimedName = (passage: Passage) =>
  hasName(passage) && passage.times.some(({ role }) => role === "plain");

/** One day's several events: each line names its own venue, or its own time on a day with no name. */
function eventsOfDay(passages: Passage[], context: Context, inLineUp: boolean): Draft[] {
  const placed = passages.filter(venueAfterName);
  const venues = new Set(placed.map((passage) => fold(venueAfterName(passage)?.name ?? "")));
  const isListing = venues.size >= (inLineUp || placed.every(isTimedName) ? 2 : 3);
  const timed = passages.filter(isTimedName);
  const hasNoName = () =>
    !chosen(
      draftFrom(
        passages.filter((passage) => !timed.includes(passage)),
        context,
      ).title,
      0,
    );
  const rows = isListing ? placed : inLineUp || (timed.length > 2 && hasNoName()) ? timed : [];
  if (rows.length < 2) return [draftFrom(passages, context, inLineUp)];
  const day = draftFrom(
    passages.filter((passage) => !rows.includes(passage) || passage.dates.length > 0),
    context,
  );
  return rows.map((row) =>
    filledFrom(
      draftFrom([row], context, true),
      day,
      isListing ? ["date"] : ["date", "venue_name", "address"],
    ),
  );
}

/** Rows that have passed belong with those still to come, not to next year. */
function contextOfRows(rows: Passage[][], context: Context): Context {
  const isUnderWay = rows
    .map(
      (row) =>
        chosen(
          draftFrom(
            row.filter(({ dates }) => dates.length > 0),
            context,
          ).date,
        )?.value,
    )
    .some((date) => date && daysBetween(context.today, date) <= CALENDAR_DAYS);
  const allHaveMonths = rows.every((row) =>
    row.some(({ dates }) => dates.some(({ day, month = context.month }) => day && month)),
  );
  return isUnderWay && allHaveMonths
    ? { ...context, today: addDays(context.today, -CALENDAR_DAYS) }
    : context;
}

/** One draft for each event that the passages describe. */
export function draftsFrom(passages: Passage[], context: Context): Draft[] {
  const sections = sectionsOf(passages);
  if (!sections) return eventsOfDay(passages, context, false);
  const rowContext = contextOfRows(sections.rows, context);
  const rows = sections.rows
    .flatMap((row) => eventsOfDay(row, rowContext, true))
    .map((row) => ({ ...row, date: shifted(row.date, ONE_OF_A_COLUMN) }));
  const titled = rows.filter(({ title }) => chosen(title, ROW_TITLE_FROM));
  const isTour = rows.every(({ venue_name, address }) => chosen(venue_name) ?? chosen(address));
  if (titled.length < 2 && !isTour) return [draftFrom(passages, context)];
  const placed = rows.filter(({ venue_name }) => chosen(venue_name, NAMED_FROM));
  // A venue that only one row names was meant for all of them, though less surely.
  const lone = placed.length === 1 ? shifted(placed[0]?.venue_name ?? [], -1.5) : [];
  const common = draftFrom(sections.shared, context);
  const shared = {
    ...common,
    venue_name: [...shifted(common.venue_name, common.isTyped ? HEADS_A_LIST : 0), ...lone],
  };
  const inherited = FIELDS.filter(
    (field) => field !== "date" && (field !== "title" || titled.length < 2),
  );
  return (titled.length < 2 ? rows : rows.filter(({ title }) => chosen(title))).map((row) =>
    filledFrom(row, shared, inherited),
  );
}
