import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  cityClock,
  cityDay,
  cityInstant,
  dayFilterSpan,
  daySpan,
  formatStart,
  formatStartAndEnd,
  hasEnded,
  HOUR,
  InstantInput,
  timeBucketOf,
  tonightSpan,
  weekendSpan,
} from "../src";

const iso = ({ from, to }) => [from, to].map((ms) => new Date(ms).toISOString());

test("at 01:00 on Sunday it is still Saturday night", () => {
  const now = "2027-03-07T01:00:00-05:00";
  expect(cityDay(now)).toBe("2027-03-06");
  expect(dayFilterSpan("today", now)).toEqual(daySpan("2027-03-06"));
  expect(iso(tonightSpan(now))).toEqual(["2027-03-06T22:00:00.000Z", "2027-03-07T09:00:00.000Z"]);
  expect(formatStart(now, now)).toBe("Sat night, 1:00 AM");
  expect(formatStart("2027-03-07T07:00:00-05:00", now)).toBe("Sun, Mar 7, 7:00 AM");
});

test.each([
  ["03:59", "late"],
  ["04:00", null],
  ["05:59", null],
  ["06:00", "morning"],
  ["12:00", "afternoon"],
  ["16:59", "afternoon"],
  ["17:00", "evening"],
  ["22:00", "late"],
  ["00:00", "late"],
])("%s is in the bucket %s", (time, bucket) => {
  expect(timeBucketOf(cityInstant("2027-03-06", time))).toBe(bucket);
});

test.each([
  ["2027-03-01T12:00:00-05:00", "2027-03-05"],
  ["2027-03-05T12:00:00-05:00", "2027-03-05"],
  ["2027-03-08T03:59:00-05:00", "2027-03-05"],
  ["2027-03-08T04:00:00-05:00", "2027-03-12"],
])("at %s the weekend starts on %s", (now, friday) => {
  const { from, to } = weekendSpan(now);
  expect([cityClock(from), cityClock(to).time]).toEqual([{ date: friday, time: "17:00" }, "04:00"]);
});

describe("when the clocks change", () => {
  test("the day is 23 hours in March and 25 in November", () => {
    expect(iso(daySpan("2027-03-13"))).toEqual([
      "2027-03-13T09:00:00.000Z",
      "2027-03-14T08:00:00.000Z",
    ]);
    expect(iso(daySpan("2027-11-06"))).toEqual([
      "2027-11-06T08:00:00.000Z",
      "2027-11-07T09:00:00.000Z",
    ]);
  });

  test("a skipped time moves forward, and a repeated one is its first", () => {
    expect(cityInstant("2027-03-14", "02:30").toISOString()).toBe("2027-03-14T07:30:00.000Z");
    expect(cityInstant("2027-11-07", "01:30").toISOString()).toBe("2027-11-07T05:30:00.000Z");
    expect(cityDay("2027-11-07T01:30:00-05:00")).toBe("2027-11-06");
  });
});

test("every instant lies in its own day, and its clock agrees with Intl", () => {
  const intl = new Intl.DateTimeFormat("sv", {
    timeZone: "America/New_York",
    dateStyle: "short",
    timeStyle: "short",
  });
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(instants, (ms) => {
      const [{ from, to }, { date, time }] = [daySpan(cityDay(ms)), cityClock(ms)];
      expect(from <= ms && ms < to).toBe(true);
      expect(`${date} ${time}`).toBe(intl.format(ms));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("an event with no end lasts 4 hours", () => {
  const event = { starts_at: 0, ends_at: null };
  expect([hasEnded(event, 4 * HOUR - 1), hasEnded(event, 4 * HOUR)]).toEqual([false, true]);
});

test("starts and ends read as people say them", () => {
  const say = (starts_at, ends_at = null) =>
    formatStartAndEnd({ starts_at, ends_at }, "2027-03-05T12:00:00-05:00");
  expect(say("2027-03-05T22:00:00-05:00", "2027-03-06T02:00:00-05:00")).toBe(
    "Today, 10:00 PM to 2:00 AM",
  );
  expect(say("2027-03-06T12:00:00-05:00", "2027-03-08T18:00:00-05:00")).toBe(
    "Tomorrow, 12:00 PM to Mon, Mar 8, 6:00 PM",
  );
  expect(say("2027-03-21T00:30:00-04:00")).toBe("Sat night, Mar 20, 12:30 AM");
  expect(say("2027-03-09T04:00:00-05:00", "2027-03-10T04:00:00-05:00")).toBe("Tue, Mar 9");
  expect(say("2027-03-13T04:00:00-05:00", "2027-03-15T04:00:00-04:00")).toBe(
    "Sat, Mar 13 to Sun, Mar 14",
  );
  expect(say("2028-01-01T19:00:00-05:00")).toBe("Sat, Jan 1, 2028, 7:00 PM");
});

test("a time with no offset is city time", () => {
  expect(InstantInput.parse("2027-07-04T21:00").toISOString()).toBe("2027-07-05T01:00:00.000Z");
  expect(InstantInput.parse("2027-07-04T21:00:00+02:00").toISOString()).toBe(
    "2027-07-04T19:00:00.000Z",
  );
  for (const bad of ["2027-02-30T20:00:00Z", "0001-01-01T00:00:00Z", "soon"])
    expect(InstantInput.safeParse(bad).success).toBe(false);
});
