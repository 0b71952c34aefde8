/** One shared thing. The content decides what bytes are, never the name or declared type. */
export type ReaderInput =
  | { bytes: Uint8Array; /** Where a fetched page or image came from. */ url?: string }
  | { text: string };

export interface KnownVenue {
  id: string;
  name: string;
  aliases: string[];
  address: string | null;
}

export interface ReadOptions {
  now: Date;
  /** IANA zone of every wall-clock time in the result. */
  zone: string;
  venues?: KnownVenue[];
  /** Called after each input with the reading so far, so that drafts can show early. */
  onProgress?: (reading: Reading) => void;
}

/** Fractions of the upright image's width and height. */
export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Origin {
  /** Index into the inputs. */
  input: number;
  from: "image" | "qr" | "text" | "json-ld" | "microdata" | "app-data" | "open-graph" | "calendar";
  /** The words as they were read. */
  text?: string;
  region?: Region;
}

export interface Field {
  value: string | null;
  /** From 0 to 1. At CONFIDENT and above, a review need not point the field out. */
  confidence: number;
  /** At most three other readings, likeliest first. */
  alternatives: string[];
  origin: Origin | null;
}

export const CONFIDENT = 0.75;

/** To make it: turn the image as its EXIF says, cut out `crop`, then turn it by `turn`. */
export interface ImagePoster {
  input: number;
  crop: Region | null;
  /** Degrees clockwise, for a flyer that lies on its side or upside down in the image. */
  turn?: 90 | 180 | 270;
}

export interface EventCandidate {
  title: Field;
  /** `YYYY-MM-DD`: the calendar date on which it starts. */
  date: Field;
  /** `HH:mm` */
  start: Field;
  /** `HH:mm`. With no end_date, an end before the start is on the next day. */
  end: Field;
  /** `YYYY-MM-DD`, for an event that runs over several days. */
  end_date: Field;
  venue_name: Field;
  /** With the city, state and ZIP code where they are printed. */
  address: Field;
  price_text: Field;
  ticket_url: Field;
  /** The known venue that the name or address matched. */
  venue_id: string | null;
  coordinates: { lat: number; lng: number } | null;
  category: string;
  tags: string[];
  /** A shared image, cropped to the flyer when it is a screenshot, or a page's main image. */
  poster: ImagePoster | { url: string } | null;
}

export interface InputProblem {
  input: number;
  code: "empty" | "unsupported" | "damaged" | "too_large" | "wall";
  message: string;
}

export interface Reading {
  /** The likeliest first; a line-up keeps its printed order. */
  events: EventCandidate[];
  problems: InputProblem[];
  /** Main images of the pages read, worth fetching when the text was not enough. */
  pageImages: { input: number; url: string }[];
}

/** A piece of text in reading order. OCR gives it a place; plain text and pages give it none. */
export interface Line {
  text: string;
  /** Around its centre, in pixels of the image; `angle` in radians. */
  box?: { x: number; y: number; width: number; height: number; angle: number };
  /** How sure OCR was, from 0 to 1. */
  score?: number;
  /** The lettering's red, green and blue. */
  ink?: [number, number, number];
  /** The height of its letters, when `box` holds several printed lines. */
  letterHeight?: number;
  /** The share of its words that a dictionary has. */
  spelled?: number;
  /** Where it is in the image, before `box` was levelled. */
  region?: Region;
  /** A page's own heading. */
  heading?: boolean;
}

/** An event as a page or calendar states it. Dates and times are already in the reading's zone. */
export interface StatedEvent {
  from: Origin["from"];
  title?: string;
  date?: string;
  start?: string;
  end?: string;
  end_date?: string;
  venue_name?: string;
  address?: string;
  coordinates?: { lat: number; lng: number };
  price_text?: string;
  ticket_url?: string;
  image_url?: string;
  /** Prose from which the rules fill what is not stated. */
  description?: string;
}

/** What one input gave, before any rule has chosen among it. */
export interface Evidence {
  input: number;
  stated: StatedEvent[];
  lines: Line[];
  /** When a caption was posted: "this Friday" counts from there. */
  postedAt?: Date;
  imageUrl?: string;
  /** The words under a picture in a screenshot, which are about that picture. */
  isCaption?: boolean;
  image?: { width: number; height: number; qrLinks: string[]; poster: ImagePoster | null };
}

/** Thrown by a source for one input; the other inputs are still read. */
export class UnreadableInput extends Error {
  constructor(
    readonly code: InputProblem["code"],
    message: string,
  ) {
    super(message);
  }
}
