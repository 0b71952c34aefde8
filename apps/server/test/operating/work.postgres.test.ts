import { expect, test } from "vitest";
import { shareJobs } from "../../src/platform/database/schema/shares";
import { launch, runCommand, until } from "../support/process";
import { NOW, startTestServer } from "../support/server";
import { share } from "../support/shares";

test("two workers on one server read each share once", async () => {
  const server = await startTestServer({ flags: { reader: false, now: NOW } });
  const env = { DATABASE_URL: server.databaseUrl };
  const workers = [1, 2].map(() => launch(["work", "--readers", "1", "--now", NOW], { env }));
  await until("the workers", () => workers.every(({ output }) => output().includes("reading")));

  const days = Array.from({ length: 12 }, (_, index) => 10 + index);
  const shares = await Promise.all(
    days.map(async (day) =>
      share(await server.signIn(), { text: `Salsa Social\nMarch ${day}, 9 PM` }),
    ),
  );
  expect(shares.map(({ drafts }) => drafts[0].date)).toEqual(days.map((day) => `2027-03-${day}`));
  const jobs = await server.ctx.db.select().from(shareJobs);
  expect(jobs.map(({ attempt }) => attempt)).toEqual(days.map(() => 1));
  expect(await Promise.all(workers.map(({ stop }) => stop()))).toEqual([0, 0]);
  await server.stop();
});

test("a worker with no PostgreSQL server says what it needs", async () => {
  expect(await runCommand(["work"])).toMatchObject({
    code: 1,
    output: expect.stringMatching(/^DATABASE_URL: required/),
  });
});
