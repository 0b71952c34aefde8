import { formatInTimeZone } from "date-fns-tz";

export type Instant = Date | number | string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function millis(instant: Instant): number {
  return typeof instant === "number" ? instant : new Date(instant).getTime();
}

// Asking Intl costs tens of microseconds, and zones only change offset on a quarter hour.
const OFFSET_STEP = 15 * MINUTE;
const MOST_CACHED_OFFSETS = 200_000;
const offsets = new Map<string, number>();

function offsetAt(ms: number, zone: string): number {
  const key = zone + Math.floor(ms / OFFSET_STEP);
  let offset = offsets.get(key);
  if (offset === undefined) {
    offset = -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(ms, zone, "xxx")}`);
    if (offsets.size >= MOST_CACHED_OFFSETS) offsets.clear();
    offsets.set(key, offset);
  }
  return offset;
}

/** The zone's wall clock, counted as if it were UTC, so that the machine's zone plays no part. */
export function wallMillis(instant: Instant, zone: string): number {
  const ms = millis(instant);
  return ms + offsetAt(ms, zone);
}

/** What a clock in the zone shows, as `YYYY-MM-DD` and `HH:mm`. */
export function wallClock(instant: Instant, zone: string): { date: string; time: string } {
  const iso = new Date(wallMillis(instant, zone)).toISOString();
  return { date: iso.slice(0, 10), time: iso.slice(11, 16) };
}

/** A time that happens twice is its first; one that is skipped moves forward with the clocks. */
export function instantAt(date: string, time: string, zone: string): Date {
  const wall = Date.parse(`${date}T${time}Z`);
  const early = wall - offsetAt(wall - DAY, zone);
  const late = wall - offsetAt(wall + DAY, zone);
  const onlyLateFits = wallMillis(early, zone) !== wall && wallMillis(late, zone) === wall;
  return new Date(onlyLateFits ? late : early);
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}
