import { hasEnded, TICKET_CODE_ALPHABET, whyTooMany } from "@city-events/core";
import { randomInt } from "node:crypto";
import { lockEvent } from "../catalog/queries";
import type { Db } from "../platform/database/db";
import type { EventRow } from "../platform/database/schema/catalog";
import type { OrderRow } from "../platform/database/schema/tickets";
import type { Platform } from "../platform/platform";
import { addSold, countHeldSeats, findOrder, updateOrder } from "./queries";

/** Five bits each, so 80 in all. */
const CODE_LENGTH = 16;

function newTicketCode(): string {
  const pick = () => TICKET_CODE_ALPHABET[randomInt(TICKET_CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pick).join("");
}

/** Null where there is no limit. It is final only while the event is locked. */
export async function seatsLeft(db: Db, event: EventRow, now: Date): Promise<number | null> {
  if (event.capacity === null) return null;
  if (event.sold >= event.capacity) return 0;
  return Math.max(0, event.capacity - event.sold - (await countHeldSeats(db, event.id, now)));
}

/** The event must be locked. */
export async function issueTicket(tx: Db, order: OrderRow, payment_ref: string | null) {
  await addSold(tx, order.event_id, order.qty);
  await updateOrder(tx, order.id, {
    status: "paid",
    payment_ref,
    ticket_code: newTicketCode(),
    reason: null,
    ask_at: null,
  });
}

async function whyNoSeat(tx: Db, event: EventRow, order: OrderRow, now: Date) {
  if (event.status !== "live" || !event.is_hosted || hasEnded(event, now))
    return "The event was no longer on when your payment arrived.";
  // Even held seats are counted again, as an editor may have lowered the capacity since.
  const isHeld = order.status === "pending" && order.held_until > now;
  const unsold = event.capacity === null ? null : event.capacity - event.sold;
  const room = isHeld ? unsold : await seatsLeft(tx, event, now);
  return whyTooMany(order.qty, room) && "The seats were gone when your payment arrived.";
}

/** Money has moved, so the order gets its seats or a refund. Hearing it twice changes nothing. */
export function recordPayment(ctx: Platform, { id, event_id }: OrderRow, payment_ref: string) {
  return ctx.db.transaction(async (tx) => {
    const event = await lockEvent(tx, event_id);
    const order = await findOrder(tx, id);
    if (!event || !order) throw new Error(`Payment ${payment_ref} arrived for a deleted order.`);
    if (order.status === "paid" || order.status === "refunded") return;
    const now = ctx.now();
    const reason = await whyNoSeat(tx, event, order, now);
    if (reason) await updateOrder(tx, id, { status: "refunded", payment_ref, reason, ask_at: now });
    else await issueTicket(tx, order, payment_ref);
  });
}
