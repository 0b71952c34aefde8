import { randomUUID } from "node:crypto";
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

function caller(server: TestServer, token?: string): Call {
  return async (method, path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
    return JSON.parse(text);
  };
}

export async function requestMail(server: TestServer, email: string) {
  await caller(server)("POST", "/auth/magic-link", { email });
  return server.nextMail(email);
}

/** Signs in through the API, with no browser. */
export async function createAccount(server: TestServer, options: AccountOptions = {}) {
  const { email = newEmail(), name, quiz } = options;
  const mail = await requestMail(server, email);
  const { token, profile } = await caller(server)("POST", "/auth/session", { token: mail.token });
  const call = caller(server, token);
  if (name) await call("PATCH", "/profile", { display_name: name });
  if (Array.isArray(quiz)) await call("PUT", "/profile/tastes", { answers: quiz });
  else if (!quiz) await call("POST", "/profile/skip-quiz");
  return { email, token, id: profile.id, handle: profile.handle, call } satisfies Account;
}
