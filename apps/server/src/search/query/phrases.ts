import { findNeighborhood, NEIGHBORHOODS, type SearchFilter } from "@city-events/core";
import SearchableMap from "minisearch/SearchableMap";
import { hoodNumber } from "../index/columns";
import { nearKeys, squash } from "../text/spelling";
import { AREAS, FILLER, MOST_WORDS_IN_A_SAYING, namesOf } from "../text/vocabulary";
import { CALENDAR_WORDS, calendarPhraseAt, type Meaning } from "./calendar-phrases";
import { wordRange, type Word, type WordSet } from "./words";

/** Words of the query that can be read as a filter. */
export interface Phrase extends Meaning {
  filter: SearchFilter;
  words: WordSet;
  /** Its folded words, by which the user can turn it back into words. */
  text: string;
}

const calendarWords = SearchableMap.from(CALENDAR_WORDS.map((word) => [word, true]));

function place(label: string, names: string[]): Meaning {
  const hoods = names.map((name) => hoodNumber(findNeighborhood(name)?.id ?? null));
  return { label, filters: { hoods } };
}

const places: SearchableMap<Meaning> = SearchableMap.from([
  ...NEIGHBORHOODS.flatMap((hood) =>
    namesOf(hood).map((name): [string, Meaning] => [squash(name), place(hood.name, [hood.id])]),
  ),
  ...Object.entries(AREAS).map(([area, names]): [string, Meaning] => [
    squash(area),
    place(area, names),
  ]),
]);

/** Short words are too like one another: "fried" is not Friday. */
const LEAST_LETTERS_TO_CORRECT = 5;

function corrected(keys: SearchableMap, text: string, unfinished: boolean): string | undefined {
  if (text.length < LEAST_LETTERS_TO_CORRECT - Number(unfinished)) return undefined;
  const [finished, another] = unfinished ? keys.atPrefix(text).keys() : [];
  if (finished && (!another || keys.get(finished) === keys.get(another))) return finished;
  return text.length < LEAST_LETTERS_TO_CORRECT ? undefined : [...nearKeys(keys, text).keys()][0];
}

function placePhraseAt(words: Word[], from: number, doubtful: WordSet) {
  const spans = words
    .slice(from, from + MOST_WORDS_IN_A_SAYING)
    .map((_, more, rest) => ({
      length: more + 1,
      text: rest.reduce((all, { text }, at) => (at <= more ? all + text : all), ""),
    }))
    .reverse();
  for (const { text, length } of spans) {
    const meaning = places.get(text);
    if (meaning) return { meaning, length };
  }
  for (const { text, length } of spans) {
    const ends = [words[from], words[from + length - 1]];
    const mayBeSlip = doubtful & wordRange(from, from + length) && length <= 2;
    if (!mayBeSlip || ends.some((word) => FILLER.has(word?.text ?? ""))) continue;
    const meaning = places.get(corrected(places, text, false) ?? "");
    if (meaning) return { meaning, length };
  }
}

/** `doubtful` words are not in the catalog, so they may be slips for a day or a neighborhood. */
export function phrasesIn(words: Word[], doubtful: WordSet, now: number): Phrase[] {
  const spelled = words.map(({ text, afterSlash }, at) => {
    if (afterSlash && /^\d/.test(text)) return `/${text}`;
    const isSlip = doubtful & (1 << at) && !calendarWords.has(text.replace(/s$/, ""));
    return (isSlip && corrected(calendarWords, text, at === words.length - 1)) || text;
  });
  const sentence = spelled.join(" ");
  const phrases: Phrase[] = [];
  for (let at = 0, offset = 0; at < words.length;) {
    // A lone "sun" or "mon" is more likely the start of a name.
    const isStub = words.length === 1 && sentence.length <= 3 && sentence !== "hoy";
    const found = isStub
      ? undefined
      : (calendarPhraseAt(sentence, offset, now) ?? placePhraseAt(words, at, doubtful));
    const to = at + (found?.length ?? 1);
    if (found) {
      const { day, time } = found.meaning.filters;
      phrases.push({
        ...found.meaning,
        filter: day ? "day" : time ? "time" : "hoods",
        words: wordRange(at, to),
        text: words
          .slice(at, to)
          .map(({ text }) => text)
          .join(" "),
      });
    }
    offset += spelled.slice(at, to).join(" ").length + 1;
    at = to;
  }
  return phrases;
}
