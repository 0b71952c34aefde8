import { IMPORT_KINDS } from "@city-events/core";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  serial,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { id, instant } from "./columns";
import { creditedTo } from "./people";

const count = () => integer().notNull().default(0);

/** Some columns of an event or venue, as JSON holds them. */
export type Details = Record<string, unknown>;

export const imports = pgTable("imports", {
  id: id(),
  serial: serial(),
  kind: text({ enum: IMPORT_KINDS }).notNull(),
  file_name: text().notNull(),
  created: count(),
  updated: count(),
  skipped: count(),
  refused: count(),
  venues_created: count(),
  created_by: creditedTo(),
  created_at: instant().notNull(),
  undone_at: instant(),
});

/** What each import wrote. It is how an edit is told from an import, and what an undo reverses. */
export const importedItems = pgTable(
  "imported_items",
  {
    import_id: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: "cascade" }),
    kind: text({ enum: IMPORT_KINDS }).notNull(),
    item_id: uuid().notNull(),
    /** Null when the import added the item. */
    before: jsonb().$type<Details>(),
    after: jsonb().$type<Details>().notNull(),
    /** An undo marked it removed, where it would have deleted it had nobody saved it. */
    withdrawn: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.import_id, table.kind, table.item_id] }),
    index().on(table.item_id),
  ],
);
