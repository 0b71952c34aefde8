import { CITY, type Instant } from "@city-events/core";
import { FetchFailure } from "../platform/outbound/fetcher";
import type { Platform } from "../platform/platform";
import { judgePage } from "./judge";
import type { Verdict } from "./judge-thread";

export interface TicketLink {
  url: string;
  title: string;
  starts_at: Instant;
}

/** Fetches the link and says whether it sells this event. Call it outside any transaction. */
export async function checkTicketLink(
  { fetcher }: Pick<Platform, "fetcher">,
  { url, title, starts_at }: TicketLink,
  signal?: AbortSignal,
): Promise<Verdict> {
  try {
    const { bytes } = await fetcher.get(url, { signal });
    const event = { title, starts_at: new Date(starts_at).toISOString(), zone: CITY.zone };
    return await judgePage({ bytes, event });
  } catch (error) {
    if (error instanceof FetchFailure) return "unreachable";
    throw error;
  }
}
