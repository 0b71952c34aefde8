import { foldedWords } from "@city-events/core";
import type { Range } from "@/components/marked-text";

const WORD = /[\p{L}\p{N}\p{M}'’]+/gu;

/** Where in a text the words are that the server says matched. */
export function markedIn(text: string, marks: readonly string[]): Range[] {
  if (marks.length === 0) return [];
  return [...text.matchAll(WORD)]
    .filter(([word]) => foldedWords(word).some((folded) => marks.includes(folded)))
    .map(({ 0: word, index }) => [index, index + word.length]);
}
