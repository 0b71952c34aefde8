import { fold, foldedWords } from "@city-events/core";
import { matchVenue } from "@city-events/reader";
import { LRUCache } from "lru-cache";
import type { Db } from "../platform/database/db";
import { listLiveVenues, liveVenuesVersion, type Place } from "./queries";

export interface Whereabouts {
  name: string | null;
  address: string | null;
}

const MOST_SUGGESTIONS = 20;

/** A fixed list of venues, to be looked up by id, by what a flyer prints or by what is typed. */
export class VenueList {
  private readonly byId: Map<string, Place>;
  private readonly matches = new LRUCache<string, string>({ max: 2000 });
  private searchable?: { venue: Place; name: string; words: string }[];

  constructor(readonly all: Place[]) {
    this.byId = new Map(all.map((venue) => [venue.id, venue]));
  }

  get(id: string): Place | undefined {
    return this.byId.get(id);
  }

  match({ name, address }: Whereabouts): Place | undefined {
    if (!name && !address) return undefined;
    const key = JSON.stringify([name, address]);
    const id = this.matches.get(key) ?? matchVenue({ name, address }, this.all)?.venue.id ?? "";
    this.matches.set(key, id);
    return this.get(id);
  }

  /** Names that start with the text, then those with its words, else the one it misspells. */
  suggest(text: string): Place[] {
    this.searchable ??= this.all.map((venue) => ({
      venue,
      name: fold(venue.name),
      words: ` ${fold([venue.name, ...venue.aliases, venue.address ?? ""].join(" "))}`,
    }));
    const typed = foldedWords(text);
    const start = typed.join(" ");
    const found = this.searchable
      .filter(({ words }) => typed.every((word) => words.includes(` ${word}`)))
      .sort((a, b) => Number(b.name.startsWith(start)) - Number(a.name.startsWith(start)))
      .slice(0, MOST_SUGGESTIONS)
      .map(({ venue }) => venue);
    const misspelled = found.length === 0 && this.match({ name: text, address: null });
    return misspelled ? [misspelled] : found;
  }
}

export type LiveVenues = (db: Db) => Promise<VenueList>;

/** Gives the same list, with the indexes built on it, until a live venue changes. */
export function rememberLiveVenues(): LiveVenues {
  let known: { version: string; list: VenueList } | undefined;
  return async (db) => {
    const version = await liveVenuesVersion(db);
    if (known?.version !== version)
      known = { version, list: new VenueList(await listLiveVenues(db)) };
    return known.list;
  };
}
