import { POINTS, tierProgress, type PointReason } from "@city-events/core";
import { eq, sql } from "drizzle-orm";
import { only, type Db } from "../platform/database/db";
import { profiles } from "../platform/database/schema/people";
import { pointEntries } from "../platform/database/schema/points";

/** Pays once for each reason and item, and gives the amount paid. */
export async function awardPoints(
  tx: Db,
  award: { user_id: string; reason: PointReason; ref_id: string; at: Date },
): Promise<number> {
  const amount = POINTS[award.reason];
  const [entry] = await tx
    .insert(pointEntries)
    .values({ ...award, amount })
    .onConflictDoNothing()
    .returning();
  if (!entry) return 0;
  const user = eq(profiles.id, award.user_id);
  const { points } = only(
    await tx
      .update(profiles)
      .set({ points: sql`${profiles.points} + ${amount}` })
      .where(user)
      .returning(),
  );
  await tx
    .update(profiles)
    .set({ tier: tierProgress(points).tier })
    .where(user);
  return amount;
}
