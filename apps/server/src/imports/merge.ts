import { isDeepStrictEqual } from "node:util";
import type { Details } from "../platform/database/schema/imports";

/** An event or venue that is there, with the values that imports last gave it. */
export interface Known {
  id: string;
  current: Details;
  imported: Details;
  withdrawn: boolean;
}

/** What one import does to one event or venue. */
export interface Change {
  id: string;
  /** Null for one that is added. */
  before: Details | null;
  after: Details;
}

export const isBlank = (value: unknown) =>
  value == null || (Array.isArray(value) && value.length === 0);

export const isSame = (a: unknown, b: unknown) =>
  (isBlank(a) && isBlank(b)) || isDeepStrictEqual(a, b);

export const where = (
  details: Details,
  keep: (column: string, value: unknown) => boolean,
): Details =>
  Object.fromEntries(Object.entries(details).filter(([column, value]) => keep(column, value)));

export const withoutBlanks = (details: Details) => where(details, (_, value) => !isBlank(value));

/** A value that differs from the one last imported is somebody's edit, and stays. */
export function changeTo({ id, current, imported }: Known, offered: Details): Change | undefined {
  const after = where(
    withoutBlanks(offered),
    (column, value) => !isSame(value, current[column]) && isSame(current[column], imported[column]),
  );
  const before = Object.fromEntries(Object.keys(after).map((column) => [column, current[column]]));
  return Object.keys(after).length > 0 ? { id, before, after } : undefined;
}
