import { IMPORT_LIMITS, type ImportKind } from "@city-events/core";
import { isCalendar } from "@city-events/reader/calendar";
import { isUtf8 } from "node:buffer";
import { matchColumns, missingFields, type ColumnChoices } from "../columns";
import { readIcs } from "./calendar";
import { readCsv } from "./csv";
import { readJson } from "./json";
import { badFile, type Table } from "./table";

/** The content decides the format, whatever the file is called. */
export async function readTable(
  file: Blob,
  kind: ImportKind,
  choices: ColumnChoices,
  now: Date,
): Promise<Table> {
  if (file.size > IMPORT_LIMITS.megabytes * 2 ** 20)
    throw badFile(`The file is larger than ${IMPORT_LIMITS.megabytes} MB. Split it.`);
  const bytes = Buffer.from(await file.arrayBuffer());
  if (!isUtf8(bytes) || bytes.includes(0))
    throw badFile('The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".');
  const text = new TextDecoder().decode(bytes);
  const content = text.trim();
  if (!content) throw badFile("The file is empty.");
  if (isCalendar(content)) return readIcs(content, kind, now);
  if (/^(?:\{|\[\s*[[\]{"\dn])/.test(content)) return readJson(content, kind);
  return readCsv(text, (cells) => {
    const columns = matchColumns(kind, cells, choices);
    // A complete header cannot be outscored, so a row of data below it is never taken for one.
    const isComplete = missingFields(kind, columns).length === 0;
    return isComplete ? 100 + Math.min(columns.size, 2) : columns.size;
  });
}
