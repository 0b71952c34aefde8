import { topicsIn } from "@city-events/core";

/** The title's topics decide the category. The rest of the words only add tags, unless it has none. */
export function classify(title: string, prose: string): { category: string; tags: string[] } {
  const topics = [...new Set([...topicsIn(title), ...topicsIn(prose)])];
  const soundsLikeGig = /\b(?:doors|bands?|tour|live|en vivo|album)\b/i.test(`${title} ${prose}`);
  const soundsLikeClub = /\b(?:djs?|b2b|open bar|bottle service)\b/i.test(`${title} ${prose}`);
  const guess = soundsLikeClub ? "nightlife" : soundsLikeGig ? "music" : "other";
  const category = topics.find((topic) => topic.category)?.category ?? guess;
  const tags = topics.map(({ tag }) => tag);
  return { category, tags: tags.length === 0 && category === "music" ? ["live music"] : tags };
}
