import { MINUTE } from "@city-events/core";
import { Refusal } from "../platform/errors";

const MOST_REQUESTS_A_MINUTE = 12_000;

/** Stops a runaway client. It counts in this process alone, so that it costs no query. */
export function floodGuard(most = MOST_REQUESTS_A_MINUTE, clock = Date.now): (who: string) => void {
  const counts = new Map<string, number>();
  let resetsAt = 0;
  return (who) => {
    const now = clock();
    if (now >= resetsAt) {
      counts.clear();
      resetsAt = now + MINUTE;
    }
    const count = (counts.get(who) ?? 0) + 1;
    counts.set(who, count);
    if (count <= most) return;
    const retryAfterSeconds = Math.ceil((resetsAt - now) / 1000);
    throw new Refusal(429, "rate_limited", "Too many requests. Try again in a minute.", {
      retryAfterSeconds,
    });
  };
}
