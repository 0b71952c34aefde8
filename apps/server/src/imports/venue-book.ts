import { distanceMeters, fold, pointOf } from "@city-events/core";
import { randomUUID } from "node:crypto";
import type { Details } from "../platform/database/schema/imports";
import { BadRow, quoted } from "./cells";
import { changeTo, isBlank, where, withoutBlanks, type Change, type Known } from "./merge";
import type { VenueValues } from "./venue-row";

const SAME_PLACE_METERS = 250;

const nameKey = (name: string) => fold(name).replace(/^the /, "") || name;
const houseNumber = ({ address }: Details) => /(?:^|, )(\d+)\w? \w/.exec(String(address))?.[1];
const pointIn = ({ lat, lng }: Details) =>
  typeof lat === "number" && typeof lng === "number" ? pointOf({ lat, lng }) : null;

/** Undefined when the two say too little to tell. */
function isSamePlace(a: Details, b: Details): boolean | undefined {
  const [here, there] = [pointIn(a), pointIn(b)];
  const [number, other] = [houseNumber(a), houseNumber(b)];
  if (number && number === other) return true;
  if (here && there) return distanceMeters(here, there) < SAME_PLACE_METERS;
  return number && other ? false : undefined;
}

/** The catalog's venues by name, with the changes that an import has yet to write. */
export class VenueBook {
  private readonly byName = new Map<string, Set<Known>>();
  private readonly changes = new Map<string, Change>();

  constructor(venues: Known[]) {
    for (const venue of venues) this.list(venue);
  }

  /** Under its imported name too, so that a venue that was renamed is not added again. */
  private list(venue: Known): void {
    for (const name of [venue.current.name, venue.imported.name, venue.current.aliases].flat()) {
      if (typeof name !== "string") continue;
      const key = nameKey(name);
      this.byName.set(key, (this.byName.get(key) ?? new Set<Known>()).add(venue));
    }
  }

  /** Branches of a chain share a name, and are told apart by place. */
  private find(row: VenueValues): Known | undefined {
    const named = [...(this.byName.get(nameKey(row.name)) ?? [])];
    const here = named.find(
      ({ current, imported }) => isSamePlace(row, current) || isSamePlace(row, imported),
    );
    if (here) return here;
    const possible = named.filter(({ current }) => isSamePlace(row, current) !== false);
    const preferences: ((venue: Known) => boolean)[] = [
      ({ current }) => current.status === "live",
      ({ current }) => nameKey(String(current.name)) === nameKey(row.name),
      ({ current }) => !!row.neighborhood_id && current.neighborhood_id === row.neighborhood_id,
    ];
    const [best, rival] = preferences.reduce(
      (rest, fits) => (rest.some(fits) ? rest.filter(fits) : rest),
      possible,
    );
    if (rival) throw new BadRow(`Several venues are called ${quoted(row.name)}. Add its address.`);
    return best;
  }

  private record(venue: Known, change: Change): void {
    const earlier = this.changes.get(venue.id);
    const before = earlier
      ? earlier.before && { ...change.before, ...earlier.before }
      : change.before;
    this.changes.set(venue.id, {
      id: venue.id,
      before,
      after: { ...earlier?.after, ...change.after },
    });
    Object.assign(venue.current, change.after);
    Object.assign(venue.imported, change.after);
    this.list(venue);
  }

  /** Finds, adds or updates the row's venue. Unless `mayReplace`, only its blanks are filled. */
  take(row: VenueValues, mayReplace: (id: string) => boolean) {
    const found = this.find(row);
    const { is_partner: _, name, ...details } = row;
    if (!found || found.withdrawn) {
      const id = found?.id ?? randomUUID();
      const venue = Object.assign(found ?? {}, {
        id,
        current: { status: "live" },
        imported: {},
        withdrawn: false,
      });
      this.record(venue, { id, before: null, after: withoutBlanks({ name, ...details }) });
      return { id, outcome: "created" } as const;
    }
    if (found.current.status !== "live") return { id: found.id, outcome: "removed" } as const;
    const offered = mayReplace(found.id)
      ? details
      : where(details, (column) => isBlank(found.current[column]));
    const change = changeTo(found, offered);
    if (change) this.record(found, change);
    if (!found.imported.name) {
      const own = { name: found.current.name };
      this.record(found, { id: found.id, before: own, after: own });
    }
    return { id: found.id, outcome: change ? "updated" : "skipped" } as const;
  }

  takeChanges(): Change[] {
    const changes = [...this.changes.values()];
    this.changes.clear();
    return changes;
  }
}
