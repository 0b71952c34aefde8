import type { ImportReport, RowMessage } from "@city-events/core";
import { useState } from "react";
import { Row, RowGroup } from "@/components/rows";
import { plural } from "@/lib/plural";

const AT_A_TIME = 50;

function RowMessages({ label, rows, note }: { label: string; rows: RowMessage[]; note?: string }) {
  const [shown, setShown] = useState(AT_A_TIME);
  if (rows.length === 0) return null;
  return (
    <RowGroup label={label} note={note}>
      {rows.slice(0, shown).map(({ row, message }, index) => (
        <Row key={index} title={`Row ${row}`} note={message} />
      ))}
      {rows.length > shown && <Row title="Show more" onPress={() => setShown(shown + AT_A_TIME)} />}
    </RowGroup>
  );
}

export function Report({ report }: { report: ImportReport }) {
  const { dry_run, problems, refused, ignored_columns: ignored } = report;
  const counts = {
    New: report.created,
    "Filled in": report.updated,
    "Already there": report.skipped,
    Refused: refused,
    ...(report.venues_created > 0 && { "New venues": report.venues_created }),
  };
  const unlisted = refused - problems.length;
  return (
    <>
      <RowGroup
        label={dry_run ? "Dry run: nothing has changed yet" : "Imported"}
        note={ignored.length ? `Columns not read: ${ignored.join(", ")}` : undefined}
      >
        {Object.entries(counts).map(([title, count]) => (
          <Row key={title} title={title} value={count.toLocaleString("en-US")} />
        ))}
      </RowGroup>
      <RowMessages
        label="Problem rows"
        rows={problems}
        note={unlisted > 0 ? `And ${plural(unlisted, "more row")}.` : undefined}
      />
      <RowMessages label="Rows with a cell left out" rows={report.warnings} />
    </>
  );
}
