import {
  findNeighborhood,
  isOutsideCity,
  OUTSIDE_CITY,
  parseHours,
  VenueFields,
} from "@city-events/core";
import { splitLocation } from "@city-events/reader/calendar";
import { venueColumns } from "../catalog/rows";
import { BadRow, checked, quoted, type Cells } from "./cells";

export type VenueValues = ReturnType<typeof venueColumns>;

export const TAG_SEPARATOR = /[|,;]/;

function readPoint(cells: Cells) {
  const pair = cells.text("lat")
    ? [cells.text("lat"), cells.text("lng")]
    : cells
        .text("coordinates")
        .replace(/[()[\]]/g, "")
        .split(/[,;|]/);
  const [lat, lng] = [pair[0], pair[1] || cells.text("lng")].map((text) => {
    const degrees = Number(text?.replace(",", ".").replace("−", "-") ?? "");
    if (Number.isNaN(degrees))
      throw new BadRow(`${quoted(text ?? "")} is not a latitude or longitude.`);
    // Exports write 0 for a place that they could not find.
    return degrees || null;
  });
  return { lat, lng };
}

/** The street with whichever of the city, state and ZIP code it does not already end in. */
function wholeAddress(street: string, cells: Cells): string {
  const [, ...afterStreet] = street.toLowerCase().split(",");
  const tail = afterStreet.join(",");
  if (/ \d{5}(?:-\d{4})?\b/.test(tail) && !cells.text("city")) return street;
  const missing = (part: string) => (tail.includes(part.toLowerCase()) ? "" : part);
  const zip = /^\d{5}/.exec(cells.text("zip").replace(/^\d{4}$/, "0$&"))?.[0] ?? "";
  const region = `${missing(cells.text("state"))} ${missing(zip)}`.trim();
  return [street, missing(cells.text("city")), region].filter(Boolean).join(", ");
}

function readPlace(cells: Cells, street: string) {
  const point = readPoint(cells);
  const address = wholeAddress(street.replace(/\s*[\n|]\s*/g, ", "), cells);
  const areas = cells.list("neighborhood", /\|/);
  const evidence = address || areas[0];
  if (isOutsideCity({ ...point, address: evidence })) {
    const where = point.lat && point.lng ? `${point.lat}, ${point.lng}` : quoted(evidence ?? "");
    throw new BadRow(`${OUTSIDE_CITY} ${where} is outside it.`);
  }
  const names = point.lat ? areas : [...areas, cells.text("city")];
  const neighborhood = names.map(findNeighborhood).find(Boolean);
  // A city alone is not an address: the venue stays on the editor's list to place.
  return { ...point, address: street ? address : null, neighborhood_id: neighborhood?.id };
}

function readHours(cells: Cells) {
  const text = cells.text("hours");
  const hours = text ? parseHours(text) : null;
  if (text && !hours)
    cells.warnings.push(`hours: ${quoted(text)} was left out. Write hours like Mon-Fri 5pm-2am.`);
  return hours;
}

export function readVenue(cells: Cells): VenueValues {
  return venueColumns(
    checked(VenueFields, {
      name: cells.text("name"),
      ...readPlace(cells, cells.text("address")),
      tags: cells.list("tags", TAG_SEPARATOR),
      aliases: cells.list("aliases", /\|/),
      hours_json: readHours(cells),
      poster_url: cells.link("poster_url"),
    }),
  );
}

/** The venue of an event's row, whose one cell may hold both its name and its address. */
export function readEventVenue(cells: Cells): VenueValues {
  const [text, street] = [cells.text("venue"), cells.text("address")];
  const split =
    !street && text.includes(",") && text.length < 500 ? splitLocation(text) : undefined;
  const name = split?.address ? (split.venue_name ?? text.split(",")[0]) : text;
  const fields = { name, ...readPlace(cells, split?.address ?? street) };
  return venueColumns(checked(VenueFields, fields, { name: "venue" }));
}
