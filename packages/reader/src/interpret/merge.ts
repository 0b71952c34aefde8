import { SIMILAR_TITLE, titleSimilarity } from "../similarity";
import { chosen, ranked, shifted } from "./choices";
import { type Draft, eachField, type FieldName, filledFrom } from "./drafts";
import { isDatedEvent, isUndatedEvent } from "./events";

/** A title this sure is a name in its own right, and not the best of a slide's leftovers. */
const OWN_TITLE = 1;
const PLACE_AND_TICKETS: FieldName[] = ["venue_name", "address", "ticket_url"];
/** How many of a draft's likeliest titles may stand for it. */
const TITLES_COMPARED = 3;
const CAPTION_YIELDS = -4;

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

/** A screenshot's picture and the words under it are one thing, and the picture has the last word. */
export function withCaption(picture: Draft[], caption: Draft[]): Draft[] {
  const [flyer, said] = [picture[0], caption[0]];
  if (!flyer || !said) return [...picture, ...caption];
  if (picture.length > 1) return picture.map((row) => filledFrom(row, said, PLACE_AND_TICKETS));
  if (caption.length > 1 && !chosen(flyer.date))
    return caption.map((row) => filledFrom(row, flyer, PLACE_AND_TICKETS));
  const quieter = eachField((field) =>
    shifted(said[field], chosen(flyer[field]) ? CAPTION_YIELDS : 0),
  );
  return [joined(flyer, { ...said, ...quieter })];
}

/** A slide that gives only a span of days, in which other slides' events fall. */
function isCover(draft: Draft, all: Draft[]): boolean {
  const span = chosen(draft.date);
  if (!span?.until || chosen(draft.start) || draft.isStated) return false;
  const days = all
    .filter((other) => other !== draft && !shareTitle(draft, other))
    .map((other) => valueOf(other, "date") ?? "");
  return days.filter((day) => day >= span.value && day <= (span.until ?? "")).length > 1;
}

/** The events of a whole share, given each input's drafts. Drafts of one input never merge. */
export function mergeInputs(inputs: Draft[][]): Draft[] {
  const all = inputs.flat();
  const covers = inputs.flatMap((drafts) =>
    drafts.length === 1 && drafts[0] && isCover(drafts[0], all) ? drafts : [],
  );
  const couldBeEvent = all.some(isDatedEvent) ? isDatedEvent : isUndatedEvent;
  const isEvent = (draft: Draft) =>
    (draft.isStated || couldBeEvent(draft)) && !covers.includes(draft);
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
  for (const extra of all.filter((draft) => !isEvent(draft))) {
    const isAboutOne = events.length === 1 || events.some((event) => shareTitle(event, extra));
    events = events.map((event) => {
      if (shareTitle(event, extra)) return joined(event, extra);
      if (events.length > 1)
        return isAboutOne ? event : filledFrom(event, extra, PLACE_AND_TICKETS);
      return filledFrom(
        {
          ...event,
          poster: chosen(event.title, OWN_TITLE)
            ? (event.poster ?? extra.poster)
            : (extra.poster ?? event.poster),
        },
        extra,
        [...PLACE_AND_TICKETS, "title", "start", "price_text"],
      );
    });
  }
  return events;
}
