import { and, eq, max, notExists, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { setImmediate } from "node:timers/promises";
import type { Db } from "../../platform/database/db";
import { shareJobs, shareUploads, type ShareJob } from "../../platform/database/schema/shares";
import { announce, nextVersion } from "../queries";

/** A claim that its worker does not renew within this time passes to another. */
export const CLAIM_SECONDS = 10;
const claimEnd = sql`now() + ${CLAIM_SECONDS} * interval '1 second'`;

export type Claim = Pick<ShareJob, "id" | "attempt">;
export type Findings = Pick<
  ShareJob,
  "status" | "error" | "drafts_json" | "problems_json" | "slides_read"
>;

const isParsing = eq(shareJobs.status, "parsing");
const held = ({ id, attempt }: Claim) =>
  and(eq(shareJobs.id, id), eq(shareJobs.attempt, attempt), isParsing);

/** Users take turns: each has one share read at a time, and who was served longest ago goes first. */
export async function claimNext(db: Db): Promise<ShareJob | undefined> {
  const sibling = alias(shareJobs, "sibling");
  const sameUser = eq(sibling.user_id, shareJobs.user_id);
  const beingRead = db
    .select({ id: sibling.id })
    .from(sibling)
    .where(and(sameUser, eq(sibling.status, "parsing"), sql`${sibling.claim_ends_at} > now()`));
  const lastServed = db
    .select({ at: max(sibling.claimed_at) })
    .from(sibling)
    .where(sameUser);
  const next = db
    .select({ id: shareJobs.id })
    .from(shareJobs)
    .where(
      and(
        sql`${shareJobs.status} in ('queued', 'parsing')`,
        sql`coalesce(${shareJobs.claim_ends_at} <= now(), true)`,
        notExists(beingRead),
      ),
    )
    .orderBy(sql`(${lastServed}) nulls first`, shareJobs.queued_at)
    .limit(1)
    .for("update", { skipLocked: true });
  const [job] = await db
    .update(shareJobs)
    .set({
      status: "parsing",
      attempt: sql`${shareJobs.attempt} + 1`,
      claimed_at: sql`now()`,
      claim_ends_at: claimEnd,
    })
    .where(sql`${shareJobs.id} = (${next})`)
    .returning();
  return job;
}

/** False when the claim has passed to another worker, or the share is gone. */
export async function renewClaim(db: Db, claim: Claim): Promise<boolean> {
  const renewed = await db
    .update(shareJobs)
    .set({ claim_ends_at: claimEnd })
    .where(held(claim))
    .returning({ id: shareJobs.id });
  return renewed.length > 0;
}

/** Puts one share back in the queue, or with no claim every share that is being read. */
export async function requeue(db: Db, claim?: Claim) {
  await db
    .update(shareJobs)
    .set({ status: "queued", claim_ends_at: null })
    .where(claim ? held(claim) : isParsing);
}

export async function listUploads(db: Db, shareId: string): Promise<Uint8Array[]> {
  const uploads: Uint8Array[] = [];
  const slides = await db
    .select({ slide: shareUploads.slide })
    .from(shareUploads)
    .where(eq(shareUploads.share_id, shareId))
    .orderBy(shareUploads.slide);
  // One at a time, since the embedded database works on the event loop.
  for (const { slide } of slides) {
    const rows = await db
      .select({ bytes: shareUploads.bytes })
      .from(shareUploads)
      .where(and(eq(shareUploads.share_id, shareId), eq(shareUploads.slide, slide)));
    uploads.push(...rows.map(({ bytes }) => bytes));
    await setImmediate();
  }
  return uploads;
}

export function storeFindings(db: Db, claim: Claim, findings: Findings) {
  return db.transaction(async (tx) => {
    const stored = await tx
      .update(shareJobs)
      .set({ ...findings, version: nextVersion })
      .where(held(claim))
      .returning({ id: shareJobs.id });
    if (stored.length === 0) return;
    if (findings.status !== "parsing")
      await tx.delete(shareUploads).where(eq(shareUploads.share_id, claim.id));
    await announce(tx, "changed", claim.id);
  });
}
