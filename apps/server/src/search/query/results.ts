import { SEARCH_LIMITS } from "@city-events/core";
import type { Catalog } from "../index/catalog";
import { TIMELESS } from "../index/columns";
import type { IndexedItem } from "../index/items";
import { Facets } from "./facets";
import { listsEachDate } from "./filters";
import type { Matches } from "./matches";
import { excusedByName } from "./name-wins";
import { filtersOf, type Plan } from "./plan";
import { Leaders, OUTSIDE_A_PHRASE, scoreOf, type Rank } from "./ranking";
import { Miss, Sieve } from "./sieve";

export interface Results {
  /** One more than a page, when another page follows. */
  leaders: (Rank & { item: IndexedItem; moreDates: number })[];
  total: number;
  facets: Facets;
  /** The inferred filters that no result passes: all came through by name. */
  unmet: number;
}

/** Bits 0 to 4 of a series' `counted` are the time buckets. */
const COUNTED_IN_HOOD = 1 << 5;

/** By series number. Like Matches, it is kept from one search to the next. */
let bySeries = seriesNotes(0);

function seriesNotes(size: number) {
  return {
    counted: new Uint8Array(size),
    dates: new Int32Array(size),
    nextSlot: new Int32Array(size),
    listed: new Int32Array(size),
  };
}

/** The one pass over the matches that filters them, counts the facets and ranks a page. */
export function resultsOf(
  catalog: Catalog,
  plan: Plan,
  matches: Matches,
  now: number,
  after?: Rank,
): Results {
  const { columns, items } = catalog;
  const { series, start, bucket, hood } = columns;
  const filters = filtersOf(plan);
  const eachDate = listsEachDate(filters);
  const sieve = new Sieve(columns, filters, now);
  const excused = excusedByName(plan, matches, columns, sieve);
  const facets = new Facets(columns, now, filters.time !== undefined);
  const leaders = new Leaders(catalog, SEARCH_LIMITS.pageSize + 1, after);

  if (bySeries.dates.length < columns.capacity) bySeries = seriesNotes(columns.capacity);
  const { counted, dates, nextSlot, listed } = bySeries;
  counted.fill(0, 0, items.length);
  dates.fill(0, 0, items.length);
  let total = 0;

  for (let index = 0; index < matches.count; index++) {
    const slot = matches.slots[index]!;
    const number = series[slot]!;
    const failed = sieve.misses(slot);
    const misses = failed !== 0 && excused.size > 0 && excused.has(slot) ? 0 : failed;

    // Each facet counts what passes the other two filters.
    if (start[slot] !== TIMELESS) {
      if ((misses & ~Miss.day) === 0) facets.countDays(slot);
      if ((misses & ~Miss.time) === 0 && sieve.startsOnDay(slot)) {
        const bit = 1 << bucket[slot]!;
        if (eachDate || !(counted[number]! & bit)) facets.buckets[bucket[slot]!]!++;
        counted[number]! |= bit;
      }
    }
    if ((misses & ~Miss.hoods) === 0) {
      if (eachDate || !(counted[number]! & COUNTED_IN_HOOD)) facets.hoods[hood[slot]!]!++;
      counted[number]! |= COUNTED_IN_HOOD;
    }

    if (misses !== 0) continue;
    if (eachDate) listed[total++] = slot;
    else if (dates[number]!++ === 0) nextSlot[(listed[total++] = number)] = slot;
    else if (start[slot]! < start[nextSlot[number]!]!) nextSlot[number] = slot;
  }

  for (let index = 0; index < total; index++) {
    const slot = eachDate ? listed[index]! : nextSlot[listed[index]!]!;
    const handicap = excused.size > 0 && excused.has(slot) ? OUTSIDE_A_PHRASE : 0;
    leaders.offer(slot, scoreOf(slot, matches, columns, plan.required) - handicap);
  }

  return {
    leaders: leaders.best.map(({ slot, score, start, tie }) => {
      const moreDates = eachDate ? 0 : dates[series[slot]!]! - 1;
      return { score, start, tie, item: items[slot]!, moreDates };
    }),
    total,
    facets,
    unmet: total > 0 && excused.size === total ? [...excused.values()].reduce((a, b) => a & b) : 0,
  };
}
