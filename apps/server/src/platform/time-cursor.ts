import { Id, PAGE_SIZE, Timestamp } from "@city-events/core";
import { asc, desc, sql, type Column } from "drizzle-orm";
import { z } from "zod";
import { readCursor, toPage } from "./cursor";

const Position = z.tuple([Timestamp.startsWith("2"), Id]);

/** The parts of a query for one page of rows in order of a time, and the page that its rows make. */
export function pagedByTime(
  direction: "oldest first" | "latest first",
  [time, id]: [Column, Column],
  cursor: string | undefined,
) {
  const from = readCursor(Position, cursor);
  const [order, beyond] = direction === "oldest first" ? [asc, sql`>`] : [desc, sql`<`];
  return {
    where: from && sql`(${time}, ${id}) ${beyond} (${from[0]}, ${from[1]})`,
    orderBy: [order(time), order(id)],
    limit: PAGE_SIZE + 1,
    of: <Row extends { id: string }>(rows: Row[], timeOf: (row: Row) => Date) =>
      toPage(rows, PAGE_SIZE, (row) => [timeOf(row), row.id]),
  };
}
