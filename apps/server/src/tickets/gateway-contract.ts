import type { PaymentCard } from "@city-events/core";
import { z } from "zod";

export const Outcome = z.discriminatedUnion("status", [
  z.object({ status: z.literal("paid"), payment_ref: z.string().min(1) }),
  /** No money moved, and none will. The buyer is shown the message. */
  z.object({ status: z.literal("failed"), message: z.string().min(1) }),
  z.object({ status: z.literal("pending") }),
]);
export type Outcome = z.infer<typeof Outcome>;

export interface Charge {
  order_id: string;
  amount_cents: number;
  currency: "USD";
  description: string;
  card: PaymentCard;
}

/** What an operator's module exports as its default. docs/tickets.md has the whole contract. */
export interface PaymentGateway {
  /** It moves no money, so its tickets are labelled as tests. */
  test?: boolean;
  /** Called at most once for an order. A throw means that the outcome is unknown. */
  charge(charge: Charge): Promise<Outcome>;
  /** What became of an order's charge, or null if none was ever received. */
  lookup(order_id: string): Promise<Outcome | null>;
  /** Resolves once the refund is accepted. It may be called again, and must pay back only once. */
  refund(refund: { order_id: string; payment_ref: string; amount_cents: number }): Promise<void>;
}
