import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from "jose";
import { createHash, randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ok } from "../support/client";
import { EDITOR_EMAIL, NOW, startTestServer } from "../support/server";

const APP_ID = "com.example.cityevents";
const seconds = Date.parse(NOW) / 1000;
let server, keys;

beforeAll(async () => {
  keys = await generateKeyPair("RS256");
  const appleKeys = createLocalJWKSet({ keys: [await exportJWK(keys.publicKey)] });
  server = await startTestServer({
    env: { APP_ID, APPLE_TEAM_ID: "ABCDE12345" },
    swaps: { appleKeys },
  });
});
afterAll(() => server.stop());

async function credential(claims = {}, key = keys.privateKey) {
  const nonce = randomUUID();
  const identity_token = await new SignJWT({
    iss: "https://appleid.apple.com",
    aud: APP_ID,
    sub: randomUUID(),
    exp: seconds + 600,
    nonce: createHash("sha256").update(nonce).digest("hex"),
    ...claims,
  })
    .setProtectedHeader({ alg: "RS256" })
    .sign(key);
  return { identity_token, nonce };
}
const signIn = (body) => server.anonymous.post("/auth/apple", body);

test("an Apple account keeps its profile, with the name given the first time", async () => {
  const first = await ok(
    signIn({ ...(await credential({ sub: "001" })), display_name: "Sample Person" }),
  );
  const second = await ok(signIn(await credential({ sub: "001" })));
  expect(second.profile).toMatchObject({ id: first.profile.id, display_name: "Sample Person" });
});

test.each([
  ["issuer", { iss: "https://other.example" }],
  ["audience", { aud: "com.example.other" }],
  ["expiry", { exp: seconds - 1 }],
  ["missing expiry", { exp: undefined }],
  ["nonce", { nonce: "0".repeat(64) }],
])("a wrong %s is refused", async (_, claims) => {
  expect((await signIn(await credential(claims))).status).toBe(401);
});

test("another key's signature, nonsense and a second use are refused", async () => {
  expect(
    (await signIn(await credential({}, (await generateKeyPair("RS256")).privateKey))).status,
  ).toBe(401);
  const once = await credential();
  expect((await signIn({ ...once, identity_token: "nonsense" })).status).toBe(401);
  expect([(await signIn(once)).status, (await signIn(once)).status]).toEqual([200, 401]);
});

test("only a verified email links to an account, or makes an editor", async () => {
  const editor = await server.editor();
  const unverified = await ok(
    signIn(await credential({ email: EDITOR_EMAIL, email_verified: "false" })),
  );
  expect(unverified.profile).toMatchObject({ role: "user", email: null });
  const verified = await ok(
    signIn(await credential({ email: EDITOR_EMAIL, email_verified: "true" })),
  );
  expect(verified.profile.id).toBe(editor.id);
});

test("the server vouches for the phone app, so that the mail's link opens it", async () => {
  const wellKnown = (name) => fetch(`${server.url}/.well-known/${name}`);
  const { applinks } = await (await wellKnown("apple-app-site-association")).json();
  expect(applinks.details).toEqual([
    { appIDs: [`ABCDE12345.${APP_ID}`], components: [{ "/": "/sign-in" }] },
  ]);
  expect((await wellKnown("assetlinks.json")).status).toBe(404);
});
