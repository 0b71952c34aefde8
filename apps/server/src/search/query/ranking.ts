import type { Catalog } from "../index/catalog";
import { TIMELESS, type Columns } from "../index/columns";
import { nameOf } from "../index/items";
import type { Matches } from "./matches";
import { countBits, type WordSet } from "./words";

const EXACT_NAME = 1000;
const WORDS_SIDE_BY_SIDE = 20;
const WHOLE_NAME_GAIN = 1.3;
const VENUE_NAME_GAIN = 0.2;
/** More than a filter's word earns, and less than it earns beside another word of the name. */
export const OUTSIDE_A_PHRASE = 40;

export const hasWholeName = (slot: number, matches: Matches, { nameBits }: Columns) =>
  matches.found[slot] !== 0 &&
  nameBits[slot] !== 0 &&
  (matches.nameHits[slot]! & nameBits[slot]!) === nameBits[slot];

/** Events that match equally well get equal scores, whatever their length, so the sooner wins. */
export function scoreOf(slot: number, matches: Matches, columns: Columns, required: WordSet) {
  if (matches.found[slot] === 0) return 0;
  const hits = matches.nameHits[slot]!;
  let score = matches.points[slot]! + WORDS_SIDE_BY_SIDE * countBits(hits & (hits >> 1));
  if (columns.start[slot] === TIMELESS && matches.named[slot] !== 0) {
    const nameBits = columns.nameBits[slot]!;
    const share = hits === 0 ? 1 : countBits(hits & nameBits) / countBits(nameBits);
    score = score * (1 + VENUE_NAME_GAIN * share) + (hits & 1);
  }
  if (!hasWholeName(slot, matches, columns)) return Math.round(score);
  const exact = matches.exact[slot]!;
  score = score * WHOLE_NAME_GAIN + countBits(matches.inPlace[slot]!);
  const isExact = (exact & required) === required && countBits(hits) > 0;
  return Math.round(isExact ? score + EXACT_NAME * countBits(exact) : score);
}

/** Where a result stands in the order. A page's cursor holds its last one. */
export interface Rank {
  score: number;
  start: number;
  /** The first letters of its name, and then its id. */
  tie: string;
}

function tieOf({ items }: Catalog, slot: number): string {
  const item = items[slot]!;
  return nameOf(item).slice(0, 16).toLowerCase() + item.id;
}

/** Keeps the best few of the results that it is offered, in order, from after a cursor. */
export class Leaders {
  readonly best: (Rank & { slot: number })[] = [];

  constructor(
    private readonly catalog: Catalog,
    private readonly size: number,
    private readonly after?: Rank,
  ) {}

  offer(slot: number, score: number): void {
    const { best, after } = this;
    const start = this.catalog.columns.start[slot]!;
    const worst = best[this.size - 1];
    if (worst && (worst.score - score || start - worst.start) > 0) return;
    if (after && (after.score - score || start - after.start) < 0) return;
    const rank = { slot, score, start, tie: tieOf(this.catalog, slot) };
    if (after && !comesBefore(after, rank)) return;
    let at = best.length;
    while (at > 0 && comesBefore(rank, best[at - 1]!)) at--;
    best.splice(at, 0, rank);
    if (best.length > this.size) best.pop();
  }
}

function comesBefore(a: Rank, b: Rank): boolean {
  if (a.score !== b.score) return a.score > b.score;
  return a.start === b.start ? a.tie < b.tie : a.start < b.start;
}
