import { CITY } from "@city-events/core";
import { read, warmUp, type KnownVenue } from "@city-events/reader";
import type { FromChild, ToChild } from "./messages";
import { cutPoster } from "./cut-poster";

const send = (message: FromChild) => process.send?.(message, () => {});

let venues: KnownVenue[] = [];

async function perform({ id, task }: ToChild) {
  if (task.kind === "poster") return cutPoster(task.bytes, task.cut);
  if (task.kind === "warm up") return warmUp().then(() => null);
  venues = task.venues ?? venues;
  return read(task.inputs, {
    now: task.now,
    zone: CITY.zone,
    venues,
    onProgress: (progress) => send({ id, progress }),
  });
}

/** The reader's own process. It does what its parent asks, and ends with it. */
export function serveParent(): void {
  // A terminal signals the whole group, but the parent has a share to hand back first.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
  process.on("disconnect", () => process.exit());
  process.on("message", (message: ToChild) => {
    perform(message).then(
      (result) => send({ id: message.id, result }),
      (error: Error) => send({ id: message.id, failure: error.stack ?? String(error) }),
    );
  });
}
