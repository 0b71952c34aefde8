import { cityInstant, type TicketLinkStatus } from "@city-events/core";
import { cleanLink } from "@city-events/reader/links";
import { LRUCache } from "lru-cache";
import type { StoredDraft } from "../platform/database/schema/shares";
import type { Fetched, Fetcher } from "../platform/outbound/fetcher";
import { checkTicketLink } from "../ticket-links/check";

const CHECKS_AT_ONCE = 4;
const ALL_CHECKS_TAKE_MS = 15_000;
const PAGES_REMEMBERED = 12;

export type LinkStatuses = Map<string, TicketLinkStatus>;

/** For one share: a page that is read, and then checked for each of its events, is fetched once. */
export function fetchingOnce(fetcher: Fetcher, signal?: AbortSignal): Fetcher {
  const fetches = new LRUCache<string, Promise<Fetched>>({ max: PAGES_REMEMBERED });
  return {
    get(url, options) {
      const fetched =
        fetches.get(url) ?? fetcher.get(url, { ...options, signal: signal ?? options?.signal });
      fetches.set(url, fetched);
      return fetched;
    },
  };
}

/** A status holds only for the very link, title and start that were checked. */
const keyOf = ({ ticket_url, title, date, start }: StoredDraft) =>
  JSON.stringify([ticket_url, title, date, start]);

async function statusOf(fetcher: Fetcher, draft: StoredDraft, signal: AbortSignal) {
  const { title, date, start } = draft;
  const url = cleanLink(draft.ticket_url ?? "");
  if (!url || signal.aborted) return "unreachable";
  if (!title || !date) return "mismatch";
  const starts_at = cityInstant(date, start ?? "12:00");
  return checkTicketLink({ fetcher }, { url, title, starts_at }, signal);
}

/** Checks the ticket links that have no status yet. */
export async function checkLinks(fetcher: Fetcher, drafts: StoredDraft[]): Promise<LinkStatuses> {
  const waiting = drafts.filter((draft) => draft.ticket_url && draft.ticket_link_status === "none");
  const statuses: LinkStatuses = new Map();
  const signal = AbortSignal.timeout(ALL_CHECKS_TAKE_MS);
  async function checkInTurn() {
    for (let draft = waiting.shift(); draft; draft = waiting.shift())
      statuses.set(keyOf(draft), await statusOf(fetcher, draft, signal));
  }
  await Promise.all(Array.from({ length: CHECKS_AT_ONCE }, checkInTurn));
  return statuses;
}

export const withLinkStatus = (draft: StoredDraft, statuses: LinkStatuses): StoredDraft => ({
  ...draft,
  ticket_link_status: statuses.get(keyOf(draft)) ?? draft.ticket_link_status,
});
