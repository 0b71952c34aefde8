import { fold, type ImportKind } from "@city-events/core";
import { malformed } from "../platform/errors";

/** Each field's headers, likeliest first, with no case, spaces or punctuation. */
const PLACE = {
  address:
    "address fulladdress formattedaddress streetaddress street address1 addressline1 line1 addr displayaddress direccion",
  city: "city cityname town locality ciudad",
  state: "state statecode region province",
  zip: "zip zipcode postalcode postcode postal",
  neighborhood:
    "neighborhood neighbourhood neighborhoods neighborhoodname hood area district barrio",
  lat: "lat latitude",
  lng: "lng lon long longitude",
  coordinates: "coordinates coords latlng latlon latlong geo gps",
};
const POSTER =
  "posterurl poster flyer flyerurl imageurl image heroimage coverimage cover photo photourl img imgurl images imagesurl heroimages photos thumbnail thumbnailurl logourl";

const SYNONYMS = {
  venues: {
    name: "name venuename venue placename businessname restaurantname restaurant barname bar club business place title locationname displaynametext nombre",
    ...PLACE,
    tags: "tags tag categories category categoriestitle cuisines cuisine genres genre types type venuetype vibes vibe keywords",
    aliases: "aliases alias aka alsoknownas othernames alternatename",
    hours: "hours openinghours openhours businesshours hoursofoperation operatinghours horario",
    poster_url: POSTER,
  },
  events: {
    title:
      "title name event summary subject nametext show showname headline artist headliner titulo nombre evento",
    starts_at:
      "startsat startat start starts startdatetime datetime datetimelocal dateandtime startlocal startutc dtstart startdate datestart date dates localdate begin begins when fecha day",
    start_time: "starttime timestart time showtime localtime times schedule hora hours doors",
    ends_at: "endsat endat end ends enddatetime endlocal endutc dtend enddate dateend until finish",
    end_time: "endtime timeend",
    venue:
      "venue venuename venuesname venuetitle placename place locationname location where club lugar",
    ...PLACE,
    category: "category type categoryname kind categoria",
    tags: "tags tag genres genre categories keywords",
    price_text:
      "pricetext price prices cost ticketprice admission covercharge pricerange pricelabel fee offersprice precio",
    ticket_url:
      "ticketurl ticketsurl ticketlink ticketslink tickets buyurl rsvpurl rsvplink offersurl url link website",
    poster_url: POSTER,
  },
};

export type Field = keyof typeof SYNONYMS.venues | keyof typeof SYNONYMS.events;

/** Each field's columns, likeliest first. */
export type Columns = Map<Field, number[]>;
export type ColumnChoices = Map<Field, string>;

const REQUIRED: Record<ImportKind, Field[][]> = {
  venues: [["name"]],
  events: [["title"], ["starts_at", "start_time"], ["venue"]],
};
const WRAPPER = /^(?:event|properties|fields|attributes|node|embedded|datesstart)(?=.)/;
const PLACE_WRAPPER = /^(?:venues?|location|place|geometry|geo|coordinates|address)(?=.)/;

const headerKey = (header: string) => fold(header.slice(0, 200)).replaceAll(" ", "");
const fieldsOf = (kind: ImportKind) => Object.entries(SYNONYMS[kind]) as [Field, string][];

/** "venue.address.city" is also "address.city" and "city". */
function readings(key: string, field: Field): string[] {
  const inner = key.replace(WRAPPER, "");
  const next = inner === key && field in PLACE ? key.replace(PLACE_WRAPPER, "") : inner;
  return next === key ? [key] : [key, ...readings(next, field)];
}

/** Reads `title=Show,venue=Room`. */
export function parseColumnChoices(kind: ImportKind, map = ""): ColumnChoices {
  const fields = fieldsOf(kind).map(([field]) => field);
  const pairs = map.split(/,(?=[^,]*=)/).filter((pair) => pair.trim());
  return new Map(
    pairs.map((pair) => {
      const [name = "", header = ""] = pair.split(/=(.*)/);
      const field = fields.find((one) => headerKey(one) === headerKey(name));
      if (field && header.trim()) return [field, header.trim()];
      throw malformed(
        `In the map, "${pair}" is not field=column. The fields are ${fields.join(", ")}.`,
        "map",
      );
    }),
  );
}

export function matchColumns(kind: ImportKind, headers: string[], choices: ColumnChoices): Columns {
  const keys = headers.map(headerKey);
  const chosenKeys = new Set([...choices.values()].map(headerKey));
  const columns: Columns = new Map();
  for (const [field, synonyms] of fieldsOf(kind)) {
    const choice = choices.get(field);
    const names = keys.map((key) => {
      if (choice) return [key];
      return chosenKeys.has(key) ? [] : readings(key, field);
    });
    const found = (choice ? [headerKey(choice)] : synonyms.split(" ")).flatMap((name) =>
      names.flatMap((ofColumn, column) => (ofColumn.includes(name) ? [column] : [])),
    );
    if (found.length > 0) columns.set(field, [...new Set(found)]);
  }
  return columns;
}

export const missingFields = (kind: ImportKind, columns: Columns) =>
  REQUIRED[kind].flatMap((either) =>
    either.some((field) => columns.has(field)) ? [] : either.slice(0, 1),
  );

export function requireColumns(kind: ImportKind, headers: string[], choices: ColumnChoices) {
  const columns = matchColumns(kind, headers, choices);
  const present = headers
    .filter(Boolean)
    .slice(0, 40)
    .map((header) => header.slice(0, 40));
  const has = `Its columns are: ${present.join(", ") || "none"}.`;
  for (const [field, header] of choices) {
    if (!columns.has(field)) throw malformed(`The file has no column "${header}". ${has}`, "map");
  }
  const missing = missingFields(kind, columns);
  if (missing.length === 0) return columns;
  throw malformed(
    `The file has no column for ${missing.join(", ")}. ${has} Name one with a map such as ${missing[0]}=COLUMN.`,
    "file",
  );
}
