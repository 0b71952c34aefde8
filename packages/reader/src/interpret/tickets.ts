import { couldSellTickets, isTicketSeller } from "../words/links";
import { type Choice, weigh } from "./choices";
import { isBeside, type Passage } from "./passages";

const MOST_TIERS = 3;
const PRICE_SCORES = { together: 2.5, scattered: 0.5, oneOfSeveral: -1 };
const LINK_WEIGHTS = {
  typed: 2,
  printed: -1.5,
  seller: 2,
  cued: 2,
  hasPath: 0.8,
  notForTickets: -6,
};
const TICKET_CUE =
  /\b(?:tickets?|tix|rsvp|regist\w+|sign up|book|entradas?|boletos?|reserv\w+|inscri\w+)\b|🎟|🎫/u;

/** The ways to get in, as one text: "$10 adv / $15 door". */
export function choosePrice(passages: Passage[]): Choice[] {
  const priced = passages.filter(({ prices }) => prices.some(({ aside }) => !aside));
  const tiers = priced.flatMap(({ prices, origin }) =>
    prices.filter(({ aside }) => !aside).map(({ label }) => ({ value: label, origin })),
  );
  const labels = [...new Set(tiers.map(({ value }) => value))];
  const [first] = tiers;
  if (!first) return [];
  const isTogether =
    labels.length <= MOST_TIERS && priced.slice(1).every((passage) => isBeside(passage, priced));
  return [
    {
      value: labels.slice(0, MOST_TIERS).join(" / "),
      score: isTogether || labels.length === 1 ? PRICE_SCORES.together : PRICE_SCORES.scattered,
      origin: first.origin,
    },
    ...tiers.map((tier) => ({ ...tier, score: PRICE_SCORES.oneOfSeveral })),
  ];
}

export function chooseTicketLink(passages: Passage[]): Choice[] {
  const cues = passages.filter(({ lower }) => TICKET_CUE.test(lower));
  return passages.flatMap((passage) =>
    passage.links.flatMap(({ url }) => {
      if (!url) return [];
      const score = weigh(LINK_WEIGHTS, {
        typed: !passage.placed,
        printed: passage.placed,
        seller: isTicketSeller(url),
        cued: cues.includes(passage) || isBeside(passage, cues),
        hasPath: new URL(url).pathname.length > 1,
        notForTickets: !couldSellTickets(url),
      });
      return [{ value: url, score, origin: passage.origin }];
    }),
  );
}
