import {
  addDays,
  cityClock,
  cityInstant,
  READ_FIELDS,
  type DraftEdits,
  type ReadField,
} from "@city-events/core";
import { classify } from "@city-events/reader";
import { cleanLink } from "@city-events/reader/links";
import type { StoredDraft } from "../platform/database/schema/shares";

const END_OF_LAST_DAY = "23:59";

export const blankDraft = (): StoredDraft => ({
  id: "1-1",
  title: null,
  date: null,
  start: null,
  end: null,
  end_date: null,
  venue_id: null,
  venue_name: null,
  address: null,
  coordinates: null,
  price_text: null,
  category: "other",
  tags: [],
  ticket_url: null,
  ticket_link_status: "none",
  poster_url: null,
  keep_poster: true,
  unsure: [],
  alternatives: {},
  same_as: null,
  saved: null,
});

export function timesOf({ date, start, end, end_date }: StoredDraft) {
  if (!date || !start) return { starts_at: null, ends_at: null };
  const starts_at = cityInstant(date, start);
  if (end_date && end_date !== date)
    return { starts_at, ends_at: cityInstant(end_date, end ?? END_OF_LAST_DAY) };
  if (!end || end === start) return { starts_at, ends_at: null };
  return { starts_at, ends_at: cityInstant(end < start ? addDays(date, 1) : date, end) };
}

type Words = Partial<Record<ReadField, string | null>>;

/** The edits as wall-clock fields. An instant that only repeats the draft's says nothing. */
function wordsOf(draft: StoredDraft, edits: DraftEdits): Words {
  const words: Words = {};
  for (const field of READ_FIELDS) if (edits[field] !== undefined) words[field] = edits[field];
  if (words.ticket_url) words.ticket_url = cleanLink(words.ticket_url) ?? words.ticket_url;

  const { starts_at, ends_at } = timesOf(draft);
  if (edits.starts_at !== undefined && edits.starts_at?.getTime() !== starts_at?.getTime()) {
    const clock = edits.starts_at && cityClock(edits.starts_at);
    Object.assign(words, { date: clock?.date ?? null, start: clock?.time ?? null });
  }
  if (edits.ends_at !== undefined && edits.ends_at?.getTime() !== ends_at?.getTime()) {
    const clock = edits.ends_at && cityClock(edits.ends_at);
    Object.assign(words, { end: clock?.time ?? null, end_date: null });
    const implied = timesOf({ ...draft, ...words }).ends_at;
    if (clock && implied?.getTime() !== edits.ends_at?.getTime()) words.end_date = clock.date;
  }
  return words;
}

function placeAfter(before: StoredDraft, after: StoredDraft, pickedId: DraftEdits["venue_id"]) {
  if (pickedId && pickedId !== before.venue_id)
    return { venue_id: pickedId, venue_name: null, address: null, coordinates: null };
  const isRenamed = after.venue_name !== before.venue_name;
  const hasMoved = after.address !== before.address;
  if (!isRenamed && !hasMoved) return {};
  // A known venue's address does not follow the draft to another name.
  const address = before.venue_id && !hasMoved ? null : after.address;
  return { venue_id: null, address, coordinates: hasMoved ? null : before.coordinates };
}

/** A field that is sent, changed or not, has been looked at, and is no longer unsure. */
export function applyEdits(draft: StoredDraft, edits: DraftEdits): StoredDraft {
  const words = wordsOf(draft, edits);
  const edited = { ...draft, ...words };
  const changed = (...fields: ReadField[]) => fields.some((name) => edited[name] !== draft[name]);
  const isConfirmed = (field: ReadField) =>
    field in words || (!!edits.venue_id && (field === "venue_name" || field === "address"));
  const topics = changed("title") ? classify(edited.title ?? "", "") : undefined;
  return {
    ...edited,
    ...placeAfter(draft, edited, edits.venue_id),
    ...(topics?.tags.length ? topics : {}),
    ...(edits.category && edits.category !== draft.category && { category: edits.category }),
    ticket_link_status: changed("ticket_url", "title", "date", "start")
      ? "none"
      : draft.ticket_link_status,
    keep_poster: edits.keep_poster ?? draft.keep_poster,
    same_as: edits.same_as === undefined ? draft.same_as : edits.same_as,
    unsure: draft.unsure.filter((field) => !isConfirmed(field)),
  };
}
