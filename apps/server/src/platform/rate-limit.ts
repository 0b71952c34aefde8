import { MINUTE } from "@city-events/core";
import { lt, sql } from "drizzle-orm";
import type { Clock } from "./clock";
import { only, type Db } from "./database/db";
import { rateCounts } from "./database/schema/system";
import { Refusal } from "./errors";
import { sha256 } from "./secrets";

export interface RateLimit {
  /** Plural, as it reads in "Too many shares." */
  what: string;
  most: number;
  minutes: number;
}

/** Counts one use by `who`, or refuses with a 429. Call it outside any transaction. */
export type Limiter = (limit: RateLimit, who: string) => Promise<void>;

export const rateKey = (limit: RateLimit, who: string) =>
  sha256(`${limit.what}/${limit.minutes}/${who}`);

/** Counts live in the database, so that they hold across replicas and restarts. */
export function createLimiter(db: Db, clock: Clock): Limiter {
  return async (limit, who) => {
    const now = clock();
    const lapsed = sql`${rateCounts.resets_at} <= ${now.toISOString()}`;
    const { count, resets_at } = only(
      await db
        .insert(rateCounts)
        .values({
          key: rateKey(limit, who),
          count: 1,
          resets_at: new Date(now.getTime() + limit.minutes * MINUTE),
        })
        .onConflictDoUpdate({
          target: rateCounts.key,
          set: {
            count: sql`case when ${lapsed} then 1 else ${rateCounts.count} + 1 end`,
            resets_at: sql`case when ${lapsed} then excluded.resets_at else ${rateCounts.resets_at} end`,
          },
        })
        .returning(),
    );
    if (count <= limit.most) return;
    const seconds = Math.ceil((resets_at.getTime() - now.getTime()) / 1000);
    const message = `Too many ${limit.what}. Try again in ${Math.ceil(seconds / 60)} min.`;
    throw new Refusal(429, "rate_limited", message, { retryAfterSeconds: seconds });
  };
}

export async function deleteLapsedCounts(db: Db, now: Date): Promise<void> {
  await db.delete(rateCounts).where(lt(rateCounts.resets_at, now));
}
