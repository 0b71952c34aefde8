import { phrasesOf } from "../words/phrases";
import type { Context } from "./context";
import type { Passage } from "./passages";

const LEADING_DAY = /^(3[01]|[12]\d|0?[1-9])(?: ?(?:st|nd|rd|th))?(?![\d:+/]|\.\d)(?:$|[ .:|)-])/;
const FEWEST_DAYS = 3;

/** Under a month's name, a run of rising numbers that each open a line are its days. */
export function withDayNumbers(passages: Passage[], { month }: Context): Passage[] {
  const numbered = passages.flatMap((passage) => {
    const match = LEADING_DAY.exec(passage.lower);
    const isClaimed = [
      ...passage.dates,
      ...passage.times,
      ...passage.addresses,
      ...passage.prices,
    ].some(({ from }) => from === 0);
    return match && !isClaimed ? [{ passage, day: Number(match[1]), to: match[0].length }] : [];
  });
  const rises = numbered.filter(({ day }, index) => day > (numbered[index - 1]?.day ?? 0)).length;
  const isCounting = numbered.length < 10 && numbered.every(({ day }, index) => day === index + 1);
  if (!month || rises < Math.max(FEWEST_DAYS, 0.6 * numbered.length) || isCounting) return passages;
  return passages.map((passage) => {
    const found = numbered.find((entry) => entry.passage === passage);
    if (!found) return passage;
    const dated: Passage = {
      ...passage,
      dates: [{ form: "day", day: found.day, from: 0, to: found.to }, ...passage.dates],
    };
    return { ...dated, phrases: phrasesOf(dated) };
  });
}
