import { TEST_CARDS } from "@city-events/core";
import type { Outcome } from "../../src/tickets/gateway-contract";

export const CARD = { number: TEST_CARDS.pays, exp_month: 12, exp_year: 2031, cvc: "123" };
export const HOSTED = { is_hosted: true, ticket_price_cents: 1500 };

export const buy = (user, event, fields = {}) =>
  user.post("/orders", {
    id: crypto.randomUUID(),
    event_id: event.id,
    qty: 1,
    card: CARD,
    ...fields,
  });

export const paid = (orderId: string): Outcome => ({
  status: "paid",
  payment_ref: `ref-${orderId}`,
});

/** A gateway that does as a test says, and remembers what it was asked. */
export function scriptedGateway() {
  const gateway = {
    charges: [] as string[],
    refunds: [] as { order_id: string; amount_cents: number }[],
    /** What `lookup` knows. */
    outcomes: new Map<string, Outcome>(),
    onCharge: async (orderId: string): Promise<Outcome> => paid(orderId),
    refundsFail: false,
    async charge({ order_id }) {
      gateway.charges.push(order_id);
      return gateway.onCharge(order_id);
    },
    lookup: async (orderId: string) => gateway.outcomes.get(orderId) ?? null,
    async refund(refund) {
      if (gateway.refundsFail) throw new Error("The gateway is down.");
      gateway.refunds.push(refund);
    },
  };
  return gateway;
}
