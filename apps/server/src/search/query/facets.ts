import {
  addDays,
  cityDay,
  NEIGHBORHOODS,
  TIME_BUCKETS,
  weekendSpan,
  type SearchAnswer,
  type Span,
} from "@city-events/core";
import { dayNumber, NO_BUCKET, NO_HOOD, type Columns } from "../index/columns";
import { isLong, runsIn, startsIn } from "./sieve";

const DAYS_COUNTED = 7;

/** Counts for the choices of each filter. */
export class Facets {
  readonly buckets = new Int32Array(NO_BUCKET + 1);
  readonly hoods = new Int32Array(NO_HOOD + 1);
  private readonly days = new Int32Array(DAYS_COUNTED);
  private onWeekend = 0;
  private readonly today: number;
  private readonly weekend: Span;

  constructor(
    private readonly columns: Columns,
    private readonly now: number,
    private readonly timeIsSet: boolean,
  ) {
    this.today = dayNumber(now);
    this.weekend = weekendSpan(now);
  }

  countDays(slot: number): void {
    const { columns, today, weekend } = this;
    const first = columns.firstDay[slot]! - today;
    if (first >= DAYS_COUNTED) return;
    const runsOn = !this.timeIsSet && isLong(columns, slot);
    const last = runsOn ? Math.min(columns.lastDay[slot]! - today, DAYS_COUNTED - 1) : first;
    for (let day = Math.max(first, 0); day <= last; day++) this.days[day]!++;
    if ((runsOn ? runsIn : startsIn)(columns, slot, weekend)) this.onWeekend++;
  }

  toAnswer(): SearchAnswer["facets"] {
    const [today = 0, tomorrow = 0] = this.days;
    const day: Record<string, number> = { today, tomorrow, weekend: this.onWeekend };
    const date = cityDay(this.now);
    this.days.forEach((count, ahead) => (day[addDays(date, ahead)] = count));
    const time: Record<string, number> = {};
    TIME_BUCKETS.forEach((bucket, at) => (time[bucket] = this.buckets[at]!));
    const hoods: Record<string, number> = {};
    NEIGHBORHOODS.forEach(({ id }, at) => (hoods[id] = this.hoods[at]!));
    return { day, time, hoods };
  }
}
