import type { Taste } from "@city-events/core";
import { eq, getTableColumns, type SQL } from "drizzle-orm";
import { only, type Db } from "../platform/database/db";
import { profiles, tasteAnswers } from "../platform/database/schema/people";

const { apple_subject, ...profileColumns } = getTableColumns(profiles);

/** What other users may see of someone. */
export const personColumns = {
  id: profiles.id,
  handle: profiles.handle,
  display_name: profiles.display_name,
};

async function findWhere(db: Db, condition: SQL) {
  const [profile] = await db.select(profileColumns).from(profiles).where(condition);
  return profile;
}

export const findProfile = (db: Db, id: string) => findWhere(db, eq(profiles.id, id));
export const findByEmail = (db: Db, email: string) => findWhere(db, eq(profiles.email, email));
export const findByApple = (db: Db, subject: string) => findWhere(db, eq(apple_subject, subject));

/** Nothing, when the handle, email or Apple account is taken. */
export async function insertProfile(db: Db, values: typeof profiles.$inferInsert) {
  const [profile] = await db
    .insert(profiles)
    .values(values)
    .onConflictDoNothing()
    .returning(profileColumns);
  return profile;
}

export async function updateProfile(
  db: Db,
  id: string,
  changes: Partial<typeof profiles.$inferInsert>,
) {
  return only(
    await db
      .update(profiles)
      .set({ id, ...changes })
      .where(eq(profiles.id, id))
      .returning(profileColumns),
  );
}

/** Makes one user's transactions take turns, for rules that count before they write. */
export async function lockProfile(tx: Db, id: string): Promise<void> {
  await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.id, id))
    .for("no key update");
}

export function listTastes(db: Db, userId: string): Promise<Taste[]> {
  return db
    .select({ key: tasteAnswers.key, value: tasteAnswers.value })
    .from(tasteAnswers)
    .where(eq(tasteAnswers.user_id, userId));
}

export async function replaceTastes(tx: Db, user_id: string, tastes: Taste[]): Promise<void> {
  await tx.delete(tasteAnswers).where(eq(tasteAnswers.user_id, user_id));
  if (tastes.length)
    await tx.insert(tasteAnswers).values(tastes.map((taste) => ({ user_id, ...taste })));
}
