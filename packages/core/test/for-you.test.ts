import { expect, test } from "vitest";
import {
  budgetLevel,
  findNeighborhood,
  forYou,
  tasteProfile,
  tasteScore,
  tastesToStore,
  traitsOf,
} from "../src";

const profileOf = (...answers: string[]) =>
  tasteProfile(
    tastesToStore(
      answers.map((answer) => answer.split(":")).map(([key, value]) => ({ key, value })) as any,
    ),
  );

const event = {
  tags: ["Jazz", "azotea"],
  category: "comedy",
  neighborhood_id: findNeighborhood("Wynwood").id,
  starts_at: "2027-03-07T01:00:00-05:00",
  price_text: "$20",
};
const traits = traitsOf(event);

test.each([
  ["genre:jazz", 3],
  ["activity:comedia", 3],
  ["vibe:rooftop", 2],
  ["neighborhood:Wynwood", 2],
  ["day:saturday", 1],
  ["day:sunday", 0],
  ["budget:1", 1],
  ["budget:3", 1],
  ["budget:4", 0],
  ["genre:rock", 0],
])("%s scores %i", (answer, score) => {
  expect(tasteScore(profileOf(answer), traits)).toBe(score);
});

test("the tag needs 4, and lists the answers that counted", () => {
  expect(forYou(profileOf("genre:jazz", "genre:rock"), traits)).toBeNull();
  expect(forYou(profileOf("vibe:rooftop", "budget:1", "budget:2"), traits)).toBeNull();
  expect(
    forYou(
      profileOf("genre:jazz", "day:sat", "day:mon", "budget:2", "neighborhood:Wynwood"),
      traits,
    ).reasons,
  ).toEqual([
    "You picked jazz",
    "You picked Wynwood",
    "You picked Saturday",
    "It fits your budget",
  ]);
});

test("partner, hosted and payment fields never reach the scorer", () => {
  expect(
    traitsOf({ ...event, is_partner: true, is_hosted: true, ticket_price_cents: 9900 } as any),
  ).toEqual(traits);
});

test.each([
  ["Free", 1],
  ["No cover", 1],
  ["Gratis", 1],
  ["$14.99", 1],
  ["$15", 2],
  ["$10 adv, $40 door", 1],
  ["35 USD", 3],
  ["$75", 4],
  ["$1,200", 4],
  ["25", 2],
  ["$$$", 3],
  ["$40, free parking", 3],
  ["21+ $20", 2],
  ["21+", null],
  ["Ask at the door", null],
  [null, null],
])("the price %j is budget level %s", (text, level) => {
  expect(budgetLevel(text)).toBe(level);
});
