import { foldedWords } from "@city-events/core";

export interface Word {
  /** Folded. */
  text: string;
  typed: string;
  /** A slash comes before it, as in 3/5. */
  afterSlash: boolean;
}

const TYPED_WORD = /[\p{L}\p{N}\p{M}'’‘`´ʼ]+|&/gu;

export function wordsOf(query: string): Word[] {
  return [...query.matchAll(TYPED_WORD)].flatMap(({ 0: typed, index }) =>
    foldedWords(typed).map((text) => ({ text, typed, afterSlash: query[index - 1] === "/" })),
  );
}

/** A set of the query's words, one bit for each. */
export type WordSet = number;

export const wordRange = (from: number, to: number): WordSet => 2 ** to - 2 ** from;

export const wordsIn = (words: Word[], set: WordSet) => words.filter((_, at) => set & (1 << at));

export function wordsWhere(words: Word[], test: (text: string, at: number) => boolean): WordSet {
  return words.reduce((set, { text }, at) => (test(text, at) ? set | (1 << at) : set), 0);
}

export function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}
