import { expect, test } from "vitest";
import { hoursText, parseHours } from "../src";

test.each([
  ["Mon-Fri 5pm-2am|Sat 12:00-03:00", "Mon-Fri 5pm-2am | Sat 12pm-3am"],
  ["Daily 11-11", "Mon-Sun 11am-11pm"],
  ["Fri-Sun 5-2", "Fri-Sun 5pm-2am"],
  ["Weekdays 9-5", "Mon-Fri 9am-5pm"],
  ["Tuesday to Thursday: 5–11 p.m.", "Tue-Thu 5pm-11pm"],
  ["Mo,We 11:30-14:30, 18:00-24:00", "Mon 11:30am-2:30pm, 6pm-12am | Wed 11:30am-2:30pm, 6pm-12am"],
  ["Daily noon-midnight; closed Mondays", "Tue-Sun 12pm-12am"],
  ["Sat 10:00-22:00", "Sat 10am-10pm"],
  ["24/7", "Mon-Sun 12am-12am"],
])("%s", (typed, plain) => {
  const hours = parseHours(typed)!;
  expect(hoursText(hours)).toBe(plain);
  expect(hoursText(parseHours(plain)!)).toBe(plain);
});

test.each(["", "ask us", "Mon-Fri", "Fri 5pm-late", "Mon 25:00-26:00"])(
  "%j is unclear",
  (typed) => {
    expect(parseHours(typed)).toBeNull();
  },
);
