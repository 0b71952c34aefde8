import { addDays, cityClock, weekdayOf, WEEKDAYS } from "@city-events/core";
import { isExists } from "date-fns";

/** Whatever one cell says about a moment. */
export interface Moment {
  date?: string;
  time?: string;
  /** The end of a range such as "8-11pm". */
  until?: string;
  /** As in "-05:00". Absent for city time. */
  offset?: string;
}

export interface DateHabits {
  now: Date;
  /** The file's other dates put the day first, so 03/04/2027 cannot be trusted to be March. */
  dayFirstElsewhere: boolean;
}

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const NUMERIC = /\b(\d\d?)([/.-])(\d\d?)(?:\2(\d{4}|\d\d))?\b/;
const WEEKDAY = /\b(sun|mon|tue|wed|thu|fri|sat)(?:s|r|rs|nes|ur)?(?:day)?\b\.?/;
const CLOCK = String.raw`(\d\d?)(?:[:.](\d\d))?(?::(\d\d)(?:\.\d+)?)? ?([ap])?\.?(?:m\b\.?)?`;
const TIMES = new RegExp(`^${CLOCK}(?: ?(?:-|to|until) ?(?:${CLOCK}|late|close))?$`);
const ZONE = / ?(?:(?:gmt|utc)?([+-])(0\d|1[0-4]):?([0-5]\d)?|z|utc|gmt)$/;
const CITY_ZONE = /\(?\b(?:e[sd]?t|eastern(?: \w+)?(?: time)?)\b\)?/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const two = (value: number | string) => String(value).padStart(2, "0");

function dateOf(year: number, month: number, day: number): string | undefined {
  const full = year < 100 ? 2000 + year : year;
  return isExists(full, month - 1, day) ? `${full}-${two(month)}-${two(day)}` : undefined;
}

/** With no year, the date that agrees with the weekday, else the next after a month ago. */
function nearestDate(month: number, day: number, weekday: string | undefined, now: Date) {
  const today = cityClock(now).date;
  const dates = [0, 1, -1].flatMap((years) => dateOf(parseInt(today) + years, month, day) ?? []);
  return weekday
    ? dates.find((date) => WEEKDAYS[weekdayOf(date)]?.startsWith(weekday))
    : dates.sort().find((date) => date >= addDays(today, -31));
}

/** Whether the only proof in these cells, such as 25/03/2027, is of the day coming first. */
export function putsDayFirst(cells: string[]): boolean {
  const proofs = new Set<boolean>();
  for (const cell of cells) {
    const [, first, , second, year] = /^\d{4}/.test(cell) ? [] : (NUMERIC.exec(cell) ?? []);
    if (!year) continue;
    const dayFirst = !!dateOf(+year, Number(second), Number(first));
    if (dayFirst !== !!dateOf(+year, Number(first), Number(second))) proofs.add(dayFirst);
  }
  return proofs.has(true) && !proofs.has(false);
}

/** The date in the text, and the text that spelled it. */
function findDate(text: string, weekday: string | undefined, habits: DateHabits) {
  const settle = (spelled: string, year: string | undefined, month: number, day: number) => ({
    spelled,
    date: year ? dateOf(+year, month, day) : nearestDate(month, day, weekday, habits.now),
  });
  const iso = /\b(\d{4})[/.-](\d\d?)[/.-](\d\d?)(?:t|\b)|^(20\d\d)(\d\d)(\d\d)(?:t|\b)/.exec(text);
  if (iso)
    return settle(iso[0], iso[1] ?? iso[4], Number(iso[2] ?? iso[5]), Number(iso[3] ?? iso[6]));

  const named =
    /^(?<day>\d\d?)[ -](?:of )?(?<month>[a-z]{3,9})\b\.?(?:[ -](?<year>\d{4})\b|-(?<short>\d\d)\b)?/.exec(
      text,
    ) ?? /\b(?<month>[a-z]{3,9})\.?[ -](?<day>\d\d?)\b(?:[ -](?<year>\d{4})\b)?/.exec(text);
  const { month: name = "?", day, year, short } = named?.groups ?? {};
  const month = MONTHS.findIndex((full) => full.startsWith(name)) + 1;
  if (named && month) return settle(named[0], year ?? short, month, Number(day));

  const [spelled, a, mark, b, digits] = NUMERIC.exec(text) ?? [];
  if (!spelled || (!digits && mark !== "/")) return undefined;
  const [first, second] = [Number(a), Number(b)];
  if (first > 12) return settle(spelled, digits, second, first);
  const isAmbiguous =
    (habits.dayFirstElsewhere || mark === ".") && second <= 12 && first !== second;
  return isAmbiguous ? "ambiguous" : settle(spelled, digits, first, second);
}

function clockTime(hour: number, minute = "00", second = "00", half?: string): string | undefined {
  if (hour > (half ? 12 : 23) || +minute > 59 || +second > 59) return undefined;
  return `${two(half ? (hour % 12) + (half === "p" ? 12 : 0) : hour)}:${minute}:${second}`;
}

function readTimes(text: string): Moment | undefined {
  // In "20:00-02:00" the second half is an end; after seconds, a T or a plus it is an offset.
  const zone = ZONE.exec(text);
  const isOffset = zone && (/[+zuc]|gmt|:\d\d:\d\d|-\d{4}$/.test(text) || text.startsWith("t"));
  const offset = isOffset ? `${zone[1] ?? "+"}${zone[2] ?? "00"}:${zone[3] ?? "00"}` : undefined;
  const clock = (isOffset ? text.slice(0, zone.index) : text)
    .replace(/^t/, "")
    .replace(/^(\d\d)(\d\d)(\d\d)?$/, "$1:$2");
  const [, hour, minute, second, half, endHour, endMinute, , endHalf] = TIMES.exec(clock) ?? [];
  if (!hour || !(minute ?? half ?? endHalf)) return undefined;
  // "8-11pm" starts in the evening, and so does "10-2am".
  const crossesTwelve = +hour % 12 > Number(endHour) % 12;
  const otherHalf = endHalf === "a" ? "p" : "a";
  const impliedHalf = endHalf && +hour <= 12 ? (crossesTwelve ? otherHalf : endHalf) : undefined;
  const time = clockTime(+hour, minute, second, half ?? impliedHalf);
  const until =
    endHour && (endHalf || !half) ? clockTime(+endHour, endMinute, "00", endHalf) : undefined;
  return time ? { time, until, offset } : undefined;
}

/** Unix seconds or milliseconds, or the day count that a spreadsheet leaves in a date cell. */
function readCount(text: string): Moment | undefined {
  const isUnix = /^\d{10}(?:\d{3})?$/.test(text);
  if (!isUnix && !/^[45]\d{4}(?:\.\d+)?$/.test(text)) return undefined;
  const iso = new Date(
    isUnix ? +text.padEnd(13, "0") : SPREADSHEET_EPOCH + Math.round(+text * 1440) * 60_000,
  ).toISOString();
  const time = isUnix || text.includes(".") ? iso.slice(11, 19) : undefined;
  return { date: iso.slice(0, 10), time, offset: isUnix ? "+00:00" : undefined };
}

/** A date, a time or both, in ISO or an ordinary US spelling. */
export function readMoment(cell: string, habits: DateHabits): Moment | "ambiguous" | "unreadable" {
  if (cell.length > 100) return "unreadable";
  const lower = cell.toLowerCase();
  if (/^(?:tb[ad]|all day)?$/.test(lower)) return {};
  const text = lower
    .replace(WEEKDAY, " ")
    .replace(CITY_ZONE, " ")
    .replace(/(\d)(?:st|nd|rd|th)\b/, "$1")
    .replace(/[–—]/g, "-")
    .replace(/(?:12 )?noon/, "12pm")
    .replace(/(?:\bat\b|\bfrom\b|[\s,@·•|])+/g, " ")
    .trim();
  const count = readCount(text);
  if (count) return count;
  const found = findDate(text, WEEKDAY.exec(lower)?.[1], habits);
  if (found === "ambiguous") return found;
  if (found && !found.date) return "unreadable";
  const rest = text
    .replace(
      found?.spelled ?? "",
      found?.spelled.endsWith("t") && /\dt$/.test(found.spelled) ? "t" : "",
    )
    .replace(/^[ -]+|[ -]+$/g, "");
  // "Friday at midnight" is the end of Friday.
  if (rest === "midnight") return { date: found?.date, time: "24:00:00" };
  const times = rest ? readTimes(rest.replace("midnight", "12am")) : {};
  return times ? { date: found?.date, ...times } : "unreadable";
}
