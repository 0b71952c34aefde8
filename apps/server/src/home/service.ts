import {
  tonightSpan,
  weekendSpan,
  type Home,
  type Point,
  type TasteProfile,
} from "@city-events/core";
import type { Context } from "../context";
import { cardOfEvent, type IndexedEvent } from "../search/index/items";
import { pickForRightNow } from "./right-now";

const SHELF_LENGTH = 20;

export async function home(ctx: Context, tastes: TasteProfile, here: Point | null): Promise<Home> {
  const catalog = await ctx.catalogIndex.current();
  const now = ctx.now().getTime();

  /** On a busy night the shelf holds what is still to start. What is under way fills any room left. */
  function shelf(soonestFirst: IndexedEvent[]) {
    const started = soonestFirst.findLastIndex((event) => event.starts_at < now) + 1;
    const from = Math.max(0, Math.min(started, soonestFirst.length - SHELF_LENGTH));
    return {
      items: soonestFirst
        .slice(from, from + SHELF_LENGTH)
        .map((event) => cardOfEvent(event, tastes)),
    };
  }

  return {
    right_now: { items: pickForRightNow(catalog, tastes, here, now), located: here !== null },
    tonight: shelf(catalog.eventsStarting(tonightSpan(now), now)),
    weekend: shelf(catalog.eventsStarting(weekendSpan(now), now)),
    hosted: shelf(catalog.hostedEvents(now)),
  };
}
