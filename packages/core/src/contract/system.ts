import { z } from "zod";
import { Timestamp } from "./common";
import { endpoint } from "./endpoint";

export const systemEndpoints = {
  health: endpoint({
    method: "get",
    path: "/health",
    summary: "Whether the server is ready, and its clock",
    access: "public",
    response: z.object({ ok: z.literal(true), now: Timestamp, demo: z.boolean() }),
  }),
};
