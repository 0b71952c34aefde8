import type { Chore } from "../context";

export const ticketChores: Chore[] = [];
