import { z } from "zod";
import { EventCard } from "./cards";
import { TicketLinkStatus } from "./catalog";
import { ById, Done, Id, InstantInput, line, listOf, repeated, Timestamp } from "./common";
import { endpoint } from "./endpoint";

export const SHARE_STATUSES = ["queued", "parsing", "ready", "failed"] as const;
export const COULD_NOT_READ = "Couldn't read this; enter details manually";

export const SHARE_LIMITS = {
  images: 10,
  imageBytes: 20 * 2 ** 20,
  uploadBytes: 100 * 2 ** 20,
  textCharacters: 20_000,
  drafts: 50,
  readSeconds: 60,
  keptHours: 48,
};

/** The fields that a reading fills, and that may be marked as unsure. */
export const READ_FIELDS = [
  "title",
  "date",
  "start",
  "end",
  "end_date",
  "venue_name",
  "address",
  "price_text",
  "ticket_url",
] as const;
export const ReadField = z.enum(READ_FIELDS);
export type ReadField = z.infer<typeof ReadField>;

export const EventMatch = z
  .object({
    kind: z
      .enum(["same", "possible"])
      .describe('"Matches existing", or "Possibly the same", where a person decides'),
    event: EventCard,
  })
  .meta({ id: "EventMatch" });
export type EventMatch = z.infer<typeof EventMatch>;

const Obstacle = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });
const Text = z.string().nullable();

export const Draft = z
  .object({
    id: z.string(),
    title: Text,
    date: Text.describe("YYYY-MM-DD on the city's wall clock"),
    start: Text.describe("HH:mm"),
    end: Text.describe("HH:mm. With no end_date, an end before the start is on the next day"),
    end_date: Text,
    starts_at: Timestamp.nullable().describe("Null until both date and start are known"),
    ends_at: Timestamp.nullable(),
    venue_name: Text,
    address: Text,
    venue_id: Id.nullable().describe("Null for a venue that is new to the city"),
    price_text: Text,
    category: z.string(),
    ticket_url: Text,
    ticket_link_status: TicketLinkStatus.describe("With a link, `none` means being checked"),
    poster_url: Text.describe("Needs the bearer token. It stays here when keep_poster is false"),
    keep_poster: z.boolean(),
    unsure: z.array(ReadField),
    alternatives: z.partialRecord(ReadField, z.array(z.string())),
    is_past: z.boolean(),
    matches_event_id: Id.nullable().describe("Set only for a match of the kind `same`"),
    match: EventMatch.nullable(),
    same_as: Id.nullable().describe("The possible match that the user took for this event"),
    obstacle: Obstacle.nullable().describe("Why it cannot be saved as it stands"),
    saved_event_id: Id.nullable(),
  })
  .meta({ id: "Draft" });
export type Draft = z.infer<typeof Draft>;

const cleared = <T extends z.ZodType>(field: T) =>
  z.union([z.literal("").transform(() => null), field]).nullish();
const words = (what: string, most: number) =>
  line(what, most, { required: false })
    .transform((text) => text || null)
    .nullish();
const CalendarDate = z.iso.date("Choose a date.").regex(/^20/, "Choose a year from 2000 to 2099.");
const ClockTime = z.iso.time({ precision: -1, error: "Choose a time." });

/** What is left out stays as it is; null or "" clears a field. */
export const DraftEdits = z.object({
  title: words("a title", 200),
  date: cleared(CalendarDate),
  start: cleared(ClockTime),
  end: cleared(ClockTime),
  end_date: cleared(CalendarDate),
  starts_at: InstantInput.nullish().describe("In place of date and start"),
  ends_at: InstantInput.nullish().describe("In place of end and end_date"),
  venue_id: Id.nullish().describe("A picked venue. Without it, the name and address are matched"),
  venue_name: words("a venue", 160),
  address: words("an address", 300),
  price_text: words("a price", 120),
  category: line("a category", 60).optional(),
  ticket_url: words("a link", 2000),
  keep_poster: z.boolean().optional(),
  same_as: Id.nullish().describe("A possible match's event id, to save that event instead"),
});
export type DraftEdits = z.infer<typeof DraftEdits>;

export const ShareProblem = z.object({
  slide: z.int().nullable().describe("Counted from 1; null for the text or its link"),
  code: z.string().describe("`wall` asks for a screenshot"),
  message: z.string(),
});
export type ShareProblem = z.infer<typeof ShareProblem>;

export const Share = z
  .object({
    id: Id,
    status: z.enum(SHARE_STATUSES),
    error: Text,
    version: z.int().describe("Grows with every change"),
    slides: z.int(),
    slides_read: z.int(),
    problems: z.array(ShareProblem),
    drafts: z.array(Draft).describe("They appear while parsing. A failed share has a blank one"),
  })
  .meta({ id: "Share" });
export type Share = z.infer<typeof Share>;

export const SavedShare = z.object({
  created: z.array(Id),
  matched: z.array(Id),
  saved: z.array(z.object({ draft_id: z.string(), event_id: Id })),
  refused: z.array(Obstacle.extend({ draft_id: z.string() })),
});
export type SavedShare = z.infer<typeof SavedShare>;

export const VenueSuggestion = z.object({
  id: Id,
  name: z.string(),
  address: Text,
  neighborhood: Text,
});
export type VenueSuggestion = z.infer<typeof VenueSuggestion>;

const DraftId = z.string().max(40);
const Started = Share.pick({ id: true, status: true });
const ClientId = Id.optional().describe("Repeating it makes no second share");

export const shareEndpoints = {
  create: endpoint({
    method: "post",
    path: "/shares",
    summary: "Share images, text or a link to be read into drafts",
    access: "user",
    maxBytes: SHARE_LIMITS.uploadBytes,
    form: z.object({
      id: ClientId,
      images: repeated(
        z
          .array(
            z
              .file()
              .max(
                SHARE_LIMITS.imageBytes,
                `An image can be at most ${SHARE_LIMITS.imageBytes / 2 ** 20} MB.`,
              ),
          )
          .max(SHARE_LIMITS.images, `Choose at most ${SHARE_LIMITS.images} images.`),
      ),
      text: z
        .string()
        .max(SHARE_LIMITS.textCharacters, `Use at most ${SHARE_LIMITS.textCharacters} characters.`)
        .optional(),
    }),
    response: Started,
  }),
  createBlank: endpoint({
    method: "post",
    path: "/shares/blank",
    summary: "Start a share with one blank draft, to type an event in",
    access: "user",
    body: z.object({ id: ClientId }),
    response: Started,
  }),
  get: endpoint({
    method: "get",
    path: "/shares/{id}",
    summary: "A share and its drafts so far",
    access: "user",
    params: ById,
    query: z.object({
      after: z.coerce
        .number<number>()
        .int()
        .min(0)
        .optional()
        .describe("The version you have. While it is being read, waits up to 2 s for a later one"),
    }),
    response: Share,
  }),
  editDraft: endpoint({
    method: "patch",
    path: "/shares/{id}/drafts/{draft_id}",
    summary: "Store edits to a draft, and check its venue, match and ticket link again",
    access: "user",
    params: ById.extend({ draft_id: DraftId }),
    body: DraftEdits,
    response: Draft,
  }),
  save: endpoint({
    method: "post",
    path: "/shares/{id}/save",
    summary: "Save drafts. It is refused only when every one of them is",
    access: "user",
    params: ById,
    body: z.object({
      collection_id: Id.nullish(),
      drafts: z
        .array(DraftEdits.extend({ id: DraftId }))
        .min(1, "Choose an event to save.")
        .max(SHARE_LIMITS.drafts),
    }),
    response: SavedShare,
  }),
  discard: endpoint({
    method: "delete",
    path: "/shares/{id}",
    summary: "Delete a share with its uploads; events saved from it stay",
    access: "user",
    params: ById,
    response: Done,
  }),
  suggestVenues: endpoint({
    method: "get",
    path: "/venue-suggestions",
    summary: "Venues for a picker, by name, alias or address",
    access: "user",
    query: z.object({ q: z.string().max(200).default("") }),
    response: listOf(VenueSuggestion),
  }),
};
