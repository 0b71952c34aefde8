import { IMPORT_LIMITS, type RowMessage } from "@city-events/core";
import { malformed } from "../../platform/errors";

export type TableRow = { row: number; cells: string[] } | RowMessage;

/** Any file, as rows of text under headers. */
export interface Table {
  headers: string[];
  rows: TableRow[];
}

export const MOST_COLUMNS = 1000;

export const badFile = (message: string) => malformed(message, "file");

export function addRow(rows: TableRow[], row: TableRow): void {
  if (rows.push(row) > IMPORT_LIMITS.rows)
    throw badFile(
      `The file has more than ${IMPORT_LIMITS.rows.toLocaleString("en-US")} rows. Split it.`,
    );
}
