import { once } from "node:events";

/** Resolves when the process is asked to stop. Later signals are ignored, so that stopping finishes. */
export async function untilAskedToStop(): Promise<void> {
  const signals = ["SIGINT", "SIGTERM"] as const;
  for (const signal of signals) process.on(signal, () => {});
  await Promise.race(signals.map((signal) => once(process, signal)));
}
