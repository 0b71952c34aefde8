import { expect, test } from "vitest";
import { putsDayFirst, readMoment } from "../../src/imports/dates";

const habits = { now: new Date("2027-03-01T12:00:00Z"), dayFirstElsewhere: false };
const FRIDAY_AT_8 = { date: "2027-03-05", time: "20:00:00" };

test.each([
  "2027-03-05T20:00",
  "2027/3/5 20:00:00",
  "20270305T200000",
  "3/5/27 8:00 p.m. ET",
  "03-05-2027 8PM",
  "Friday, March 5th, 2027 at 8 pm",
  "Fri Mar 5 @ 8pm",
  "5 March 2027 20:00",
  "05-Mar-2027 8:00:00 PM",
  "8pm March 5, 2027",
  "46451.833333",
])("%s is 8 pm in the city", (text) => {
  expect(readMoment(text, habits)).toEqual(FRIDAY_AT_8);
});

test.each([
  ["2027-03-05T20:00:00.000Z", "+00:00"],
  ["2027-03-05T20:00-08:00", "-08:00"],
  ["Fri, 05 Mar 2027 20:00:00 -0500", "-05:00"],
  ["1804276800", "+00:00"],
])("%s keeps its offset", (text, offset) => {
  expect(readMoment(text, habits)).toEqual({ ...FRIDAY_AT_8, offset });
});

test.each([
  ["8-11pm", "23:00:00"],
  ["8 - 2am", "02:00:00"],
  ["20:00-02:00", "02:00:00"],
])("%s is a range", (text, until) => {
  expect(readMoment(text, habits)).toEqual({ time: "20:00:00", until });
});

test.each(["2027-02-30 20:00", "3/5/2027 25:00", "soon", "3/5/2027 8pm PST", "Tue Mar 5"])(
  "%s is refused",
  (text) => {
    expect(readMoment(text, habits)).toBe("unreadable");
  },
);

test("a file that puts the day first is never read as a US one", () => {
  expect(putsDayFirst(["25/03/2027", "05/03/2027"])).toBe(true);
  expect(putsDayFirst(["31/02/2027", "03/05/2027"])).toBe(false);
  expect(readMoment("05/03/2027", { ...habits, dayFirstElsewhere: true })).toBe("ambiguous");
});
