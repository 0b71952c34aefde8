import type { Chore } from "../context";

export const ticketLinkChores: Chore[] = [];
