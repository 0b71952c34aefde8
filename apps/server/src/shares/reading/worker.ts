import { MINUTE, SHARE_LIMITS } from "@city-events/core";
import type { LiveVenues } from "../../matching/venues";
import type { ShareJob } from "../../platform/database/schema/shares";
import type { Platform } from "../../platform/platform";
import { CHANNELS } from "../queries";
import { CLAIM_SECONDS, claimNext, renewClaim, requeue } from "./queue-queries";
import { readShare } from "./read-share";
import { ReaderProcess } from "./reader-process";

const LOOK_EVERY_MS = 2000;
const RENEW_EVERY_MS = (CLAIM_SECONDS * 1000) / 4;
const SPARE_READER_IDLES_MS = 5 * MINUTE;

export interface WorkerOptions {
  /** How many shares are read at once, each in a process of its own. */
  readers?: number;
  limitMs?: number;
}

interface Lane {
  reader: ReaderProcess;
  work?: { done: Promise<void>; abandon: AbortController };
  retirement?: NodeJS.Timeout;
}

/** Reads queued shares until it is stopped. Any number of workers can share one database. */
export async function startWorker(
  platform: Platform,
  liveVenues: LiveVenues,
  { readers = 2, limitMs = SHARE_LIMITS.readSeconds * 1000 }: WorkerOptions = {},
) {
  const { db, database, log } = platform;
  const lanes: Lane[] = Array.from({ length: readers }, () => ({ reader: new ReaderProcess() }));
  const report = (err: unknown) => log.error({ err }, "share worker failed");
  let stopped = false;
  let looking = Promise.resolve();

  async function run(job: ShareJob, reader: ReaderProcess, abandon: AbortController) {
    const renewal = setInterval(
      () => renewClaim(db, job).then((isHeld) => isHeld || abandon.abort(), report),
      RENEW_EVERY_MS,
    );
    try {
      await readShare({ ...platform, reader, liveVenues }, job, limitMs, abandon.signal);
      if (abandon.signal.aborted) await requeue(db, job);
    } finally {
      clearInterval(renewal);
    }
  }

  function begin(lane: Lane, job: ShareJob) {
    clearTimeout(lane.retirement);
    const abandon = new AbortController();
    const done = run(job, lane.reader, abandon)
      .catch(report)
      .finally(() => {
        lane.work = undefined;
        if (lane !== lanes[0])
          lane.retirement = setTimeout(() => lane.reader.kill(), SPARE_READER_IDLES_MS);
        look();
      });
    lane.work = { done, abandon };
  }

  async function fillLanes() {
    for (const lane of lanes) {
      if (stopped || lane.work) continue;
      const job = await claimNext(db);
      if (!job) return;
      begin(lane, job);
    }
  }

  function look() {
    looking = looking.then(fillLanes).catch(report);
  }

  // An embedded database has one process, so a claim found at start-up is a dead one's.
  if (database.kind !== "server") await requeue(db);
  await database.listen(CHANNELS.queued, look);
  const looks = setInterval(look, LOOK_EVERY_MS);
  look();

  return {
    readers: lanes.map(({ reader }) => reader),
    /** Loads the OCR models ahead of the first share. */
    warmUp: () => void lanes[0]?.reader.warmUp().catch((err) => stopped || report(err)),
    /** Shares under way go back in the queue. */
    async stop() {
      stopped = true;
      clearInterval(looks);
      await looking;
      for (const { work } of lanes) work?.abandon.abort();
      await Promise.all(lanes.map(({ work }) => work?.done));
      for (const { reader, retirement } of lanes) {
        clearTimeout(retirement);
        reader.kill();
      }
    },
  };
}
