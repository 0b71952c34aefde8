import { once } from "node:events";
import { readdirSync, statSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { expect, test } from "vitest";
import { apiClient, ok } from "../support/client";
import { runCommand, scratchFolder, serve, until } from "../support/process";

test("a second process is refused, even while the first is paused, and so is a trial flag on real data", async () => {
  const data = join(scratchFolder(), "a-long-name-".repeat(12));
  const first = await serve([], { data });
  first.child.kill("SIGSTOP");
  const second = await runCommand(["serve", "--port", "0", "--data", data]);
  first.child.kill("SIGCONT");
  expect(second).toMatchObject({ code: 1, output: expect.stringContaining("in use by another") });
  expect(await first.stop()).toBe(0);
  const trial = await runCommand(["serve", "--port", "0", "--data", data, "--test-payments"]);
  expect(trial).toMatchObject({ code: 1, output: expect.stringContaining("holds real data") });
});

test("kill -9 during writes loses nothing that was acknowledged, and a restart works at once", async () => {
  const first = await serve();
  const user = await first.signIn();
  const acknowledged = [];
  const writers = [0, 1, 2, 3].map(async (writer) => {
    for (let n = 0; n < 50; n++) {
      const answer = await user.post("/collections", { name: `${writer}.${n}` }).catch(() => null);
      if (!answer) return;
      if (acknowledged.push(answer.body.id) === 40) first.child.kill("SIGKILL");
    }
  });
  await Promise.all(writers);
  const second = await serve([], { data: first.data });
  const { items } = await ok(apiClient(second.url, user.token).get("/collections"));
  expect(acknowledged.length).toBeGreaterThanOrEqual(40);
  expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  await second.stop();
});

test("SIGTERM finishes the request under way, and takes no new one", async () => {
  const server = await serve(["--memory"]);
  const { token } = await server.signIn();
  const slow = request(`${server.url}/api/collections`, {
    method: "POST",
    headers: { Authorization: `Bearer ${token}`, Expect: "100-continue" },
  });
  await once(slow, "continue");
  const exited = server.stop();
  await until("the port to close", () =>
    server.anonymous.get("/health").then(
      () => false,
      () => true,
    ),
  );
  slow.end(JSON.stringify({ name: "Just in time" }));
  const [response] = await once(slow, "response");
  response.resume();
  expect([response.statusCode, await exited]).toEqual([200, 0]);
});

test("with no SMTP, mail is printed and kept in an owner-only file, and its link ignores the Host header", async () => {
  const server = await serve(["--memory"]);
  const ask = request(`${server.url}/api/auth/magic-link`, {
    method: "POST",
    headers: { Host: "other.example" },
  });
  await once(ask.end(JSON.stringify({ email: "guest@example.com" })), "response");
  const [name] = readdirSync(join(server.data, "mail"));
  expect(statSync(join(server.data, "mail", name)).mode & 0o777).toBe(0o600);
  expect(server.takeMail("guest@example.com")).toContain(`${server.url}/sign-in?token=`);
  await until("the mail to be printed", () =>
    server.output().includes("Mail to guest@example.com"),
  );
  await server.stop();
});
