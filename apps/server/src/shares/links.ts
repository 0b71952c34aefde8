import { cityInstant, type TicketLinkStatus } from "@city-events/core";
import { cleanLink } from "@city-events/reader/links";
import type { StoredDraft } from "../platform/database/schema/shares";
import type { Platform } from "../platform/platform";
import { checkTicketLinks } from "../ticket-links/check";
import { inTurns } from "./in-turns";

const ALL_CHECKS_TAKE_MS = 15_000;

export type LinkStatuses = Map<string, TicketLinkStatus>;

/** A status holds only for the very link, title and start that were checked. */
const keyOf = ({ ticket_url, title, date, start }: StoredDraft) =>
  JSON.stringify([ticket_url, title, date, start]);

/** Checks the ticket links that have no status yet. */
export async function checkLinks(ctx: Platform, drafts: StoredDraft[]): Promise<LinkStatuses> {
  const statuses: LinkStatuses = new Map();
  const byLink = new Map<string, { key: string; title: string; starts_at: Date }[]>();
  for (const draft of drafts) {
    const { ticket_url, title, date, start } = draft;
    if (!ticket_url || draft.ticket_link_status !== "none") continue;
    const [key, url] = [keyOf(draft), cleanLink(ticket_url)];
    statuses.set(key, url ? "mismatch" : "unreachable");
    if (!url || !title || !date) continue;
    const event = { key, title, starts_at: cityInstant(date, start ?? "12:00") };
    byLink.set(url, [...(byLink.get(url) ?? []), event]);
  }
  const signal = AbortSignal.timeout(ALL_CHECKS_TAKE_MS);
  await inTurns(byLink, async ([url, events]) => {
    const verdicts = await checkTicketLinks(ctx, url, events, signal);
    events.forEach(({ key }, index) => statuses.set(key, verdicts[index] ?? "unreachable"));
  });
  return statuses;
}

export const withLinkStatus = (draft: StoredDraft, statuses: LinkStatuses): StoredDraft => ({
  ...draft,
  ticket_link_status: statuses.get(keyOf(draft)) ?? draft.ticket_link_status,
});
