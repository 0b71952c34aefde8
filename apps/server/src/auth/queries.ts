import type { Taste } from "@city-events/core";
import { and, eq, gt, inArray, lt, ne, sql } from "drizzle-orm";
import type { Db } from "../platform/database/db";
import {
  profiles,
  sessions,
  signInRequests,
  tasteAnswers,
  usedNonces,
} from "../platform/database/schema/people";

export const MOST_WRONG_CODES = 5;

const stillOpen = (now: Date) =>
  and(gt(signInRequests.expires_at, now), lt(signInRequests.wrong_codes, MOST_WRONG_CODES));

export async function insertSignInRequest(db: Db, request: typeof signInRequests.$inferInsert) {
  await db.insert(signInRequests).values(request);
}

/** Deleting is what makes a link single use, even when two requests race. */
export async function takeRequest(db: Db, tokenHash: string, now: Date) {
  const [request] = await db
    .delete(signInRequests)
    .where(and(eq(signInRequests.token_hash, tokenHash), stillOpen(now)))
    .returning();
  return request;
}

export function lockOpenRequests(tx: Db, email: string, now: Date) {
  return tx
    .select()
    .from(signInRequests)
    .where(and(eq(signInRequests.email, email), stillOpen(now)))
    .orderBy(signInRequests.token_hash)
    .for("update");
}

export async function countWrongCode(tx: Db, tokenHashes: string[]) {
  await tx
    .update(signInRequests)
    .set({ wrong_codes: sql`${signInRequests.wrong_codes} + 1` })
    .where(inArray(signInRequests.token_hash, tokenHashes));
}

/** False when the nonce has been used before. */
export async function spendNonce(db: Db, nonce: typeof usedNonces.$inferInsert) {
  return (await db.insert(usedNonces).values(nonce).onConflictDoNothing().returning()).length > 0;
}

export async function insertSession(db: Db, session: typeof sessions.$inferInsert) {
  await db.insert(sessions).values(session);
}

export async function findSession(db: Db, tokenHash: string) {
  const tastes = sql<Taste[]>`(
    select coalesce(json_agg(json_build_object('key', key, 'value', value)), '[]')
    from ${tasteAnswers} where ${tasteAnswers.user_id} = ${profiles.id})`;
  const [session] = await db
    .select({ id: profiles.id, role: profiles.role, last_used_at: sessions.last_used_at, tastes })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.user_id))
    .where(eq(sessions.token_hash, tokenHash));
  return session;
}

export async function touchSession(db: Db, tokenHash: string, now: Date) {
  await db.update(sessions).set({ last_used_at: now }).where(eq(sessions.token_hash, tokenHash));
}

export async function deleteSession(db: Db, tokenHash: string) {
  await db.delete(sessions).where(eq(sessions.token_hash, tokenHash));
}

export async function deleteExpired(db: Db, now: Date, unusedSince: Date) {
  await db.delete(signInRequests).where(lt(signInRequests.expires_at, now));
  await db.delete(usedNonces).where(lt(usedNonces.expires_at, now));
  await db.delete(sessions).where(lt(sessions.last_used_at, unusedSince));
}

/** Makes the listed addresses editors, and nobody else. */
export async function syncEditors(db: Db, emails: string[]) {
  const role = sql`case when ${inArray(profiles.email, emails)} then 'editor' else 'user' end`;
  await db.update(profiles).set({ role }).where(ne(profiles.role, role));
}
