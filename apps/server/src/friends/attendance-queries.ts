import type { AttendanceState, EventDetail } from "@city-events/core";
import { and, eq, sql } from "drizzle-orm";
import { only, type Db } from "../platform/database/db";
import { attendance } from "../platform/database/schema/friends";

const FRIENDS_SHOWN = 12;

type Plans = Pick<EventDetail, "attendance" | "friends_going" | "friends_going_count">;

/** The user's own answer for an event, and which of their friends are going. */
export async function findPlans(db: Db, eventId: string, userId: string): Promise<Plans> {
  const { rows } = await db.execute<Plans>(sql`
    with going as (
      select user_id from attendance where event_id = ${eventId} and state = 'going'
      intersect
      select b_id from friendships where a_id = ${userId} and state = 'accepted'
    ), shown as (
      select id, handle, display_name from profiles
      where id in (select user_id from going order by user_id limit ${FRIENDS_SHOWN})
    )
    select
      (select state from attendance where event_id = ${eventId} and user_id = ${userId}) as attendance,
      (select coalesce(json_agg(shown order by display_name), '[]') from shown) as friends_going,
      (select count(*)::int from going) as friends_going_count`);
  return only(rows);
}

export async function setAttendance(
  db: Db,
  user_id: string,
  event_id: string,
  state: AttendanceState | null,
) {
  await (state
    ? db
        .insert(attendance)
        .values({ user_id, event_id, state })
        .onConflictDoUpdate({ target: [attendance.event_id, attendance.user_id], set: { state } })
    : db
        .delete(attendance)
        .where(and(eq(attendance.event_id, event_id), eq(attendance.user_id, user_id))));
}
