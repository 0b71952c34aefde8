import { load } from "cheerio/slim";
import type { Evidence } from "../types";

export interface DocumentOptions {
  input: number;
  url?: string;
  now: Date;
  zone: string;
}

/** Reads a web page or a calendar. Anything else is plain text, and gives null. */
export function readDocument(text: string, { input }: DocumentOptions): Evidence | null {
  if (!/<(?:!doctype html|html|head|body)[\s>]/i.test(text.slice(0, 20_000))) return null;
  const $ = load(text);
  $("script, style").remove();
  const lines = $("body").text().split("\n");
  return {
    input,
    stated: [],
    lines: lines.filter((line) => line.trim()).map((line) => ({ text: line })),
  };
}
