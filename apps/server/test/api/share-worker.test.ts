import { COULD_NOT_READ } from "@city-events/core";
import { eq, sql } from "drizzle-orm";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { shareJobs } from "../../src/platform/database/schema/shares";
import { claimNext, storeFindings } from "../../src/shares/reading/queue-queries";
import { startWorker, type WorkerOptions } from "../../src/shares/reading/worker";
import { ok } from "../support/client";
import { until } from "../support/process";
import { startTestServer, type TestServer } from "../support/server";
import { flyer, share, startShare, whenRead } from "../support/shares";

const text = "Cumbia Club\nFriday, March 12, 9 PM at Salt Cellar";
const carousel = (slides: number) =>
  Promise.all(
    Array.from({ length: slides }, (_, day) =>
      flyer("CUMBIA CLUB", `March ${10 + day}`, "9 PM", "at Salt Cellar"),
    ),
  );

let server: TestServer;
let workers: Awaited<ReturnType<typeof startWorker>>[] = [];

beforeAll(async () => void (server = await startTestServer({ flags: { reader: false } })));
afterEach(async () => {
  await Promise.all(workers.map((worker) => worker.stop()));
  workers = [];
  await server.ctx.db.delete(shareJobs);
});
afterAll(() => server.stop());

async function addWorker(options: WorkerOptions = { readers: 1 }) {
  workers.push(await startWorker(server.ctx, server.ctx.shareDesk.liveVenues, options));
  return workers.at(-1)!;
}

const jobs = () => server.ctx.db.select().from(shareJobs).orderBy(shareJobs.claimed_at);
const untilFirstDraft = (user, id: string) =>
  until("a draft", async () => (await ok(user.get(`/shares/${id}`))).drafts.length > 0);

test("a reader that hangs is killed, and the image stays as the poster", async () => {
  const user = await server.signIn();
  const [reader] = (await addWorker({ readers: 1, limitMs: 300 })).readers;
  await reader.warmUp();
  const hung = reader.pid!;
  process.kill(hung, "SIGSTOP");
  const read = await share(user, { images: await carousel(1) });
  expect(read).toMatchObject({ status: "failed", error: COULD_NOT_READ });
  expect(read.drafts).toMatchObject([{ title: null, poster_url: expect.any(String) }]);
  expect(() => process.kill(hung, 0)).toThrow();
});

test("a reader that crashes keeps the slides it read, and the next share gets a new one", async () => {
  const user = await server.signIn();
  const [reader] = (await addWorker()).readers;
  const id = await startShare(user, { images: await carousel(10) });
  await untilFirstDraft(user, id);
  process.kill(reader.pid!, "SIGKILL");
  const read = await whenRead(user, id);
  expect(read.status).toBe("ready");
  expect(read.drafts[0]).toMatchObject({ date: "2027-03-10", poster_url: expect.any(String) });
  expect(read.problems.at(-1)).toMatchObject({ slide: 10, code: "not_read" });
  expect(read.drafts.length + read.problems.length).toBe(10);
  expect((await share(user, { text })).drafts).toMatchObject([{ title: "Cumbia Club" }]);
});

test("a worker that is stopped hands its share to the next", async () => {
  const user = await server.signIn();
  const first = await addWorker();
  const id = await startShare(user, { images: await carousel(4) });
  await untilFirstDraft(user, id);
  await first.stop();
  expect(await jobs()).toMatchObject([{ status: "queued" }]);
  await addWorker();
  expect((await whenRead(user, id)).drafts).toHaveLength(4);
});

test("a dead worker's claim lapses, and what it writes late is ignored", async () => {
  const user = await server.signIn();
  const { db } = server.ctx;
  const id = await startShare(user, { text });
  const dead = (await claimNext(db))!;
  expect(await claimNext(db)).toBeUndefined();
  await db
    .update(shareJobs)
    .set({ claim_ends_at: sql`now() - interval '1 second'` })
    .where(eq(shareJobs.id, id));
  const next = (await claimNext(db))!;
  await storeFindings(db, dead, { ...dead, status: "failed" });
  expect(await jobs()).toMatchObject([{ status: "parsing", attempt: next.attempt }]);
});

test("users take turns, however many shares one has queued", async () => {
  const [busy, other] = [await server.signIn(), await server.signIn()];
  let last = "";
  for (let count = 0; count < 4; count++) last = await startShare(busy, { text });
  await startShare(other, { text });
  await addWorker();
  await whenRead(busy, last);
  expect((await jobs()).map(({ user_id }) => user_id)).toEqual(
    [busy, other, busy, busy, busy].map(({ id }) => id),
  );
});

test("one user's carousels never hold every reader", async () => {
  const [busy, other] = [await server.signIn(), await server.signIn()];
  const [reader] = (await addWorker({ readers: 2 })).readers;
  await reader.warmUp();
  process.kill(reader.pid!, "SIGSTOP");
  const images = await carousel(3);
  const ids = [await startShare(busy, { images }), await startShare(busy, { images })];
  expect((await share(other, { text })).status).toBe("ready");
  const statuses = ids.map(async (id) => (await ok(busy.get(`/shares/${id}`))).status);
  expect(await Promise.all(statuses)).toEqual(["parsing", "queued"]);
});
