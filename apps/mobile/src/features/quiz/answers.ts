import { tastesToStore, type Taste } from "@city-events/core";

const same = (a: Taste, b: Taste) => a.key === b.key && a.value === b.value;

export const isPicked = (answers: Taste[], taste: Taste) => answers.some((a) => same(a, taste));

/** A choice that is on two cards, as salsa is, turns on and off on both. */
export function toggled(answers: Taste[], taste: Taste): Taste[] {
  const linked = tastesToStore([taste]);
  const others = answers.filter((answer) => !isPicked(linked, answer));
  return isPicked(answers, taste) ? others : [...others, ...linked];
}
