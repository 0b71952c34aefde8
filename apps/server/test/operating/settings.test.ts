import { expect, test } from "vitest";
import { clientAddress } from "../../src/http/client-address";
import { floodGuard } from "../../src/http/flood-guard";
import { readConfig } from "../../src/platform/config";
import { createLog } from "../../src/platform/log";
import { startServer } from "../../src/server";

test("by default it listens on loopback, with no demo and no test payments", () => {
  expect(readConfig({}, {})).toMatchObject({
    host: "127.0.0.1",
    port: 4000,
    demo: false,
    testPayments: false,
    rateLimits: true,
    trustedProxies: [],
  });
});

test("--memory and --demo leave a real database alone", () => {
  const env = { DATABASE_URL: "postgres://127.0.0.1/real" };
  expect(
    [{ memory: true }, { demo: true }, {}].map((flags) => readConfig(flags, env).databaseUrl),
  ).toEqual([undefined, undefined, env.DATABASE_URL]);
});

test.each([
  ["DATABASE_URL", "mysql://x"],
  ["EDITOR_EMAILS", "a@example.com; b"],
  ["SMTP_URL", "mail.example.com"],
  ["PUBLIC_URL", "https://example.com/app"],
  ["PUBLIC_URL", "example"],
  ["FETCH_ONLY", "example.com"],
  ["RATE_LIMITS", "no"],
  ["TRUSTED_PROXIES", "nginx"],
])("a bad %s stops start-up with its name", (name, value) => {
  expect(() => readConfig({}, { [name]: value })).toThrow(new RegExp(`^${name}: `));
});

test.each([
  ["port", "http"],
  ["port", "70000"],
  ["now", "tonight"],
])("a bad --%s stops start-up with its name", (flag, value) => {
  expect(() => readConfig({ [flag]: value }, {})).toThrow(new RegExp(`^--${flag}: `));
});

test.each([
  [{ host: "0.0.0.0" }, {}, /^SMTP_URL/],
  [{}, { PUBLIC_URL: "https://events.example" }, /^SMTP_URL/],
  [{ host: "0.0.0.0" }, { SMTP_URL: "smtp://127.0.0.1:1" }, /^PUBLIC_URL/],
])(
  "a server that others can reach needs real mail and links: %j %j",
  async (flags, env, message) => {
    await expect(startServer(readConfig(flags, env))).rejects.toThrow(message);
  },
);

test("a forwarded address counts only from a configured proxy", () => {
  expect(clientAddress("203.0.113.9", "198.51.100.1", [])).toBe("203.0.113.9");
  expect(
    clientAddress("::ffff:10.0.0.2", "192.0.2.7, 198.51.100.1, 10.0.0.3", ["10.0.0.0/8"]),
  ).toBe("198.51.100.1");
  expect(clientAddress("127.0.0.1", "2001:db8:1:2:3:4:5:6", ["127.0.0.1"])).toBe("2001:db8:1:2::");
});

test("a runaway client is refused until the minute ends, and others are not", () => {
  let now = 0;
  const count = floodGuard(2, () => now);
  for (const who of ["runaway", "runaway"]) count(who);
  expect(() => count("runaway")).toThrow("Too many requests");
  expect(() => count("other")).not.toThrow();
  now = 60_000;
  expect(() => count("runaway")).not.toThrow();
});

test("a failed query is logged as JSON, without its parameters", async () => {
  const { DrizzleQueryError } = await import("drizzle-orm");
  const lines = [];
  createLog("info", { write: (line) => lines.push(line) }).error(
    { err: new DrizzleQueryError("select $1", ["25.8013"], new Error("disk full")) },
    "failed",
  );
  expect(JSON.parse(lines[0]).err).toMatchObject({ query: "select $1", message: "disk full" });
  expect(lines[0]).not.toContain("25.8013");
});
