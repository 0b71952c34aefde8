import { fold, foldedWords } from "@city-events/core";
import { distance } from "fastest-levenshtein";
import { EVENT_WORDS, JOINING_WORDS } from "./words/lists";

/** Titles at least this alike name the same thing. */
export const SIMILAR_TITLE = 0.7;

const LOOKALIKES: Record<string, string> = { "0": "o", "1": "l", i: "l", "5": "s", "8": "b" };

/** Folded, without spaces, and with the characters that OCR confuses made one. */
export function skeleton(text: string): string {
  return fold(text)
    .replaceAll(" ", "")
    .replace(/[015i8]/g, (character) => LOOKALIKES[character] ?? character);
}

/** 1 for equal strings, 0 for strings with nothing in common. */
export function closeness(a: string, b: string): number {
  return a && b ? 1 - distance(a, b) / Math.max(a.length, b.length) : 0;
}

const tellingWords = (title: string) =>
  foldedWords(title).filter((word) => !JOINING_WORDS.has(word));
const sameWord = (a: string, b: string) =>
  a === b || (!/^\d+$/.test(a + b) && closeness(skeleton(a), skeleton(b)) >= 0.8);
/** "Salsa Night" and "Trivia Night" share nothing that matters. */
const weightOf = (word: string) => (EVENT_WORDS.has(word) ? 0.4 : 1);
const total = (words: string[]) => words.reduce((sum, word) => sum + weightOf(word), 0);

/**
 * From 0 to 1, whatever the case, accents, spacing, word order and OCR slips. A title that only
 * adds words to the other, such as its support acts, is similar. One that swaps a word is not.
 */
export function titleSimilarity(a: string, b: string): number {
  const [first, second] = [tellingWords(a), tellingWords(b)];
  const [short, long] = total(first) <= total(second) ? [first, second] : [second, first];
  const spelled = closeness(skeleton(a), skeleton(b));
  if (short.length === 0) return spelled;
  const shared = total(short.filter((word) => long.some((other) => sameWord(word, other))));
  const isContained = shared === total(short) && (shared >= 1 || short.length > 1);
  const byWords = isContained
    ? 0.75 + (0.25 * shared) / total(long)
    : shared / (total(short) + total(long) - shared);
  const numbersDiffer = [a, b].every((title) => /\b\d+\b/.test(title)) && !isContained;
  return Math.min(1, spelled >= 0.88 && !numbersDiffer ? Math.max(spelled, byWords) : byWords);
}
