import type { ImportKind, UndoReport } from "@city-events/core";
import { setImmediate as nextTurn } from "node:timers/promises";
import { catalogWrite } from "../catalog/queries";
import type { Db } from "../platform/database/db";
import { againstRule, notFound } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { isSame, where } from "./merge";
import { CHANGEABLE, findImport, findKnown, updateItems } from "./queries";
import { BATCH_ROWS } from "./service";
import { closeItems, listImported, markUndone, takeOut } from "./undo-queries";

type Imported = Awaited<ReturnType<typeof listImported>>;

/** Puts back each earlier value, unless the imported one has been changed since. */
async function restore(tx: Db, kind: ImportKind, items: Imported): Promise<number> {
  const known = await findKnown(
    tx,
    kind,
    items.map(({ item_id }) => item_id),
  );
  const current = new Map(known.map((item) => [item.id, item.current]));
  const changes = items
    .map(({ item_id: id, before, after }) => ({
      id,
      after: where(
        before ?? {},
        (column) =>
          CHANGEABLE[kind].includes(column) && isSame(current.get(id)?.[column], after[column]),
      ),
    }))
    .filter(({ after }) => Object.keys(after).length > 0);
  await updateItems(tx, kind, changes);
  return changes.length;
}

async function undoBatch(
  tx: Db,
  id: string,
  kind: ImportKind,
  items: Imported,
  report: UndoReport,
) {
  const changed = items.filter(({ before }) => before);
  const added = items
    .filter(({ before, withdrawn }) => !before && !withdrawn)
    .map(({ item_id }) => item_id);
  const { deleted, withdrawn } = await takeOut(tx, kind, added);
  report.restored += await restore(tx, kind, changed);
  report.removed += deleted.length + withdrawn.length;
  report.kept += added.length - deleted.length - withdrawn.length;
  const forgotten = [...deleted, ...changed.map(({ item_id }) => item_id)];
  await closeItems(tx, id, kind, { forgotten, withdrawn });
}

export async function undoImport({ db, now }: Platform, id: string): Promise<UndoReport> {
  const record = await findImport(db, id);
  if (!record) throw notFound("import");
  if (record.undone_at) throw againstRule("already_undone", "That import is already undone.");
  const report = { removed: 0, restored: 0, kept: 0 };
  for (const kind of ["events", "venues"] as const) {
    let lastId: string | undefined;
    do {
      const afterId = lastId;
      lastId = await catalogWrite(db, async (tx) => {
        const items = await listImported(tx, id, kind, afterId, BATCH_ROWS);
        await undoBatch(tx, id, kind, items, report);
        return items.at(-1)?.item_id;
      });
      await nextTurn();
    } while (lastId);
  }
  await markUndone(db, id, now());
  return report;
}
