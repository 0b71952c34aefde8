import { integer, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "./columns";

/** What is known about the database itself, such as that it is a trial. */
export const facts = pgTable("facts", {
  key: text().primaryKey(),
  value: text().notNull(),
});

export const rateCounts = pgTable("rate_counts", {
  key: text().primaryKey(),
  count: integer().notNull(),
  resets_at: instant().notNull(),
});
