import { POINTS, type EventDetail } from "@city-events/core";
import { useState } from "react";
import { Row, RowGroup } from "@/components/rows";
import { CorrectionSheet } from "./correction-sheet";

export function CorrectionRow({ event }: { event: EventDetail }) {
  const [open, setOpen] = useState(false);
  if (event.status !== "live") return null;
  return (
    <>
      <RowGroup>
        <Row
          icon="flag-outline"
          title="Suggest correction"
          note={`Earn ${POINTS.correction_accepted} points when it is accepted`}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <CorrectionSheet event={event} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
