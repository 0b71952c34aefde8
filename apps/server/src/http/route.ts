import type { Endpoint, EndpointOutput, ParsedInput } from "@city-events/core";
import type { Viewer } from "../auth/viewers";
import type { Context } from "../context";

/** An answer may hold a Date wherever the contract has a string. */
type Answer<T> = T extends string
  ? string extends T
    ? T | Date
    : T
  : T extends object
    ? { [K in keyof T]: Answer<T[K]> }
    : T;

export type Call<E extends Endpoint = Endpoint> = ParsedInput<E> & {
  ctx: Context;
  viewer: E["access"] extends "user" | "editor" ? Viewer : Viewer | null;
  /** The caller's network address, for rate limits. */
  address: () => string;
  /** Aborts when the caller hangs up, for a request that is held open. */
  hangUp: () => AbortSignal;
};

export type Outcome<E extends Endpoint> = Answer<EndpointOutput<E>> | Response;

export interface Route {
  endpoint: Endpoint;
  handle: (call: never) => unknown;
}

/** Joins an endpoint to its handler, which gets a caller with access and input that is valid. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Outcome<E> | Promise<Outcome<E>>,
): Route {
  return { endpoint, handle };
}
