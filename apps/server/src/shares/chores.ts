import type { Chore } from "../context";

export const shareChores: Chore[] = [];
