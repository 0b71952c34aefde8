import { expect, test } from "vitest";
import { cardHasExpired, PaymentCard, splitExpiry } from "../src";

const read = (number: string, expiry = "04/29") =>
  PaymentCard.safeParse({ number, cvc: "123", ...splitExpiry(expiry) }).data;

test.each(["4242 4242 4242 4242", "5555-5555-5555-4444", " 378282246310005 "])(
  "%j is a card number",
  (number) => expect(read(number)?.number).toBe(number.replace(/\D/g, "")),
);

test.each(["", "4242", "4242424242424241", "4242 4242 4242 424x"])("%j is not", (number) =>
  expect(read(number)).toBeUndefined(),
);

test.each([
  ["4/29", 4],
  ["04 / 2029", 4],
  ["0429", 4],
  ["429", 4],
  ["1229", 12],
  ["122029", 12],
  ["1/29", 1],
])("the expiry %j is month %i of 2029", (expiry, exp_month) =>
  expect(read("4242424242424242", expiry)).toMatchObject({ exp_month, exp_year: 2029 }),
);

test.each(["", "13/29", "00/29", "4", "4/2", "soon"])("%j is no expiry", (expiry) =>
  expect(read("4242424242424242", expiry)).toBeUndefined(),
);

test("a card works to the end of its month in the city", () => {
  const card = { exp_month: 3, exp_year: 2027 };
  expect(cardHasExpired(card, "2027-03-31T23:59:00-04:00")).toBe(false);
  expect(cardHasExpired(card, "2027-04-01T00:00:00-04:00")).toBe(true);
});
