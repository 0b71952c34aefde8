import type { Point } from "@city-events/core";

export type LocationFix =
  | { status: "found"; point: Point }
  /** Not allowed yet, and asking would show the system's prompt. */
  | { status: "unasked" }
  /** Only the system's settings can allow it now. */
  | { status: "denied" }
  /** Allowed, but the device gave no position in time. */
  | { status: "unavailable" };

export interface LocateOptions {
  /** Show the system's prompt if it is needed. */
  ask?: boolean;
  /** A fresh, exact position, as a check-in needs. Otherwise a recent rough one will do. */
  precise?: boolean;
}

export const FIX_TIMEOUT_MS = 15_000;
export const RECENT_FIX_MS = 5 * 60_000;
