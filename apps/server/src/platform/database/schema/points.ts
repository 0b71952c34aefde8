import type { PointReason } from "@city-events/core";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { id, instant } from "./columns";
import { ownedBy } from "./people";

export const pointEntries = pgTable(
  "point_entries",
  {
    id: id(),
    user_id: ownedBy(),
    reason: text().$type<PointReason>().notNull(),
    amount: integer().notNull(),
    ref_id: uuid().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.user_id, table.at),
    uniqueIndex()
      .on(table.reason, table.ref_id)
      .where(sql`${table.amount} > 0`),
  ],
);
