import { z } from "zod";
import { NEIGHBORHOODS } from "../city/city";
import { TIME_BUCKETS } from "../city/clock";
import { foldedWords } from "../rules/text";
import { EventCard, VenueCard } from "./cards";
import { line } from "./common";
import { endpoint } from "./endpoint";

export const SEARCH_LIMITS = { characters: 200, words: 30, pageSize: 20 };
export const NAMED_DAYS = ["today", "tomorrow", "weekend"] as const;
export const SEARCH_FILTERS = ["day", "time", "hoods"] as const;
export type SearchFilter = (typeof SEARCH_FILTERS)[number];

const neighborhoodIds = new Set(NEIGHBORHOODS.map(({ id }) => id));
const CalendarDay = z.iso.date().startsWith("20");
const withCommas = (most: number) =>
  z
    .string()
    .max(most, `Use at most ${most} characters.`)
    .transform((text) => text.toLowerCase().match(/[^,\s][^,]*/g) ?? []);

export const SearchQuery = z.object({
  q: line("a search", SEARCH_LIMITS.characters, { required: false })
    .refine(
      (text) => foldedWords(text).length <= SEARCH_LIMITS.words,
      `Use at most ${SEARCH_LIMITS.words} words.`,
    )
    .optional(),
  day: z
    .string()
    .refine(
      (day) => NAMED_DAYS.some((name) => name === day) || CalendarDay.safeParse(day).success,
      "Use today, tomorrow, weekend or a date such as 2027-03-05.",
    )
    .describe("`today`, `tomorrow`, `weekend` or `YYYY-MM-DD`.")
    .optional(),
  time: z.enum(TIME_BUCKETS, "Use morning, afternoon, evening or late.").optional(),
  hoods: withCommas(2000)
    .refine(
      (ids) => ids.every((id) => neighborhoodIds.has(id)),
      "Use ids from /neighborhoods, with commas between them.",
    )
    .describe("Neighborhood ids, with commas between them.")
    .optional(),
  plain: withCommas(400)
    .describe("The `words` of inferred filters to search as words instead, with commas between.")
    .optional(),
  cursor: z.string().max(2000).optional(),
});
export type SearchQuery = z.output<typeof SearchQuery>;

export const SearchItem = z.discriminatedUnion("type", [
  EventCard.extend({
    /** Later dates of the same night at the same venue, when no day is set. */
    more_dates: z.int(),
  }),
  VenueCard,
]);
export type SearchItem = z.infer<typeof SearchItem>;

const Counts = z.record(z.string(), z.int());

export const SearchAnswer = z
  .object({
    items: z.array(SearchItem),
    total: z.int(),
    /** How many results each choice would give, with the other filters as they are. */
    facets: z.object({ day: Counts, time: Counts, hoods: Counts }),
    next_cursor: z.string().nullable(),
    /** Phrases of `q` that were read as filters. */
    inferred: z.array(
      z.object({ filter: z.enum(SEARCH_FILTERS), label: z.string(), words: z.string() }),
    ),
    /** When it is not empty, all words together found nothing and `items` are near matches. */
    left_out: z.array(z.string()),
    /** With no results: each set filter whose removal gives some. */
    without: z.array(z.object({ filter: z.enum(SEARCH_FILTERS), total: z.int() })),
    /** The words of these items that matched, folded. */
    marks: z.array(z.string()),
  })
  .meta({ id: "SearchAnswer" });
export type SearchAnswer = z.infer<typeof SearchAnswer>;

export const searchEndpoints = {
  find: endpoint({
    method: "get",
    path: "/search",
    summary: "Search every event and venue",
    access: "user",
    query: SearchQuery,
    response: SearchAnswer,
  }),
};
