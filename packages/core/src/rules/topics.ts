import { fold } from "./text";
import table from "./topics.json";

/** The categories that the app offers. An imported event may carry any other. */
export const CATEGORIES = {
  music: "Music",
  nightlife: "Nightlife",
  dance: "Dance",
  comedy: "Comedy",
  arts: "Arts",
  food: "Food & drink",
  games: "Games",
  market: "Markets",
  wellness: "Wellness",
  sports: "Sports",
  community: "Community",
  other: "Other",
} as const;

export interface Topic {
  /** Folded, and stored on events, venues and quiz answers. */
  tag: string;
  label: string;
  /** The quiz cards that offer it. */
  cards: string[];
  category?: string;
  /** The bare tag is also an everyday word, so prose that holds it proves nothing. */
  ambiguous?: boolean;
  /** Folded English and Spanish words for the same thing. */
  words: string[];
}

export const TOPICS: Topic[] = table;

const topicByWord = new Map(
  TOPICS.flatMap((topic) =>
    [topic.tag, fold(topic.label), ...topic.words].map((word) => [word, topic] as const),
  ),
);

export function findTopic(word: string): Topic | undefined {
  return topicByWord.get(word) ?? topicByWord.get(fold(word));
}

/** "Baile", "dance" and "Dancing" are one tag. Any other word is its folded self. */
export function canonicalTag(word: string): string {
  return findTopic(word)?.tag ?? fold(word);
}

/** The topics that a title or description mentions, in the table's order. */
export function topicsIn(text: string): Topic[] {
  const words = fold(text).split(" ");
  const found = new Set<Topic>();
  for (let from = 0; from < words.length; from++) {
    for (let length = 1; length <= 3 && from + length <= words.length; length++) {
      const phrase = words.slice(from, from + length).join(" ");
      const topic = topicByWord.get(phrase);
      if (topic && !(topic.ambiguous && phrase === topic.tag)) found.add(topic);
    }
  }
  return found.size ? TOPICS.filter((topic) => found.has(topic)) : [];
}

export function categoryLabel(category: string): string {
  const known = Object.entries(CATEGORIES).find(([key]) => key === category);
  return known?.[1] ?? category.charAt(0).toUpperCase() + category.slice(1);
}
