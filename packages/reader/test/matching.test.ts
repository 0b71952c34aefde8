import { describe, expect, test } from "vitest";
import { matchVenue, SIMILAR_TITLE, titleSimilarity } from "../src";
import { eventsIn } from "./support/reading";

const venue = (id: string, name: string, address: string | null, ...aliases: string[]) => ({
  id,
  name,
  address,
  aliases,
});
const venues = [
  venue("marea", "Café Marea", "1500 SW 8th St, Miami, FL 33135"),
  venue("cellar", "The Salt Cellar", "176 Northwest 24th Street, Miami", "SC Wynwood"),
  venue("upstairs", "Neblina Terrace", "34 NE 11th St"),
  venue("downstairs", "Neblina Room", "34 NE 11th St"),
  venue("coralina", "Hotel Coralina", null),
];

describe("matchVenue", () => {
  test.each([
    [{ name: "CAFE MAREA" }, "marea"],
    [{ name: "CafeMarca" }, "marea"],
    [{ name: "Marea" }, "marea"],
    [{ name: "5alt Ce11ar" }, "cellar"],
    [{ name: "Salt Cellar Miami" }, "cellar"],
    [{ name: "sc wynwood" }, "cellar"],
    [{ address: "176 NW 24 St" }, "cellar"],
    [{ address: "1500 Calle Ocho" }, "marea"],
    [{ name: "Neblina Terace", address: "34 NE 11th St" }, "upstairs"],
  ])("finds %o", (place, id) => {
    expect(matchVenue(place, venues)?.venue.id).toBe(id);
  });

  test.each([
    { name: "Hotel Marea" },
    { name: "Hotel Carolina Inn" },
    { name: "Wine Cellar" },
    { name: "Neblina" },
    { address: "34 NE 11th St" },
    { address: "176 NE 24th St" },
    { address: "176 NW 25th St" },
    { name: "Libros del Sur", address: "1500 SW 8th St" },
    {},
  ])("does not guess at %o", (place) => {
    expect(matchVenue(place, venues)).toBeNull();
  });

  test.each([
    ["Cumbia Club March 5 10pm cafe marea", "marea"],
    ["Cumbia Club\nMarch 5, 10pm @saltcellar", "cellar"],
    ["Cumbia Club\nMarch 5, 10pm\n176 NW 24th St", "cellar"],
    ["SC Wynwood presents Cumbia Club\nMarch 5, 10pm", "cellar"],
  ])("places %j", async (text, id) => {
    const name = venues.find((known) => known.id === id)?.name;
    expect(await eventsIn([text], { venues })).toMatchObject([
      { title: "Cumbia Club", venue_id: id, venue_name: name },
    ]);
  });
});

describe("titleSimilarity", () => {
  test.each([
    ["Noche de Boléros", "NOCHE DE BOLEROS"],
    ["Cumbia Club", "CUMBIACLUB"],
    ["Cumbia C1ub", "Cumbia Club"],
    ["Rum & Rumba", "Rum and Rumba"],
    ["The Mangroves", "Mangroves with DJ Nube"],
  ])("%s is like %s", (a, b) => {
    expect(titleSimilarity(a, b)).toBeGreaterThanOrEqual(SIMILAR_TITLE);
    expect(titleSimilarity(b, a)).toBe(titleSimilarity(a, b));
  });

  test.each([
    ["Salsa Night", "Trivia Night"],
    ["Salsa Class", "Salsa Social"],
    ["Vinyl Social Vol. 3", "Vinyl Social Vol. 4"],
    ["Party", "Pool Party"],
    ["", "Open Mic"],
  ])("%s is not like %s", (a, b) => {
    expect(titleSimilarity(a, b)).toBeLessThan(SIMILAR_TITLE);
  });
});
