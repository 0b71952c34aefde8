import type { Chore } from "../context";
import { settleOrders } from "./payment-service";

export const ticketChores: Chore[] = [{ name: "settle orders", everyMs: 1000, run: settleOrders }];
