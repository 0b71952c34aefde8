import { addDays, DAY, weekdayOf } from "@city-events/core";
import type { DateParts } from "./dates";

/** What a date with missing parts is counted from. */
export interface DateContext {
  today: string;
  /** Whether 3/4 is more likely the 3rd of April. */
  dayFirst?: boolean;
  /** A month or year printed once, as in a calendar's heading. */
  month?: number;
  year?: number;
}

export interface ResolvedDate {
  date: string;
  /** False when the printed weekday is not this date's. */
  agrees: boolean;
}

/** A flyer from a few weeks ago is about that night, not about one in a later year. */
const RECENT_DAYS = 90;
/** Further off than this, a weekday that agrees is chance, and the flyer is old or misprinted. */
const PLAUSIBLE_DAYS = 550;

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY;

function isoDate(year: number, month: number, day: number): string[] {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCDate() === day ? [date.toISOString().slice(0, 10)] : [];
}

function nextWeekday(today: string, weekday: number): string {
  return addDays(today, (weekday - weekdayOf(today) + 7) % 7);
}

function inLikeliestYear(month: number, day: number, parts: DateParts, context: DateContext) {
  const { today } = context;
  const agrees = (date: string) => (parts.weekday ?? weekdayOf(date)) === weekdayOf(date);
  const stated = parts.year ?? context.year;
  const inStatedYear = stated ? isoDate(stated, month, day) : [];
  if (parts.year || inStatedYear.some(agrees)) {
    return inStatedYear.map((date) => ({ date, agrees: agrees(date) }));
  }
  const thisYear = Number(today.slice(0, 4));
  const dates = [-1, 0, 1, 2, 3, 4].flatMap((ahead) => isoDate(thisYear + ahead, month, day));
  const coming = dates.filter((date) => date >= today);
  const earliest = addDays(today, parts.weekday === undefined ? 0 : -RECENT_DAYS);
  const fitting = dates.find(
    (date) => date >= earliest && date <= addDays(today, PLAUSIBLE_DAYS) && agrees(date),
  );
  return (fitting ? [fitting] : coming.slice(0, 1)).map((date) => ({ date, agrees: agrees(date) }));
}

/** This month and the next few, as `[year, month]`. */
function comingMonths(today: string, count: number): [number, number][] {
  const first = Number(today.slice(0, 4)) * 12 + Number(today.slice(5, 7)) - 1;
  return Array.from({ length: count }, (_, index) => [
    Math.floor((first + index) / 12),
    ((first + index) % 12) + 1,
  ]);
}

function inComingMonth(day: number, weekday: number | undefined, today: string): ResolvedDate[] {
  const dates = comingMonths(today, 5)
    .flatMap(([year, month]) => isoDate(year, month, day))
    .filter((date) => date >= today);
  const fitting = dates.find((date) => (weekday ?? weekdayOf(date)) === weekdayOf(date));
  return fitting
    ? [{ date: fitting, agrees: true }]
    : dates.slice(0, 1).map((date) => ({ date, agrees: false }));
}

function inWeekOfMonth(week: number, weekday: number, parts: DateParts, today: string): string[] {
  return comingMonths(today, 13)
    .filter(([, month]) => month === (parts.month ?? month))
    .flatMap(([year, month]) =>
      isoDate(year, month, 1).map((first) => {
        const date = addDays(nextWeekday(first, weekday), 7 * (week - 1));
        return date.slice(0, 7) === first.slice(0, 7) ? date : addDays(date, -7);
      }),
    )
    .filter((date) => date >= today)
    .slice(0, 1);
}

function withoutDay(parts: DateParts, today: string): string[] {
  const { weekday, daysAhead, weekOfMonth, nextWeek } = parts;
  if (weekday === undefined) return [addDays(today, daysAhead ?? 0)];
  if (weekOfMonth) return inWeekOfMonth(weekOfMonth, weekday, parts, today);
  if (!nextWeek) return [nextWeekday(today, weekday)];
  const coming = nextWeekday(addDays(today, 1), weekday);
  const thisWeek = coming <= nextWeekday(today, 0);
  return thisWeek ? [addDays(coming, 7), coming] : [coming];
}

/** The calendar dates that printed parts can mean, likeliest first. None for February 30. */
export function resolveDate(parts: DateParts, context: DateContext): ResolvedDate[] {
  const { day, month = context.month } = parts;
  if (!day) return withoutDay(parts, context.today).map((date) => ({ date, agrees: true }));
  if (!month) return inComingMonth(day, parts.weekday, context.today);
  const monthFirst = inLikeliestYear(month, day, parts, context);
  if (!parts.swappable) return monthFirst;
  const dayFirst = inLikeliestYear(day, month, parts, context);
  const readings = context.dayFirst ? [...dayFirst, ...monthFirst] : [...monthFirst, ...dayFirst];
  const soon = ({ date, agrees }: ResolvedDate) =>
    agrees && Math.abs(daysBetween(context.today, date)) <= RECENT_DAYS;
  // Spanish speakers in Miami write dates both ways, so the nearer reading wins among them.
  const undecided = context.dayFirst || parts.weekday !== undefined;
  return undecided ? readings.sort((a, b) => Number(soon(b)) - Number(soon(a))) : readings;
}

/** The last day of a range that starts on `first`. */
export function resolveLastDay(until: DateParts, first: string): string | null {
  const parts = { ...until, weekday: undefined };
  const dates = resolveDate(parts, { today: first }).map(({ date }) => date);
  return dates.filter((date) => date > first).sort()[0] ?? null;
}
