import { CsvError, parse } from "csv-parse";
import { parse as parseAtOnce } from "csv-parse/sync";
import { pace } from "../pace";
import { addRow, MOST_COLUMNS, type Table, type TableRow } from "./table";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN = { rows: 30, bytes: 65_536 };
const CHUNK_BYTES = 16_384;
const LENIENT = {
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  record_delimiter: ["\r\n", "\n", "\r"],
};

/** How many of the wanted fields a row names. */
type HeaderScore = (cells: string[]) => number;

/** The header is the row, under whichever delimiter, that names the most fields. */
function findHeader(bytes: Buffer, scoreOf: HeaderScore) {
  let best = { delimiter: ",", row: 0, headers: [] as string[], score: 0 };
  for (const delimiter of DELIMITERS) {
    const opening = parseAtOnce(bytes.subarray(0, HEADER_WITHIN.bytes), {
      ...LENIENT,
      delimiter,
      to: HEADER_WITHIN.rows,
      skip_records_with_error: true,
    });
    opening.forEach((cells, index) => {
      const headers = cells.slice(0, MOST_COLUMNS).map((cell) => cell.trim());
      const score = scoreOf(headers) + headers.filter(Boolean).length / (MOST_COLUMNS + 1);
      const beatsEarlierRow = Math.floor(score) > Math.floor(best.score);
      if (beatsEarlierRow || (best.score < 1 && score > best.score))
        best = { delimiter, row: index + 1, headers, score };
    });
  }
  return best;
}

function* chunksOf(bytes: Buffer) {
  for (let from = 0; from < bytes.length; from += CHUNK_BYTES)
    yield bytes.subarray(from, from + CHUNK_BYTES);
}

/** Null stands for a row whose quotes are broken. Reading goes on from the line after it. */
async function* recordsIn(bytes: Buffer, delimiter: string): AsyncGenerator<string[] | null> {
  const pause = pace();
  for (let rest = bytes; rest.length > 0;) {
    const records: string[][] = [];
    let readTo = 0;
    const parser = parse({
      ...LENIENT,
      delimiter,
      on_record(record, info) {
        records.push(record);
        readTo = info.bytes;
        return null;
      },
    });
    let failure: unknown;
    parser.on("error", (error) => (failure = error)).resume();
    const closed = new Promise((resolve) => parser.on("close", resolve));
    for (const chunk of chunksOf(rest)) {
      if (parser.errored) break;
      parser.write(chunk);
      yield* records.splice(0);
      await pause();
    }
    parser.end();
    await closed;
    yield* records;
    if (!failure) return;
    if (!(failure instanceof CsvError)) throw failure;
    yield null;
    const lineEnd = rest.indexOf("\n", readTo);
    rest = rest.subarray(lineEnd < 0 ? rest.length : lineEnd + 1);
  }
}

export async function readCsv(text: string, scoreOf: HeaderScore): Promise<Table> {
  const bytes = Buffer.from(text);
  const { delimiter, headers, row: headerRow } = findHeader(bytes, scoreOf);
  const names = new Set(headers.filter(Boolean).map((header) => header.toLowerCase()));
  // Files that were joined repeat their header, not always in the same columns.
  const isHeader = (cells: string[]) =>
    cells.every((cell) => !cell.trim() || names.has(cell.trim().toLowerCase())) &&
    cells.filter(Boolean).length >= names.size;
  const rows: TableRow[] = [];
  let row = 0;
  for await (const cells of recordsIn(bytes, delimiter)) {
    if (++row <= headerRow) continue;
    if (!cells) {
      addRow(rows, { row, message: "A quotation mark is never closed." });
      continue;
    }
    const width = cells.findLastIndex((cell) => cell.trim()) + 1;
    if (width === 0 || isHeader(cells)) continue;
    const message = `It has ${width} cells, but there are ${headers.length} columns. Put quotes around a cell that holds "${delimiter}".`;
    addRow(rows, width > headers.length ? { row, message } : { row, cells });
  }
  return { headers, rows };
}
