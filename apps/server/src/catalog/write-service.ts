import { formatCents, type EventFields, type VenueFields } from "@city-events/core";
import { randomUUID } from "node:crypto";
import type { Context } from "../context";
import type { Db } from "../platform/database/db";
import { againstRule, idTaken, notEditor, notFound } from "../platform/errors";
import {
  catalogWrite,
  insertEvent,
  insertVenue,
  lockEvent,
  updateEvent,
  updateVenue,
  type Onlooker,
} from "./queries";
import { requireVenue } from "./read-service";
import { eventColumns, venueColumns } from "./rows";

export const ADDED_EVENTS = { what: "events added", most: 200, minutes: 24 * 60 };

async function checkVenue(
  tx: Db,
  venueId: string,
  who: Onlooker,
  eventStatus: string,
): Promise<void> {
  const { status } = await requireVenue(tx, venueId, who);
  if (status === "removed") throw againstRule("venue_removed", "That venue has been removed.");
  if (status === "pending" && eventStatus !== "pending")
    throw againstRule("venue_pending", "That venue is not approved yet.");
}

/** Gives the event's id. Repeating a client id adds nothing. */
export async function addEvent(
  ctx: Context,
  who: Onlooker,
  { id = randomUUID(), ...fields }: EventFields & { id?: string },
) {
  if (!who.isEditor) {
    if (fields.is_hosted || fields.ticket_price_cents != null || fields.capacity != null)
      throw notEditor();
    await ctx.limit(ADDED_EVENTS, who.id);
  }
  const columns = eventColumns(fields);
  const standing = who.isEditor
    ? ({ status: "live", source: "editor" } as const)
    : ({ status: "pending", source: "share" } as const);
  await catalogWrite(ctx.db, async (tx) => {
    await checkVenue(tx, fields.venue_id, who, standing.status);
    const added = await insertEvent(tx, {
      id,
      ...columns,
      ...standing,
      created_by: who.id,
      created_at: ctx.now(),
    });
    if (!added && (await lockEvent(tx, id))?.created_by !== who.id) throw idTaken();
  });
  return id;
}

/** Run it inside `catalogWrite`. */
export async function changeEvent(
  tx: Db,
  editor: Onlooker,
  id: string,
  changes: Partial<EventFields>,
) {
  const event = await lockEvent(tx, id);
  if (!event) throw notFound("event");
  // A price text that only restated the ticket price follows it.
  const restated =
    event.ticket_price_cents !== null && event.price_text === formatCents(event.ticket_price_cents);
  const columns = eventColumns({ ...event, ...(restated && { price_text: null }), ...changes });
  if (columns.venue_id !== event.venue_id)
    await checkVenue(tx, columns.venue_id, editor, event.status);
  if (event.sold > (columns.is_hosted ? (columns.capacity ?? Infinity) : 0)) {
    throw againstRule("already_sold", `Tickets are already sold: ${event.sold}.`);
  }
  const linkNeedsCheck =
    columns.ticket_url !== event.ticket_url ||
    columns.title !== event.title ||
    +columns.starts_at !== +event.starts_at;
  return updateEvent(tx, id, {
    ...columns,
    ticket_link_status: linkNeedsCheck ? "none" : event.ticket_link_status,
  });
}

export async function addVenue(ctx: Context, editor: Onlooker, fields: VenueFields) {
  const values = {
    ...venueColumns(fields),
    status: "live" as const,
    created_by: editor.id,
    created_at: ctx.now(),
  };
  return (await catalogWrite(ctx.db, (tx) => insertVenue(tx, values))).id;
}

/** Run it inside `catalogWrite`. */
export async function changeVenue(
  tx: Db,
  editor: Onlooker,
  id: string,
  changes: Partial<VenueFields>,
) {
  return updateVenue(tx, id, venueColumns({ ...(await requireVenue(tx, id, editor)), ...changes }));
}
