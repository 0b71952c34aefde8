import { fold, foldedWords } from "@city-events/core";
import { closeness, skeleton } from "./similarity";
import type { KnownVenue } from "./types";
import { ARTICLES, PLACE_WORDS } from "./words/lists";
import { isAreaName } from "./words/addresses";

export interface VenueMatch {
  venue: KnownVenue;
  /** From 0 to 1. */
  score: number;
  by: "name" | "address";
}

interface Entry {
  venue: KnownVenue;
  keys: string[];
  shortKeys: string[];
  street: string | null;
}

const SAME_NAME = 0.84;
const SHORT_FORM = 0.86;
/** Enough when the address agrees as well. */
const LIKE_NAME = 0.6;
const LONGEST_NAME_WORDS = 7;
const STREET_WORDS: Record<string, string> = {
  northwest: "nw",
  northeast: "ne",
  southwest: "sw",
  southeast: "se",
  north: "n",
  south: "s",
  east: "e",
  west: "w",
  street: "st",
  avenue: "ave",
  av: "ave",
  boulevard: "blvd",
  road: "rd",
  drive: "dr",
  court: "ct",
  place: "pl",
  terrace: "ter",
  lane: "ln",
  highway: "hwy",
  parkway: "pkwy",
  causeway: "cswy",
  first: "1",
  second: "2",
  third: "3",
};

function nameKey(name: string): string {
  const words = foldedWords(name);
  return skeleton(words.slice(words.length > 1 && ARTICLES.has(words[0] ?? "") ? 1 : 0).join(" "));
}

function withoutArea(name: string): string[] {
  const words = foldedWords(name);
  const areaAt = words.findIndex((_, at) => at > 0 && isAreaName(words.slice(at).join(" ")));
  return words.slice(0, areaAt < 0 ? undefined : areaAt);
}

/** The name without its town, and without words such as "Bar" too: people leave both off. */
function shortKeys(name: string): string[] {
  const own = withoutArea(name);
  const core = own.filter((word) => !PLACE_WORDS.has(word) && word !== "and");
  return [own, core].map((words) => nameKey(words.join(" "))).filter((key) => key.length >= 4);
}

/** The house number and street, spelled one way: "1500 sw 8 st". */
function streetKey(address: string | null | undefined): string | null {
  const street = fold(/\d[^,#]*/.exec(address ?? "")?.[0] ?? "")
    .replace(/\b([ns]) ([ew])\b/, "$1$2")
    .replace(/\bcalle (?:ocho|8)\b/, "sw 8 st")
    .replace(/(\d)(?:st|nd|rd|th)\b/g, "$1")
    .replace(/[a-z]+/g, (word) => STREET_WORDS[word] ?? word)
    .replace(/(?<= (?:st|ave|blvd|rd|dr|ct|pl|ter|ln|hwy|pkwy|cswy|way))\b.*/, "");
  return /^\d+ \w/.test(street) ? street : null;
}

function sameStreet(a: string | null, b: string | null): boolean {
  if (!a || !b) return false;
  const numbersOf = (street: string) => street.match(/\d+|\b[ns][ew]\b/g)?.join();
  return numbersOf(a) === numbersOf(b) && closeness(a, b) >= 0.85;
}

const indexes = new WeakMap<KnownVenue[], { entries: Entry[]; byKey: Map<string, KnownVenue> }>();

function indexOf(venues: KnownVenue[]) {
  let index = indexes.get(venues);
  if (!index) {
    const entries = venues.map((venue) => {
      const names = [venue.name, ...venue.aliases];
      return {
        venue,
        keys: names.map(nameKey),
        shortKeys: names.flatMap(shortKeys),
        street: streetKey(venue.address),
      };
    });
    const byKey = new Map(
      entries.flatMap(({ venue, keys }) => keys.map((key) => [key, venue] as const)),
    );
    indexes.set(venues, (index = { entries, byKey }));
  }
  return index;
}

function nameScore(
  { keys, shortKeys: knownShort }: Entry,
  key: string,
  short: string[],
  needed: number,
): number {
  let spelled = 0;
  for (const known of keys) {
    const couldReach =
      Math.min(known.length, key.length) >= needed * Math.max(known.length, key.length);
    if (couldReach) spelled = Math.max(spelled, closeness(known, key));
  }
  // "Marea" may be Café Marea, but "Marea Hotel" is another place.
  const isShortForm = knownShort.includes(key) || short.some((own) => keys.includes(own));
  return isShortForm ? Math.max(spelled, SHORT_FORM) : spelled;
}

/**
 * The one venue that a printed name and address mean, or null when none fits or several fit alike.
 * An address alone decides only when no name is given and a single venue stands there.
 * Pass the same array each time: its index is built once.
 */
export function matchVenue(
  place: { name?: string | null; address?: string | null },
  venues: KnownVenue[],
): VenueMatch | null {
  const [key, short, street] = [
    nameKey(place.name ?? ""),
    shortKeys(place.name ?? ""),
    streetKey(place.address),
  ];
  const matches = indexOf(venues).entries.flatMap((entry): (VenueMatch & { rank: number })[] => {
    const isHere = sameStreet(entry.street, street);
    if (!key) return isHere ? [{ venue: entry.venue, score: 0.8, by: "address", rank: 0 }] : [];

    const isElsewhere = !isHere && !!street && !!entry.street;
    const needed = isHere ? LIKE_NAME : isElsewhere ? 0.95 : SAME_NAME;
    const score = nameScore(entry, key, short, needed);
    return score >= needed
      ? [{ venue: entry.venue, score, by: "name", rank: score + (isHere ? 0.1 : 0) }]
      : [];
  });
  const [best, next] = matches.sort((a, b) => b.rank - a.rank);
  return best && best.rank !== next?.rank
    ? { venue: best.venue, score: best.score, by: best.by }
    : null;
}

/** The longest run of a phrase's words that is a known venue's name. */
export function knownVenueIn(
  phrase: string,
  venues: KnownVenue[],
): { venue: KnownVenue; written: string } | null {
  const { byKey } = indexOf(venues);
  const words = byKey.size ? phrase.split(" ") : [];
  for (let length = Math.min(LONGEST_NAME_WORDS, words.length); length > 0; length--) {
    for (let from = 0; from + length <= words.length; from++) {
      const written = words.slice(from, from + length).join(" ");
      const venue = byKey.get(nameKey(written));
      if (venue) return { venue, written };
    }
  }
  return null;
}
