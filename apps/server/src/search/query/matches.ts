import type { Catalog } from "../index/catalog";
import { Audience } from "../index/columns";
import { Field, fieldIn, NO_POSITION, positionIn, slotIn } from "../index/postings";
import type { Plan } from "./plan";
import { Quality, type Reading } from "./readings";
import type { WordSet } from "./words";

/** By Field: name, alias, venue, topic, neighborhood, address. */
const POINTS = [100, 95, 80, 70, 60, 35];
/** A street that stands for its neighborhood counts most where it is the address. */
const OPTIONAL_POINTS = [25, 24, 20, 17, 5, 24];
/** Filler only helps to complete a name. */
const FILLER_POINTS = [0, 0, 0, 0, 0, 0];

export interface Onlooker {
  id: string;
  now: number;
}

/**
 * What the query's words matched in each slot. A search runs to its end without waiting, so
 * one of these serves them all, and a search allocates nothing the size of the catalog.
 */
export class Matches {
  /** The first `count` are the slots that hold every required word, and that the user may see. */
  readonly slots: Int32Array;
  count = 0;
  readonly points: Float32Array;
  /** The query's words that were found anywhere. */
  readonly found: Int32Array;
  /** Those found in the item's name or aliases, or in its venue's. */
  readonly named: Int32Array;
  /** Those found in its own name just as they were typed. */
  readonly exact: Int32Array;
  /** The positions in its own name that were matched. */
  readonly nameHits: Int32Array;
  /** The query's words that stand at the same position in its own name. */
  readonly inPlace: Int32Array;
  private readonly bestForWord: Float32Array;

  private constructor(private readonly capacity: number) {
    this.slots = new Int32Array(capacity);
    this.points = new Float32Array(capacity);
    this.found = new Int32Array(capacity);
    this.named = new Int32Array(capacity);
    this.exact = new Int32Array(capacity);
    this.nameHits = new Int32Array(capacity);
    this.inPlace = new Int32Array(capacity);
    this.bestForWord = new Float32Array(capacity);
  }

  private static shared = new Matches(0);

  private static blank({ columns, items }: Catalog): Matches {
    if (Matches.shared.capacity < columns.capacity) Matches.shared = new Matches(columns.capacity);
    Matches.shared.found.fill(0, 0, items.length);
    Matches.shared.count = 0;
    return Matches.shared;
  }

  /** Items with every required word. The other words only add points. */
  static ofAll(catalog: Catalog, readings: Reading[][], { required, filler }: Plan, who: Onlooker) {
    const matches = Matches.blank(catalog);
    const sizeOf = (at: number) => readings[at]!.reduce((sum, r) => sum + r.postings.length, 0);
    const isRequired = (at: number) => (required & (1 << at)) !== 0;
    const rarestFirst = [...readings.keys()]
      .filter(isRequired)
      .sort((a, b) => sizeOf(a) - sizeOf(b));
    let soFar = 0;
    for (const at of rarestFirst) {
      matches.tally(readings[at]!, at, soFar, POINTS);
      soFar |= 1 << at;
    }
    for (const at of readings.keys())
      if (!isRequired(at))
        matches.tally(
          readings[at]!,
          at,
          required,
          filler & (1 << at) ? FILLER_POINTS : OPTIONAL_POINTS,
        );
    if (required === 0) matches.takeEverySlot(catalog.items.length);
    return matches.keep(catalog, required, who);
  }

  /** Items with any of the words. */
  static ofAny(catalog: Catalog, readings: Reading[][], words: WordSet, who: Onlooker) {
    const matches = Matches.blank(catalog);
    for (const at of readings.keys())
      if (words & (1 << at)) matches.tally(readings[at]!, at, 0, POINTS);
    return matches.keep(catalog, 0, who);
  }

  /** Credits one word to the slots that already hold the words in `needed`. */
  private tally(readings: Reading[], at: number, needed: WordSet, worth: number[]): void {
    const { points, found, named, exact, nameHits, inPlace, bestForWord } = this;
    const word = 1 << at;
    for (const { postings, quality } of readings) {
      for (let index = 0; index < postings.length; index++) {
        const posting = postings[index]!;
        const slot = slotIn(posting);
        const before = found[slot]!;
        if ((before & needed) !== needed) continue;
        if (before === 0) {
          this.slots[this.count++] = slot;
          points[slot] = named[slot] = exact[slot] = nameHits[slot] = inPlace[slot] = 0;
        }
        const field = fieldIn(posting);
        const earned = worth[field]! * quality;
        const best = before & word ? bestForWord[slot]! : 0;
        if (earned > best) points[slot]! += (bestForWord[slot] = earned) - best;
        found[slot] = before | word;
        if (field <= Field.venue) named[slot]! |= word;
        if (field !== Field.name || positionIn(posting) === NO_POSITION) continue;
        nameHits[slot]! |= 1 << positionIn(posting);
        if (quality === Quality.exact) exact[slot]! |= word;
        if (positionIn(posting) === at) inPlace[slot]! |= word;
      }
    }
  }

  private takeEverySlot(count: number): void {
    for (let slot = 0; slot < count; slot++) this.slots[slot] = slot;
    this.count = count;
  }

  private keep({ columns, items }: Catalog, required: WordSet, who: Onlooker): this {
    const { slots, found } = this;
    const { audience, end } = columns;
    let kept = 0;
    for (let index = 0; index < this.count; index++) {
      const slot = slots[index]!;
      if ((found[slot]! & required) !== required || end[slot]! <= who.now) continue;
      const isVisible =
        audience[slot] === Audience.everyone ||
        (audience[slot] === Audience.creator && items[slot]?.created_by === who.id);
      if (isVisible) slots[kept++] = slot;
    }
    this.count = kept;
    return this;
  }
}
