import { POINTS, TIERS, type PointReason } from "@city-events/core";
import { and, desc, eq, sql } from "drizzle-orm";
import type { Db } from "../platform/database/db";
import { profiles } from "../platform/database/schema/people";
import { pointEntries } from "../platform/database/schema/points";

interface Award {
  user_id: string;
  reason: PointReason;
  ref_id: string;
  at: Date;
}

const tierStarts = sql.raw(`array[${TIERS.map(({ from }) => from).join()}]`);

/** The only writer of points, so that a total is always the sum of its entries. */
async function enter(tx: Db, entry: Award & { amount: number; turn: number }): Promise<number> {
  const [written] = await tx.insert(pointEntries).values(entry).onConflictDoNothing().returning();
  if (!written) return 0;
  const points = sql`${profiles.points} + ${entry.amount}`;
  await tx
    .update(profiles)
    .set({ points, tier: sql`width_bucket(${points}, ${tierStarts})` })
    .where(eq(profiles.id, entry.user_id));
  return entry.amount;
}

/** Pays once for each reason and item, and gives the amount paid. */
export const awardPoints = (tx: Db, award: Award) =>
  enter(tx, { ...award, amount: POINTS[award.reason], turn: 0 });

/** Takes an award back or, if it was taken back, pays it again. */
export async function reverseAward(tx: Db, award: Award): Promise<void> {
  const [last] = await tx
    .select()
    .from(pointEntries)
    .where(and(eq(pointEntries.reason, award.reason), eq(pointEntries.ref_id, award.ref_id)))
    .orderBy(desc(pointEntries.turn))
    .limit(1);
  if (last) await enter(tx, { ...award, amount: -last.amount, turn: last.turn + 1 });
}
