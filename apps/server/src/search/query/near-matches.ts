import type { Catalog } from "../index/catalog";
import { Matches, type Onlooker } from "./matches";
import type { Reading } from "./readings";
import { countBits, type WordSet } from "./words";

const MOST_TRIES = 4;

/**
 * The sets of required words that some item does hold, best first: as many words as can be, and
 * of those the ones that say most, which are rare and stand in names.
 */
export function partsThatMatch(
  catalog: Catalog,
  readings: Reading[][],
  required: WordSet,
  who: Onlooker,
): WordSet[] {
  const { slots, count, found, points } = Matches.ofAny(catalog, readings, required, who);
  const parts = new Map<WordSet, { items: number; points: number }>();
  for (const slot of slots.subarray(0, count)) {
    const part = parts.get(found[slot]!);
    if (!part) parts.set(found[slot]!, { items: 1, points: points[slot]! });
    else [part.items, part.points] = [part.items + 1, Math.max(part.points, points[slot]!)];
  }
  return [...parts]
    .map(([words, part]) => ({ words, worth: part.points * Math.log(2 + count / part.items) }))
    .sort((a, b) => countBits(b.words) - countBits(a.words) || b.worth - a.worth)
    .slice(0, MOST_TRIES)
    .map(({ words }) => words);
}
