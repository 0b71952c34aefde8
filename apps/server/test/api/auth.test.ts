import { DAY, MINUTE } from "@city-events/core";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { apiClient, codeIn, ok, tokenIn } from "../support/client";
import { dumpTables } from "../support/dump";
import { EDITOR_EMAIL, NOW, startTestServer } from "../support/server";

let server, email;
beforeAll(async () => {
  server = await startTestServer({
    env: {
      RATE_LIMITS: "on",
      PUBLIC_URL: "https://events.example",
      SMTP_URL: "smtp://127.0.0.1:1",
    },
  });
});
beforeEach(() => {
  server.setNow(NOW);
  email = `maria.${crypto.randomUUID()}@example.com`;
});
afterAll(() => server.stop());

async function ask(typed = email, headers = {}) {
  expect((await server.anonymous.post("/auth/magic-link", { email: typed }, headers)).status).toBe(
    202,
  );
  const { text } = server.mails.at(-1);
  return { text, token: tokenIn(text), code: codeIn(text) };
}
const signIn = (body) => server.anonymous.post("/auth/session", body);
const later = (ms) => server.setNow(Date.parse(NOW) + ms);

test("a link signs in once, even when raced, and ends its code", async () => {
  const { token, code } = await ask();
  const answers = await Promise.all([signIn({ token }), signIn({ token })]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
  expect((await signIn({ email, code })).status).toBe(401);
});

test("a code signs in to the same account however the address is typed", async () => {
  const first = await ok(signIn({ token: (await ask()).token }));
  const { code } = await ask(` ${email.toUpperCase()} `);
  const second = await ok(signIn({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` }));
  expect(second.profile).toMatchObject({
    id: first.profile.id,
    role: "user",
    points: 0,
    tier: 1,
    quiz_done: false,
  });
  expect(second.profile.handle).toMatch(/^maria\d{4}$/);
});

test("links last 15 minutes", async () => {
  const [early, late] = [await ask(), await ask()];
  later(15 * MINUTE - 1);
  expect((await signIn({ token: early.token })).status).toBe(200);
  later(15 * MINUTE);
  expect([
    (await signIn({ token: late.token })).status,
    (await signIn({ email, code: late.code })).status,
  ]).toEqual([401, 401]);
});

test.each([
  [4, 200],
  [5, 401],
])("after %i wrong codes the right one gets %i", async (tries, status) => {
  const { code } = await ask();
  const wrong = code === "000000" ? "000001" : "000000";
  await Promise.all(Array.from({ length: tries }, () => signIn({ email, code: wrong })));
  expect((await signIn({ email, code })).status).toBe(status);
});

test("mail to one address is limited, and the limit lapses", async () => {
  for (let sent = 0; sent < 10; sent++) await ask();
  const refused = await server.anonymous.post("/auth/magic-link", { email });
  expect([refused.status, refused.headers.get("Retry-After")]).toEqual([429, "900"]);
  later(15 * MINUTE);
  await ask();
});

test("the link comes from the settings, and a GET does not use it up", async () => {
  const { text, token } = await ask(email, { "X-Forwarded-Host": "other.example" });
  expect(text).toContain(`https://events.example/sign-in?token=${token}`);
  await fetch(`${server.url}/sign-in?token=${token}`);
  expect((await signIn({ token })).status).toBe(200);
});

test("tokens are neither stored nor logged", async () => {
  const [used, unused] = [await ask(), await ask()];
  const session = await ok(signIn({ token: used.token }));
  await ok(apiClient(server.url, session.token).get("/profile"));
  const written = JSON.stringify([await dumpTables(server.ctx.db), server.logs]);
  for (const secret of [used.token, unused.token, session.token, `"${unused.code}"`])
    expect(written).not.toContain(secret);
});

test("signing out ends that session at once, and no other", async () => {
  const [phone, laptop] = [await server.signIn(email), await server.signIn(email)];
  await ok(phone.get("/profile"));
  await ok(phone.delete("/auth/session"));
  expect([(await phone.get("/profile")).status, (await laptop.get("/profile")).status]).toEqual([
    401, 200,
  ]);
});

test("a session that is unused for 90 days ends", async () => {
  const user = await server.signIn(email);
  later(91 * DAY);
  expect((await user.get("/profile")).status).toBe(401);
});

test("editors come from the settings", async () => {
  expect((await ok((await server.signIn(EDITOR_EMAIL)).get("/profile"))).role).toBe("editor");
});

test("the quiz is stored in one spelling, and a skip is not a quiz", async () => {
  const user = await server.signIn();
  expect(await ok(user.post("/profile/skip-quiz"))).toMatchObject({
    quiz_done: false,
    quiz_seen: true,
  });
  const answers = [
    { key: "activity", value: "Salsa" },
    { key: "day", value: "Sat" },
    { key: "neighborhood", value: "sobe" },
    { key: "budget", value: 2 },
  ];
  expect((await ok(user.put("/profile/tastes", { answers }))).quiz_done).toBe(true);
  const stored = (await ok(user.get("/profile/tastes"))).answers.map(
    ({ key, value }) => `${key}:${value}`,
  );
  expect(stored.sort()).toEqual([
    "activity:salsa",
    "budget:2",
    "day:saturday",
    "genre:salsa",
    "neighborhood:South Beach",
  ]);
  expect(
    (await user.put("/profile/tastes", { answers: [{ key: "budget", value: "9" }] })).status,
  ).toBe(400);
});
