import { SIMILAR_TITLE, titleSimilarity } from "../similarity";
import { chosen, ranked, shifted } from "./choices";
import { type Draft, eachField, type FieldName, filledFrom } from "./drafts";

/** A title this sure is a name in its own right, and not the best of a slide's leftovers. */
const OWN_TITLE = 1;
const PLACE_AND_TICKETS: FieldName[] = ["venue_name", "address", "ticket_url"];
/** How many of a draft's likeliest titles may stand for it. */
const TITLES_COMPARED = 3;

const valueOf = (draft: Draft, field: FieldName) => chosen(draft[field])?.value;

function differ(a: Draft, b: Draft, field: FieldName): boolean {
  const [first, second] = [valueOf(a, field), valueOf(b, field)];
  return (
    !!first &&
    !!second &&
    !ranked(a[field]).some(({ value, score }) => value === second && score > 0) &&
    !ranked(b[field]).some(({ value, score }) => value === first && score > 0)
  );
}

function shareTitle(a: Draft, b: Draft): boolean {
  const titles = ({ title }: Draft) =>
    ranked(title)
      .slice(0, TITLES_COMPARED)
      .map(({ value }) => value);
  const names = (one: Draft, other: Draft) =>
    titles(other).some(
      (title) => titleSimilarity(valueOf(one, "title") ?? "", title) >= SIMILAR_TITLE,
    );
  return names(a, b) || names(b, a);
}

function isSameEvent(a: Draft, b: Draft): boolean {
  if (differ(a, b, "date")) return false;
  if (shareTitle(a, b))
    return (
      !differ(a, b, "start") ||
      [a, b].some(({ start }) => /door/i.test(chosen(start)?.origin.text ?? ""))
    );
  const venues = [a, b].map((draft) => valueOf(draft, "venue_name"));
  const isElsewhere =
    venues[0] && venues[1] && titleSimilarity(venues[0], venues[1]) < SIMILAR_TITLE;
  const isUnnamed = [a, b].some(({ title }) => !chosen(title, OWN_TITLE));
  return isUnnamed && !isElsewhere && !differ(a, b, "start");
}

function joined(a: Draft, b: Draft): Draft {
  return {
    ...eachField((field) => [...a[field], ...shifted(b[field], -0.01)]),
    prose: `${a.prose}\n${b.prose}`,
    isStated: a.isStated || b.isStated,
    isTyped: a.isTyped && b.isTyped,
    poster: (a.poster && "input" in a.poster ? a.poster : null) ?? b.poster ?? a.poster,
    coordinates: a.coordinates ?? b.coordinates,
  };
}

/** A date makes an event. So does a time with a name, when nothing else in the share has a date. */
function eventTest(drafts: Draft[]): (draft: Draft) => boolean {
  const isDated = (draft: Draft) =>
    !!chosen(draft.date, 0) ||
    (!!chosen(draft.date) && !!(chosen(draft.start) ?? chosen(draft.venue_name)));
  if (drafts.some(isDated)) return (draft) => isDated(draft) || draft.isStated;
  const hasHours = ({ date }: Draft) => date.some(({ score }) => score < -2);
  return (draft) =>
    draft.isStated ||
    (!!chosen(draft.start) &&
      !!chosen(draft.title) &&
      !hasHours(draft) &&
      (draft.isTyped || !!(chosen(draft.venue_name) ?? chosen(draft.price_text))));
}

/** The events of a whole share, given each input's drafts. Drafts of one input never merge. */
export function mergeInputs(inputs: Draft[][]): Draft[] {
  const isEvent = eventTest(inputs.flat());
  let events: Draft[] = [];
  for (const drafts of inputs) {
    const added: Draft[] = [];
    const open = new Set(events.keys());
    for (const draft of drafts.filter(isEvent)) {
      const at =
        [...open].find((index) => events[index] && isSameEvent(events[index], draft)) ?? -1;
      const same = events[at];
      if (same) events[at] = joined(same, draft);
      else added.push(draft);
      open.delete(at);
    }
    events.push(...added);
  }
  // Covers, closing slides and remarks make no event, but what they say applies to the rest.
  for (const extra of inputs.flat().filter((draft) => !isEvent(draft))) {
    const isAboutOne = events.length === 1 || events.some((event) => shareTitle(event, extra));
    events = events.map((event) => {
      if (shareTitle(event, extra)) return joined(event, extra);
      if (events.length > 1)
        return isAboutOne ? event : filledFrom(event, extra, PLACE_AND_TICKETS);
      return filledFrom({ ...event, poster: event.poster ?? extra.poster }, extra, [
        ...PLACE_AND_TICKETS,
        "title",
        "start",
        "price_text",
      ]);
    });
  }
  return events;
}
