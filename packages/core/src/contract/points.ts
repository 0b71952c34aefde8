import { z } from "zod";
import { ById, Id, Latitude, Longitude, Person, Timestamp } from "./common";
import { endpoint } from "./endpoint";

export const PAGE_SIZE = 50;
export const PageQuery = z.object({ cursor: z.string().max(1000).optional() });
export const pageOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), next_cursor: z.string().nullable() });

export const PointEntry = z
  .object({
    id: Id,
    reason: z.enum(["checkin", "event_added", "correction_accepted"]),
    /** Negative where an editor voided a check-in. */
    amount: z.int(),
    ref_id: Id,
    /** The venue or event that it was for. */
    subject: z.string().nullable(),
    at: Timestamp,
  })
  .meta({ id: "PointEntry" });
export type PointEntry = z.infer<typeof PointEntry>;

const NewCheckIn = z.object({
  venue_id: Id,
  event_id: Id.nullish(),
  lat: Latitude,
  lng: Longitude,
});
export type NewCheckIn = z.infer<typeof NewCheckIn>;

export const CheckInToReview = z
  .object({
    id: Id,
    user: Person,
    venue_name: z.string(),
    event_title: z.string().nullable(),
    /** How far from the venue the phone said that it was. */
    meters: z.int(),
    at: Timestamp,
    valid: z.boolean(),
  })
  .meta({ id: "CheckInToReview" });
export type CheckInToReview = z.infer<typeof CheckInToReview>;

export const pointEndpoints = {
  checkIn: endpoint({
    method: "post",
    path: "/checkins",
    summary: "Check in at a venue, or at an event there",
    access: "user",
    body: NewCheckIn,
    response: z.object({
      id: Id,
      valid: z.boolean(),
      earned: z.int(),
      points: z.int(),
      tier: z.int(),
    }),
  }),
  history: endpoint({
    method: "get",
    path: "/points",
    summary: "Your point entries, latest first",
    access: "user",
    query: PageQuery,
    response: pageOf(PointEntry),
  }),
  checkIns: endpoint({
    method: "get",
    path: "/editor/checkins",
    summary: "Everyone's check-ins, latest first",
    access: "editor",
    query: PageQuery,
    response: pageOf(CheckInToReview),
  }),
  markCheckIn: endpoint({
    method: "patch",
    path: "/editor/checkins/{id}",
    summary: "Mark a check-in valid or not; its points follow",
    access: "editor",
    params: ById,
    body: z.object({ valid: z.boolean() }),
    response: z.object({ id: Id, valid: z.boolean() }),
  }),
};
