import type { Span } from "@city-events/core";
import { dayNumber, NO_HOOD, TIMELESS, type Columns } from "../index/columns";
import { EVERY_WEEKDAY, type Days, type Filters } from "./filters";

/** One bit for each kind of filter. */
export const Miss = { day: 1, time: 2, hoods: 4 } as const;

/** 1 January 1970 was a Thursday. */
const weekdayBit = (day: number) => 1 << ((day + 4) % 7);

export const isLong = ({ firstDay, lastDay }: Columns, slot: number) =>
  lastDay[slot]! > firstDay[slot]!;

export const startsIn = ({ start }: Columns, slot: number, { from, to }: Span) =>
  start[slot]! >= from && start[slot]! < to;

export const runsIn = ({ start, end }: Columns, slot: number, { from, to }: Span) =>
  start[slot]! < to && end[slot]! > from;

/** Tests slots against filters. */
export class Sieve {
  private readonly day?: Days;
  private readonly time?: number;
  private readonly hoods?: Uint8Array;

  constructor(
    private readonly columns: Columns,
    { day, time, hoods }: Filters,
    private readonly now: number,
  ) {
    this.day = day;
    this.time = time;
    this.hoods = hoods && new Uint8Array(NO_HOOD + 1);
    if (this.hoods) for (const hood of hoods ?? []) this.hoods[hood] = 1;
  }

  /** The filters that the slot fails. A venue has no day or time, so it fails those. */
  misses(slot: number): number {
    const { columns, day, time, hoods } = this;
    let misses = hoods && !hoods[columns.hood[slot]!] ? Miss.hoods : 0;
    if (columns.start[slot] === TIMELESS)
      return misses | (day ? Miss.day : 0) | (time ? Miss.time : 0);
    if (time && !(time & (1 << columns.bucket[slot]!))) misses |= Miss.time;
    // A time filter goes by the start, so with one a fair is found on its first day only.
    if (day && !this.startsOnDay(slot) && (time || !this.runsOnDay(slot, day))) misses |= Miss.day;
    return misses;
  }

  startsOnDay(slot: number): boolean {
    const { columns, day } = this;
    if (!day) return true;
    return (
      startsIn(columns, slot, day) && (day.weekdays & weekdayBit(columns.firstDay[slot]!)) !== 0
    );
  }

  private runsOnDay(slot: number, day: Days): boolean {
    const { columns } = this;
    if (!isLong(columns, slot) || !runsIn(columns, slot, day)) return false;
    if (day.weekdays === EVERY_WEEKDAY) return true;
    const first = dayNumber(Math.max(columns.start[slot]!, day.from || this.now));
    for (let on = first; on <= columns.lastDay[slot]!; on++)
      if (day.weekdays & weekdayBit(on)) return true;
    return false;
  }
}
