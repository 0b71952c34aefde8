import { expect, test } from "vitest";
import { apiClient, ok } from "../support/client";
import { serve, until } from "../support/process";
import { NOW } from "../support/server";
import { flyer, startShare, whenRead } from "../support/shares";

test("a share that is being read when the server is killed is read after a restart", async () => {
  const first = await serve(["--now", NOW]);
  const user = await first.signIn();
  const titles = ["Cumbia Club", "Jazz Brunch", "Trivia Night"];
  const images = await Promise.all(
    titles.map((title, day) => flyer(title, `March ${10 + day}`, "9 PM")),
  );
  const id = await startShare(user, { images });
  await until("the reading", async () => (await ok(user.get(`/shares/${id}`))).status !== "queued");
  await first.stop("SIGKILL");

  const second = await serve(["--now", NOW], { data: first.data });
  const read = await whenRead(apiClient(second.url, user.token), id);
  expect(read.drafts.map(({ title }) => title)).toEqual(titles);
  expect(await second.stop()).toBe(0);
});
