import { afterAll, beforeAll, expect, test } from "vitest";
import { apiClient, ok, WYNWOOD } from "../support/client";
import { buy, HOSTED } from "../support/payments";
import { startPostgres } from "../support/postgres";
import { EDITOR_EMAIL, serve, until } from "../support/process";

let postgres, one, two, editor, venue;

beforeAll(async () => {
  postgres = await startPostgres();
  const start = () =>
    serve(["--test-payments", "--no-reader", "--now", "2027-03-05T12:00"], {
      env: { DATABASE_URL: postgres.url, RATE_LIMITS: "on" },
    });
  // Started together on an empty database, so that they also race to migrate it.
  [one, two] = await Promise.all([start(), start()]);
  editor = await one.signIn(EDITOR_EMAIL);
  venue = await ok(editor.post("/venues", { name: "Café Marea", ...WYNWOOD }));
});
afterAll(async () => {
  await Promise.all([one.stop(), two.stop()]);
  postgres.remove();
});

const on = (replica, user) => apiClient(replica.url, user.token);
const addEvent = (replica, fields) =>
  on(replica, editor).post("/events", {
    venue_id: venue.id,
    starts_at: "2027-03-06T20:00",
    ...fields,
  });
const found = async (replica, q) => (await on(replica, editor).get(`/search?q=${q}`)).body.total;

test("a write on one replica becomes searchable on the other, and so does its removal", async () => {
  const { id } = await ok(addEvent(one, { title: "Cumbia Club" }));
  await until("the event", () => found(two, "cumbia"), 10);
  await ok(on(two, editor).post(`/events/${id}/cancel`));
  await until("its removal", async () => (await found(one, "cumbia")) === 0, 10);
  expect([await found(one, "cumbia"), await found(two, "cumbia")]).toEqual([0, 0]);
});

test("neither replica misses one of many writes that race on both", async () => {
  await Promise.all(
    Array.from({ length: 80 }, (_, n) => ok(addEvent([one, two][n % 2], { title: `Bolero ${n}` }))),
  );
  await until(
    "every event",
    async () => (await found(one, "bolero")) + (await found(two, "bolero")) >= 160,
    10,
  );
  expect([await found(one, "bolero"), await found(two, "bolero")]).toEqual([80, 80]);
});

test("a sign-out on one replica ends the session that the other remembers", async () => {
  const user = await one.signIn();
  await ok(on(two, user).get("/search"));
  await ok(user.delete("/auth/session"));
  await expect
    .poll(async () => (await on(two, user).get("/search")).status, { timeout: 10_000 })
    .toBe(401);
});

test("a rate limit holds across both", async () => {
  const ask = (n) =>
    [one, two][n % 2].anonymous.post("/auth/magic-link", { email: "keen@example.com" });
  const answers = await Promise.all(Array.from({ length: 16 }, (_, n) => ask(n)));
  expect(
    [202, 429].map((status) => answers.filter((answer) => answer.status === status).length),
  ).toEqual([10, 6]);
});

test("seats hold across both", async () => {
  const event = await ok(addEvent(one, { title: "Trivia", ...HOSTED, capacity: 7 }));
  const buyers = await Promise.all(
    Array.from({ length: 40 }, (_, n) => [one, two][n % 2].signIn()),
  );
  const orders = await Promise.all(buyers.map((buyer) => buy(buyer, event)));
  expect(orders.filter(({ body }) => body.status === "paid")).toHaveLength(7);
  expect((await ok(editor.get(`/events/${event.id}`))).sold).toBe(7);
});

test("when PostgreSQL restarts under them, they say so, recover, and lose nothing acknowledged", async () => {
  const acknowledged = [];
  const statuses = new Set();
  let writing = true;
  const writers = [one, two].map(async (replica, writer) => {
    for (let n = 0; writing && n < 5000; n++) {
      const { status, body } = await addEvent(replica, { title: `Guaracha ${writer} ${n}` });
      statuses.add(status);
      if (status === 200) acknowledged.push(body.id);
    }
  });
  await until("some writes", () => acknowledged.length > 10);
  postgres.stop("immediate");
  await until("a refusal", () => statuses.has(503));
  expect((await one.anonymous.get("/health")).status).toBe(503);
  postgres.start();
  const beforeRecovery = acknowledged.length;
  await until("more writes", () => acknowledged.length > beforeRecovery + 10);
  writing = false;
  await Promise.all(writers);

  expect([...statuses].sort()).toEqual([200, 503]);
  for (const id of acknowledged) await ok(on(two, editor).get(`/events/${id}`));
  for (const replica of [one, two]) {
    await until(
      "the index to catch up",
      async () => (await found(replica, "guaracha")) >= acknowledged.length,
      10,
    );
  }
});
