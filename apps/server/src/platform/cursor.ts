import type { z } from "zod";
import { malformed } from "./errors";

export const writeCursor = (position: unknown) =>
  Buffer.from(JSON.stringify(position)).toString("base64url");

export function readCursor<T extends z.ZodType>(
  schema: T,
  cursor: string | undefined,
): z.output<T> | undefined {
  try {
    return cursor === undefined
      ? undefined
      : schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw malformed("cursor: Use the next_cursor of an earlier answer.", "cursor");
  }
}

/** `rows` was fetched with a limit one higher, to learn whether another page follows. */
export function toPage<Row>(rows: Row[], limit: number, positionOf: (row: Row) => unknown) {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    next_cursor: last === undefined ? null : writeCursor(positionOf(last)),
  };
}
