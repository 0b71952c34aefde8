import type { ImportKind, ImportReport } from "@city-events/core";
import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { catalogWrite } from "../catalog/queries";
import type { Db } from "../platform/database/db";
import type { Platform } from "../platform/platform";
import { planEvents, planVenues, type Run } from "./batch";
import { parseColumnChoices, requireColumns } from "./columns";
import { putsDayFirst } from "./dates";
import { readTable } from "./files/read-table";
import { badFile } from "./files/table";
import type { Known } from "./merge";
import { listVenues, saveImport, venuesVersion, writeChanges } from "./queries";
import { VenueBook } from "./venue-book";

/** Small enough that a request never waits long behind a batch. */
export const BATCH_ROWS = 250;

export interface ImportRequest {
  kind: ImportKind;
  file: Blob;
  fileName: string;
  map?: string;
  dryRun?: boolean;
  editorId?: string;
  onProgress?: (done: number, total: number) => void;
}

async function openVenueBook(db: Db): Promise<VenueBook> {
  const venues: Known[] = [];
  for (;;) {
    const page = await listVenues(db, venues.at(-1)?.id, BATCH_ROWS);
    if (page.length === 0) return new VenueBook(venues);
    venues.push(...page);
    await nextTurn();
  }
}

async function startRun({ kind, file, map, dryRun = false }: ImportRequest, now: Date) {
  const choices = parseColumnChoices(kind, map);
  const { headers, rows } = await readTable(file, kind, choices, now);
  const columns = requireColumns(kind, headers, choices);
  if (rows.length === 0) throw badFile("The file has no rows.");
  const used = new Set([...columns.values()].flat());
  const dateColumns = [...(columns.get("starts_at") ?? []), ...(columns.get("ends_at") ?? [])];
  const dates = rows.flatMap((row) =>
    "cells" in row ? dateColumns.map((at) => row.cells[at] ?? "") : [],
  );
  const report: ImportReport = {
    id: null,
    dry_run: dryRun,
    created: 0,
    updated: 0,
    skipped: 0,
    refused: 0,
    venues_created: 0,
    problems: [],
    warnings: [],
    columns: Object.fromEntries(
      [...columns].map(([field, found]) => [field, found.map((at) => headers[at]).join(", ")]),
    ),
    ignored_columns: headers.filter((header, at) => header && !used.has(at)),
  };
  const habits = { now, dayFirstElsewhere: putsDayFirst(dates) };
  const run: Run = { kind, columns, habits, report, seen: new Set() };
  return { run, rows };
}

/** Each batch commits with its record, so an import that is cut short can be repeated or undone. */
export async function importFile(
  { db, now }: Platform,
  request: ImportRequest,
): Promise<ImportReport> {
  const { kind, dryRun, fileName, editorId, onProgress } = request;
  const stamp = { importId: randomUUID(), now: now() };
  const { run, rows } = await startRun(request, stamp.now);
  const { report } = run;
  let version = await venuesVersion(db);
  let book = await openVenueBook(db);

  async function plan(from: Db, batch: typeof rows) {
    if (kind === "venues") planVenues(run, book, batch);
    const events = kind === "events" ? await planEvents(from, run, book, batch) : [];
    return { venues: book.takeChanges(), events };
  }

  async function load(tx: Db, batch: typeof rows) {
    if ((await venuesVersion(tx)) !== version) book = await openVenueBook(tx);
    const { venues, events } = await plan(tx, batch);
    if (venues.length + events.length > 0) report.id = stamp.importId;
    if (!report.id) return;
    const { id, created, updated, skipped, refused, venues_created } = report;
    const file_name = fileName.replaceAll("\0", "").slice(0, 200).toWellFormed();
    const counts = { created, updated, skipped, refused, venues_created };
    await saveImport(tx, {
      id,
      kind,
      file_name,
      ...counts,
      created_by: editorId,
      created_at: stamp.now,
    });
    await writeChanges(tx, { ...stamp, kind: "venues" }, venues);
    await writeChanges(tx, { ...stamp, kind: "events" }, events);
    version = await venuesVersion(tx);
  }

  for (let done = 0; done < rows.length; done += BATCH_ROWS) {
    onProgress?.(done, rows.length);
    const batch = rows.slice(done, done + BATCH_ROWS);
    await (dryRun ? plan(db, batch) : catalogWrite(db, (tx) => load(tx, batch)));
    await nextTurn();
  }
  onProgress?.(rows.length, rows.length);
  return report;
}
