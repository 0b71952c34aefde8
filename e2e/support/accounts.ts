import { randomUUID } from "node:crypto";
import { ok } from "../../apps/server/test/support/client";
import type { TestServer } from "./server";

/** `call("POST", "/collections", { name })`. It throws on a refusal. */
export type Call = (method: string, path: string, body?: unknown) => Promise<any>;

export interface Account {
  email: string;
  token: string;
  id: string;
  handle: string;
  call: Call;
}

export interface AccountOptions {
  email?: string;
  name?: string;
  /** The quiz is skipped unless it is answered here, or left "unseen". */
  quiz?: { key: string; value: string }[] | "unseen";
}

export const newEmail = () => `u${randomUUID().slice(0, 8)}@example.com`;

export async function requestMail(server: TestServer, email: string) {
  await ok(server.anonymous.post("/auth/magic-link", { email }));
  return server.nextMail(email);
}

/** Signs in through the API, with no browser. */
export async function createAccount(server: TestServer, options: AccountOptions = {}) {
  const { email = newEmail(), name, quiz } = options;
  const client = await server.signIn(email);
  const call: Call = (method, path, body) => ok(client[method.toLowerCase() as "get"](path, body));
  if (name) await call("PATCH", "/profile", { display_name: name });
  if (Array.isArray(quiz)) await call("PUT", "/profile/tastes", { answers: quiz });
  else if (!quiz) await call("POST", "/profile/skip-quiz");
  return {
    email,
    token: client.token!,
    id: client.id,
    handle: client.handle,
    call,
  } satisfies Account;
}
