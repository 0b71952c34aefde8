import { setImmediate as nextTurn } from "node:timers/promises";

const TURN_MILLISECONDS = 10;

/** Await the result in a long loop, and the server answers requests between its steps. */
export function pace(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < TURN_MILLISECONDS) return;
    await nextTurn();
    since = performance.now();
  };
}
