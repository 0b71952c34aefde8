import { CITY, cityClock, type ImportKind } from "@city-events/core";
import { readCalendar, splitLocation, type Occurrence } from "@city-events/reader/calendar";
import { pace } from "../pace";
import { addRow, type Table, type TableRow } from "./table";

const HEADERS = ["venue", "address", "lat", "lng", "title", "starts_at", "ends_at", "tags", "url"];

function timesOf({ start, end }: Occurrence, allDay: boolean): string[] {
  if (!allDay) return [start.toISOString(), end?.toISOString() ?? ""];
  return [cityClock(start).date, cityClock(end ? end.getTime() - 1 : start).date];
}

/** One row for each date of each entry, or for venues one row for each entry's place. */
export async function readIcs(text: string, kind: ImportKind, now: Date): Promise<Table> {
  const rows: TableRow[] = [];
  const pause = pace();
  for (const entry of readCalendar(text, { now, zone: CITY.zone })) {
    const row = entry.ordinal;
    await pause();
    if ("problem" in entry) addRow(rows, { row, message: entry.problem });
    else if (entry.cancelled) addRow(rows, { row, message: "The calendar marks it as cancelled." });
    else if (entry.occurrences.length === 0)
      addRow(rows, { row, message: "It repeats, but has no coming date." });
    else {
      const { venue_name, address } = splitLocation(entry.location);
      const place = [
        venue_name ?? address?.split(",")[0],
        address,
        entry.geo?.lat,
        entry.geo?.lng,
      ].map((part) => String(part ?? ""));
      if (kind === "venues") addRow(rows, { row, cells: place });
      else
        for (const occurrence of entry.occurrences) {
          const times = timesOf(occurrence, entry.allDay);
          addRow(rows, {
            row,
            cells: [...place, entry.summary, ...times, entry.categories.join("|"), entry.url],
          });
        }
    }
  }
  return { headers: kind === "venues" ? HEADERS.slice(0, 4) : HEADERS, rows };
}
