import { expect, test } from "vitest";
import { isOutsideCity, NEIGHBORHOODS } from "../src";

test.each([
  "1671 Collins Ave, Miami Beach, FL 33139, USA",
  "19501 Biscayne Blvd, Aventura",
  "73 West Flagler Street",
  "1200 Washington",
  "7236 NW Miami CT",
  "100 Biscayne Blvd Suite 10001",
  "Secret location",
])("%s is not refused", (address) => {
  expect(isOutsideCity({ address })).toBe(false);
});

test.each([
  "1 Las Olas Blvd, Fort Lauderdale, FL",
  "5 Main St, FL 33301",
  "12 Duval St Key West",
  "9 Elm St, Springfield, IL",
  "20 Main St, Miami, Oklahoma",
])("%s is outside", (address) => {
  expect(isOutsideCity({ address })).toBe(true);
});

test("coordinates decide, and the coast's hotels are in", () => {
  expect(NEIGHBORHOODS.filter(isOutsideCity)).toEqual([]);
  expect(isOutsideCity({ lat: 25.8178, lng: -80.1222, address: "Tampa" })).toBe(false);
  expect(isOutsideCity({ lat: 25.9812, lng: -80.1484, address: "Miami" })).toBe(true);
});
