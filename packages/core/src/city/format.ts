import { format, parseISO } from "date-fns";
import { addDays, DAY, millis, type Instant } from "../rules/zoned-time";
import { cityClock, cityDay, cityHour, DAY_STARTS_AT_HOUR, type Timed } from "./clock";

/** "19:30" as "7:30 PM". */
export function formatClockTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour % 24 < 12 ? "AM" : "PM"}`;
}

export const formatTime = (instant: Instant) => formatClockTime(cityClock(instant).time);

function datePattern(day: string, today: string): string {
  const withinHalfAYear = Math.abs(millis(day) - millis(today)) < 183 * DAY;
  return withinHalfAYear ? "MMM d" : "MMM d, yyyy";
}

/** "Today", "Tomorrow" or "Sat, Jan 9", with the year when it is far off. */
export function formatDay(day: string, now: Instant): string {
  const today = cityDay(now);
  if (day === today) return "Today";
  if (day === addDays(today, 1)) return "Tomorrow";
  return format(parseISO(day), `EEE, ${datePattern(day, today)}`);
}

/** "Sat, Jan 9, 7:00 PM". The small hours belong to the night before: "Sat night, 1:00 AM". */
export function formatStart(instant: Instant, now: Instant): string {
  const [day, today] = [cityDay(instant), cityDay(now)];
  const time = formatTime(instant);
  if (cityHour(instant) >= DAY_STARTS_AT_HOUR) return `${formatDay(day, now)}, ${time}`;
  const thisWeek = day >= today && day < addDays(today, 7);
  const pattern = thisWeek ? "EEE 'night'" : `EEE 'night', ${datePattern(day, today)}`;
  return `${format(parseISO(day), pattern)}, ${time}`;
}

/** The start and, where it is known, the end. */
export function formatStartAndEnd({ starts_at, ends_at }: Timed, now: Instant): string {
  const start = formatStart(starts_at, now);
  if (ends_at === null) return start;
  const sameNight = millis(ends_at) - millis(starts_at) < DAY;
  return `${start} to ${sameNight ? formatTime(ends_at) : formatStart(ends_at, now)}`;
}

export function formatCents(cents: number): string {
  return cents === 0 ? "Free" : `$${(cents / 100).toFixed(cents % 100 ? 2 : 0)}`;
}
