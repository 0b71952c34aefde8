import {
  addDays,
  cityDay,
  cityInstant,
  DAY,
  daySpan,
  formatDay,
  timeBucketOf,
  tonightSpan,
  weekdayOf,
  WEEKDAYS,
  weekendSpan,
  type TimeBucket,
} from "@city-events/core";
import { bucketBits, daysIn, type Filters } from "./filters";

export interface Meaning {
  label: string;
  filters: Filters;
  /** What to try when this finds nothing: "saturday" as any Saturday. */
  wider?: Meaning;
}

const WEEKDAY_WORDS = [
  "sunday|domingo|sun",
  "monday|lunes|mon",
  "tuesday|martes|tues|tue",
  "wednesday|miercoles|weds|wed",
  "thursday|jueves|thurs|thur|thu",
  "friday|viernes|fri",
  "saturday|sabado|sat",
];
const MONTH_WORDS = [
  "january|enero|jan",
  "february|febrero|feb",
  "march|marzo|mar",
  "april|abril|apr",
  "may|mayo",
  "june|junio|jun",
  "july|julio|jul",
  "august|agosto|aug",
  "september|septiembre|sept|sep",
  "october|octubre|oct",
  "november|noviembre|nov",
  "december|diciembre|dec|dic",
];

/** The words that are worth correcting when they are mistyped or half typed. */
export const CALENDAR_WORDS = [...WEEKDAY_WORDS, ...MONTH_WORDS]
  .flatMap((words) => words.split("|").slice(0, 2))
  .concat(WEEKDAYS.map((weekday) => `${weekday}s`))
  .concat("today tonight tomorrow manana weekend morning afternoon evening night".split(" "));

const WEEKDAY = WEEKDAY_WORDS.join("|");
const MONTH = MONTH_WORDS.join("|");
const DATE = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?: (20\d\d))?`;
const ANY_WEEKDAY_FIRST = `(?:(?:${WEEKDAY}) )?`;

const numberIn = (table: string[], word = "") =>
  table.findIndex((words) => words.split("|").includes(word));
const capitalised = (word = "") => word.charAt(0).toUpperCase() + word.slice(1);
const isoDate = (year: number, month: number, date: number) =>
  new Date(Date.UTC(year, month, date)).toISOString().slice(0, 10);

function oneDay(day: string, now: number): Meaning {
  const filters = { day: { ...daySpan(day), weekdays: 1 << weekdayOf(day) } };
  return { label: formatDay(day, now), filters };
}

const daysAhead = (days: number, now: number) => oneDay(addDays(cityDay(now), days), now);

function between(label: string, first: string, last: string): Meaning {
  return { label, filters: { day: daysIn({ from: daySpan(first).from, to: daySpan(last).to }) } };
}

function every(weekday: number): Meaning {
  const day = { from: 0, to: Infinity, weekdays: 1 << weekday };
  return { label: `${capitalised(WEEKDAYS[weekday])}s`, filters: { day } };
}

function comingWeekday(word: string | undefined, now: number, { skipToday = false }): Meaning {
  const weekday = numberIn(WEEKDAY_WORDS, word);
  const ahead = (weekday - weekdayOf(cityDay(now)) + 7) % 7 || (skipToday ? 7 : 0);
  return { ...daysAhead(ahead, now), wider: every(weekday) };
}

/** With no year, the next time that the date comes round. */
function dated(month: number, date: number, year: string | undefined, now: number) {
  const today = cityDay(now);
  const first = Number(year ?? today.slice(0, 4));
  const passed = !year && isoDate(first, month, date) < today;
  const day = isoDate(first + Number(passed), month, date);
  return Number(day.slice(5, 7)) === month + 1 ? oneDay(day, now) : undefined;
}

function wholeMonth(word: string | undefined, now: number): Meaning {
  const [month, today] = [numberIn(MONTH_WORDS, word), cityDay(now)];
  const year = Number(today.slice(0, 4)) + Number(month + 1 < Number(today.slice(5, 7)));
  const label = capitalised(MONTH_WORDS[month]?.split("|")[0]);
  return between(label, isoDate(year, month, 1), isoDate(year, month + 1, 0));
}

function week(label: string, weeksAhead: number, now: number): Meaning {
  const today = cityDay(now);
  const monday = addDays(today, 7 * weeksAhead - ((weekdayOf(today) + 6) % 7));
  return between(label, monday, addDays(monday, 6));
}

function weekend(label: string, instant: number): Meaning {
  return { label, filters: { day: daysIn(weekendSpan(instant)) } };
}

function during(label: string, ...buckets: TimeBucket[]): Meaning {
  return { label, filters: { time: bucketBits(...buckets) } };
}

function atHour(hour: number, half: string | undefined, now: number): Meaning | undefined {
  const time = `${String((hour % 12) + (half === "pm" ? 12 : 0)).padStart(2, "0")}:00`;
  const bucket = timeBucketOf(cityInstant(cityDay(now), time));
  return bucket ? during(capitalised(bucket), bucket) : undefined;
}

function tonight(now: number): Meaning {
  const day = { ...tonightSpan(now), weekdays: 1 << weekdayOf(cityDay(now)) };
  return { label: "Tonight", filters: { day } };
}

type Rule = [pattern: string, read: (parts: (string | undefined)[], now: number) => Meaning | void];

/** Patterns over folded words. The first that fits wins. */
const RULES: Rule[] = [
  [
    `${ANY_WEEKDAY_FIRST}(${MONTH}) ${DATE}${YEAR}`,
    ([month, date, year], now) => dated(numberIn(MONTH_WORDS, month), Number(date), year, now),
  ],
  [
    `${ANY_WEEKDAY_FIRST}${DATE} (?:de |of )?(${MONTH})${YEAR}`,
    ([date, month, year], now) => dated(numberIn(MONTH_WORDS, month), Number(date), year, now),
  ],
  [
    String.raw`${ANY_WEEKDAY_FIRST}(\d\d?) /(\d\d?)(?: /(?:20)?(\d\d))?`,
    ([month, date, year], now) => dated(Number(month) - 1, Number(date), year && `20${year}`, now),
  ],
  [`(?:in|en|this) (${MONTH})(?! \\d\\d?\\b)`, ([month], now) => wholeMonth(month, now)],
  [
    "(january|february|september|october|november|december)",
    ([month], now) => wholeMonth(month, now),
  ],
  ["tonight|tonite|2nite|esta noche|hoy (?:en|por) la noche", (_, now) => tonight(now)],
  ["(?:por|en|de) la manana|morning|mornings", () => during("Morning", "morning")],
  ["today|hoy", (_, now) => daysAhead(0, now)],
  ["(?:this|esta)(?= (?:morning|afternoon|evening|tarde)\\b)", (_, now) => daysAhead(0, now)],
  ["day after tomorrow|pasado manana", (_, now) => daysAhead(2, now)],
  ["tomorrow|tmrw|tmr|manana", (_, now) => daysAhead(1, now)],
  [
    "next week ?end|proximo (?:fin de semana|finde)",
    (_, now) => weekend("Next weekend", now + 7 * DAY),
  ],
  ["(?:this |este )?(?:week ?end|wknd|fin de semana|finde)", (_, now) => weekend("Weekend", now)],
  ["this week|esta semana", (_, now) => week("This week", 0, now)],
  ["next week|proxima semana", (_, now) => week("Next week", 1, now)],
  [`(?:next|proximo) (${WEEKDAY})`, ([day], now) => comingWeekday(day, now, { skipToday: true })],
  [`(?:every|los) (${WEEKDAY})s?`, ([day]) => every(numberIn(WEEKDAY_WORDS, day))],
  [`(?:this |este )?(${WEEKDAY})`, ([day], now) => comingWeekday(day, now, {})],
  [`(${WEEKDAYS.join("|")}|sabado|domingo)s`, ([day]) => every(numberIn(WEEKDAY_WORDS, day))],
  ["late night|late|after ?hours|midnight|madrugada", () => during("Late", "late")],
  ["afternoons?|(?:(?:por|en) la )?tarde", () => during("Afternoon", "afternoon")],
  ["evenings?", () => during("Evening", "evening")],
  ["daytime|during the day|de dia", () => during("Daytime", "morning", "afternoon")],
  [
    `at night|(?:de|(?:por|en) la) noche|(?<=(?:${WEEKDAY}|tomorrow|manana|weekend) )(?:nights?|nite|noche)`,
    () => during("Night", "evening", "late"),
  ],
  [
    "(1[0-2]|0?[1-9])(?: [0-5]\\d)? ?(am|pm)",
    ([hour, half], now) => atHour(Number(hour), half, now),
  ],
];

const COMPILED = RULES.map(
  ([pattern, read]) => [new RegExp(`(?:${pattern})(?= |$)`, "y"), read] as const,
);

/** The day or time that starts at `offset` of the folded words, and how many words it takes. */
export function calendarPhraseAt(text: string, offset: number, now: number) {
  for (const [pattern, read] of COMPILED) {
    pattern.lastIndex = offset;
    const match = pattern.exec(text);
    const meaning = match && read(match.slice(1), now);
    if (meaning) return { meaning, length: match[0].split(" ").length };
  }
}
