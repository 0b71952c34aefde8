import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Question, Verdict } from "./judge-thread";

const MOST_MS_A_PAGE = 10_000;
const MOST_HEAP_MB = 512;

// A thread does not inherit the loader that runs a checkout's TypeScript.
const BOOT = `
  const { url } = require("node:worker_threads").workerData;
  async function loadTypeScript() {
    const api = require("node:module").createRequire(url).resolve("tsx/esm/api");
    (await import(require("node:url").pathToFileURL(api.replace(/cjs$/, "mjs")))).register();
  }
  Promise.resolve(url.endsWith(".ts") && loadTypeScript()).then(() => import(url));
`;

let thread: Worker | undefined;
let queue: Promise<unknown> = Promise.resolve();

async function startThread(): Promise<Worker> {
  const { THREAD_URL } = await import("./judge-thread");
  const worker = new Worker(BOOT, {
    eval: true,
    execArgv: [],
    workerData: { judgesTicketPages: true, url: THREAD_URL },
    resourceLimits: { maxOldGenerationSizeMb: MOST_HEAP_MB },
  });
  await once(worker, "message");
  return worker;
}

async function ask(question: Question): Promise<Verdict> {
  const worker = (thread ??= await startThread());
  worker.postMessage(question);
  try {
    const [verdict] = await once(worker, "message", {
      signal: AbortSignal.timeout(MOST_MS_A_PAGE),
    });
    worker.unref();
    return verdict;
  } catch {
    thread = undefined;
    await worker.terminate();
    return "unreachable";
  }
}

/** Reads pages one at a time in a thread of their own, so that none can stall the API. */
export function judgePage(question: Question): Promise<Verdict> {
  const verdict = queue.then(() => ask(question));
  queue = verdict.catch(() => {});
  return verdict;
}
