import { anyOf, list, matchesOf, pattern, type Span, spanOf } from "./spans";

export interface LinkMention extends Span {
  url: string;
}

const ENDINGS = anyOf(list("com, org, net, edu, gov, co, io, fm, ly, ee, ma, me, us, vip, live, events, link, app, uk, es, ar, mx, tv, info"));
const LINK = pattern`(?:https?://|www\.)[^\s<>"]+|(?<![\w@.-])(?:[a-z0-9-]{1,63}\.){1,4}${ENDINGS}(?![\w@-])(?:/[^\s<>"]*)?`;
const TRACKING = /^(?:utm[_-].*|igsh|igshid|fbclid|gclid|aff|mibextid|mc_[ce]id|_gl)$/i;
const APP_STORE = /^(?:apps\.apple\.com|itunes\.apple\.com|play\.google\.com)$/;
const NOT_TICKETS = /(?:^|\.)(?:instagram|tiktok|twitter|x|youtube|youtu|spotify|soundcloud|myspace|whatsapp|wa|maps\.\w+|goo)\.\w+(?:\.gl)?$/;
const TICKET_SELLER = /eventbrite|dice\.fm|ticket|tix|shotgun|posh\.vip|ra\.co|lu\.ma|luma\.com|partiful|meetup|axs\.com|feverup|boleto|entrada|rsvp/;

/** An http or https address without its tracking parameters, or null when it is not one. */
export function cleanLink(written: string): string | null {
  const address = /^[a-z][a-z+.-]*:(?!\d)/i.test(written) ? written : `https://${written}`;
  if (!URL.canParse(address)) return null;
  const url = new URL(address);
  if (!/^https?:$/.test(url.protocol)) return null;
  for (const key of [...url.searchParams.keys()]) if (TRACKING.test(key)) url.searchParams.delete(key);
  return url.href;
}

/** `text` is the line as written, since paths are case-sensitive, and `lower` its plain form. */
export function findLinkMentions(text: string, lower: string): LinkMention[] {
  return matchesOf(lower, LINK).flatMap((match) => {
    const { from, to } = spanOf(match);
    const written = text.slice(from, to).replace(/[^\w/=#%-]{1,8}$/, "");
    const url = cleanLink(written);
    return url ? [{ from, to: from + written.length, url }] : [];
  });
}

export const isStoreLink = (url: string) => APP_STORE.test(new URL(url).hostname);
export const isTicketSeller = (url: string) => TICKET_SELLER.test(url.toLowerCase());

/** Not a profile, a map or an app to install. */
export function couldSellTickets(url: string): boolean {
  return !isStoreLink(url) && !NOT_TICKETS.test(new URL(url).hostname);
}
