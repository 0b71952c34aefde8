import { endpoints, RefusalBody } from "@city-events/core";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ok } from "../support/client";
import { dumpTables } from "../support/dump";
import { liveIn } from "../support/lived-in";
import { idsIn, requestsFor } from "../support/requests";
import { EDITOR_EMAIL, startTestServer } from "../support/server";

let server, document, ids;
beforeAll(async () => {
  server = await startTestServer({ flags: { testPayments: true } });
  await liveIn(server);
  document = await ok(server.anonymous.get("/openapi.json"));
  ids = idsIn(await dumpTables(server.ctx.db));
});
afterAll(() => server.stop());

test.each([
  ["random", false, 11],
  ["malformed", true, 12],
])(
  "%s input to every route gets an answer in its contract, and never a 5xx",
  async (_, malformed, seed) => {
    const faults = [];
    for (const { name, method, operation, requests } of requestsFor(document, { ids, malformed })) {
      const [subject, action] = name.split(".");
      const { response } = endpoints[subject][action];
      const email = operation.description
        ? EDITOR_EMAIL
        : name === "profile.remove"
          ? undefined
          : "owner@example.com";
      const caller = await server.signIn(email);
      for (const { path, body } of fc.sample(requests, { seed, numRuns: 40 })) {
        const answer = await caller[method](path, body);
        const contract = answer.status < 300 ? response : RefusalBody;
        if (answer.status >= 500 || contract?.safeParse(answer.body).success === false)
          faults.push({ name, path, body, answer: answer.body });
      }
    }
    expect(faults).toEqual([]);
  },
);

test("a body that is not what it claims to be is refused on every route", async () => {
  const { token } = await server.editor();
  const bodies = [
    ["application/json", "[".repeat(100_000)],
    ["multipart/form-data; boundary=x", "--x\r\nnonsense"],
    ["text/plain", "\ufffd"],
  ];
  for (const { name, method, operation, requests } of requestsFor(document, {
    ids,
    malformed: false,
  })) {
    const [{ path }] = fc.sample(requests, { seed: 1, numRuns: 1 });
    for (const [type, body] of operation.requestBody ? bodies : []) {
      const headers = { Authorization: `Bearer ${token}`, "Content-Type": type };
      expect(
        (await fetch(`${server.url}/api${path}`, { method: method.toUpperCase(), headers, body }))
          .status,
        name,
      ).toBe(400);
    }
  }
});
