import { endpoints } from "@city-events/core";
import { sql } from "drizzle-orm";
import { route } from "../http/route";
import { Refusal } from "../platform/errors";

export const systemRoutes = [
  route(endpoints.system.health, async ({ ctx }) => {
    await ctx.db.execute(sql`select 1`).catch(() => {
      throw new Refusal(503, "unavailable", "The database is not answering.");
    });
    return { ok: true as const, now: ctx.now(), demo: ctx.config.demo };
  }),
];
