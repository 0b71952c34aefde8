import { UnreadableInput } from "@city-events/reader";
import { pageShowsEvent, type WantedEvent } from "@city-events/reader/ticket-page";
import { parentPort, workerData } from "node:worker_threads";

export type Verdict = "verified" | "mismatch" | "unreachable";

export interface Question {
  bytes: Uint8Array;
  event: WantedEvent;
}

/** This file, or the chunk that it was bundled into. */
export const THREAD_URL = import.meta.url;

function answer({ bytes, event }: Question): Verdict {
  try {
    return pageShowsEvent(new TextDecoder().decode(bytes), event) ? "verified" : "mismatch";
  } catch (error) {
    if (error instanceof UnreadableInput) return "unreachable";
    throw error;
  }
}

if (workerData?.judgesTicketPages) {
  parentPort?.on("message", (question: Question) => parentPort?.postMessage(answer(question)));
  parentPort?.postMessage("ready");
}
