import { z } from "zod";

/** One route of the API. The server validates with it, the app calls with it, OpenAPI lists it. */
export interface Endpoint {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Under `/api`, with parameters as `{name}`. */
  path: string;
  summary: string;
  /** `optional` also answers those who are signed out. */
  access: "public" | "optional" | "user" | "editor";
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Multipart fields. One that may repeat is declared with `repeated`. */
  form?: z.ZodObject;
  /** The largest body, where it is not the default. */
  maxBytes?: number;
  status?: 200 | 202;
  /** Absent for an answer that is not JSON. */
  response?: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(definition: E) => definition;

type Part = "params" | "query" | "body" | "form";

/** What a caller passes. */
export type EndpointInput<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler receives. */
export type ParsedInput<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type EndpointOutput<E extends Endpoint> = z.output<E["response"]>;
