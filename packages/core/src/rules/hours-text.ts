import { Hours, HOURS_DAYS, type HoursDay } from "./hours";

type Span = [opens: string, closes: string];

const LONGEST_TEXT = 1000;
const WEEK: HoursDay[] = [...HOURS_DAYS.slice(1), "sun"];
const DAY = String.raw`\b(?:mo|tu|we|th|fr|sa|su)(?:n|e|es|d|u|ur|urs|i|t|dnes|r|rs|tur)?(?:days?)?\b`;
const TIME = String.raw`\d{1,2}(?::?[0-5]\d)? ?(?:[ap]m?\b)?`;
const TOKEN = new RegExp(`(${DAY})(?:-(${DAY}))?|(${TIME})-(${TIME})|(closed|off)`, "g");

const PHRASES: [RegExp, string][] = [
  [/\s+/g, " "],
  [/(\d)\.(\d\d)/g, "$1:$2"],
  [/\./g, ""],
  [/24\/7/g, "daily 24 hours"],
  [/24 ?(?:hours|hrs|h)\b/g, "00:00-00:00"],
  [/daily|every ?day/g, "mon-sun"],
  [/weekdays/g, "mon-fri"],
  [/weekends?/g, "sat-sun"],
  [/noon/g, "12pm"],
  [/midnight/g, "12am"],
  [/\b(?:open|from|and)\b/g, ""],
  [/ ?(?:[-–—]|\b(?:to|until|till?|through|thru)\b) ?/g, "-"],
];

function daysFrom(first: string, last = first): HoursDay[] {
  const place = (name: string) => WEEK.findIndex((day) => day.startsWith(name.slice(0, 2)));
  const length = ((place(last) - place(first) + 7) % 7) + 1;
  return [...WEEK, ...WEEK].slice(place(first), place(first) + length);
}

function readTime(text: string) {
  const [, digits = "", minute = "00", half] = /^(\d{1,2}?):?(\d\d)? ?([ap])?m?$/.exec(text) ?? [];
  const written = Number(digits);
  const hour = half && written <= 12 ? (written % 12) + (half === "p" ? 12 : 0) : written;
  return { hour, minute, half, is24Hour: !half && (written > 12 || digits.startsWith("0")) };
}

/** With no am or pm, "11-11" closes at night and "5-2" opens in the afternoon. */
function readSpan(from: string, to: string): Span {
  const [opens, closes] = [readTime(from.trim()), readTime(to.trim())];
  if (!opens.is24Hour && !closes.is24Hour) {
    const afternoonFits = closes.half !== "p" || opens.hour + 12 < closes.hour;
    const opensLate = closes.half ? opens.hour < 11 : opens.hour < 7;
    const isMorningOnly = closes.half === "a" && opens.hour < closes.hour;
    if (!opens.half && opensLate && afternoonFits && !isMorningOnly) opens.hour += 12;
    if (!closes.half) {
      const hoursOpen = (closes.hour - opens.hour + 24) % 12;
      closes.hour = (opens.hour + hoursOpen + (hoursOpen < 3 && opens.hour < 13 ? 12 : 0)) % 24;
    }
  }
  const print = ({ hour, minute }: typeof opens) =>
    `${String(hour === 24 ? 0 : hour).padStart(2, "0")}:${minute}`;
  return [print(opens), print(closes)];
}

/** Reads "Mon-Fri 5pm-2am|Sat 12:00-03:00" or "Daily 11-11". Null when any of it is unclear. */
export function parseHours(typed: string): Hours | null {
  if (typed.length > LONGEST_TEXT) return null;
  const text = PHRASES.reduce(
    (rest, [phrase, plain]) => rest.replace(phrase, plain),
    typed.toLowerCase().replace(/closed (?:on )?([a-z]+days?|[a-z]{3})\.?$/, "$1 closed"),
  );
  if (/[\p{L}\d]/u.test(text.replace(TOKEN, ""))) return null;

  const hours: Hours = {};
  let days = WEEK;
  let named: HoursDay[] = [];
  for (const [, first, last, opens, closes] of text.matchAll(TOKEN)) {
    if (first) {
      named.push(...daysFrom(first, last));
      continue;
    }
    // Naming a day again replaces what "Daily" said, while a second span adds to the first.
    const replaces = named.length > 0;
    if (replaces) [days, named] = [named, []];
    for (const day of new Set(days)) {
      const span = opens && closes ? readSpan(opens, closes) : null;
      const earlier = (hours[day] ?? []).filter(
        ([from, to]) => span && (!replaces || (from < to && to <= span[0])),
      );
      hours[day] = span ? [...earlier, span] : [];
    }
  }
  const isComplete = named.length === 0 && Object.keys(hours).length > 0;
  return isComplete ? (Hours.safeParse(hours).data ?? null) : null;
}

/** The text that `parseHours` reads back, with alike days joined. */
export function hoursText(hours: Hours): string {
  const twelveHour = (time: string) => {
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}${time.slice(2).replace(":00", "")}${hour < 12 ? "am" : "pm"}`;
  };
  const runs: { days: string[]; spans: string }[] = [];
  for (const day of WEEK) {
    const spans = (hours[day] ?? []).map((span) => span.map(twelveHour).join("-")).join(", ");
    const name = day.charAt(0).toUpperCase() + day.slice(1);
    const run = runs.at(-1);
    if (run?.spans === spans) run.days[1] = name;
    else runs.push({ days: [name], spans });
  }
  return runs
    .filter(({ spans }) => spans)
    .map(({ days, spans }) => `${days.join("-")} ${spans}`)
    .join(" | ");
}
