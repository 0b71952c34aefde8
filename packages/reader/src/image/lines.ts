import { type Box, bottomOf, leftOf, likeness, placeOf, rightOf, topOf, unionOf } from "../boxes";
import type { Line, Region } from "../types";
import { spelledShare } from "./lexicon";
import type { ReadLine } from "./recognize";
import { repair } from "./repair";
import { spell } from "./spell";
import type { PlacedLine } from "./stacks";

interface Size {
  width: number;
  height: number;
}

const MOST_TILT = Math.PI / 4;

export function regionOf(box: Box, { width, height }: Size): Region {
  const level = unionOf([box]);
  const share = (value: number, of: number) =>
    Math.round(1000 * Math.min(1, Math.max(0, value / of))) / 1000;
  const [left, top] = [share(leftOf(level), width), share(topOf(level), height)];
  const span = (end: number, start: number) => Math.round(1000 * (end - start)) / 1000;
  return {
    left,
    top,
    width: span(share(rightOf(level), width), left),
    height: span(share(bottomOf(level), height), top),
  };
}

export function spelledLines(lines: ReadLine[], size: Size): PlacedLine[] {
  return lines.map(({ glyphs, box, score, ink }) => {
    const text = repair(spell(glyphs));
    return { text, box, score, ink, spelled: spelledShare(text), region: regionOf(box, size) };
  });
}

/** Turns the whole layout by the tilt that most of its text has. */
export function levelled(lines: PlacedLine[]): PlacedLine[] {
  const angles = lines.flatMap(({ box, text }) =>
    Math.abs(box.angle) < MOST_TILT ? Array.from(text, () => box.angle) : [],
  );
  const tilt = angles.sort((a, b) => a - b)[angles.length >> 1] ?? 0;
  return lines.map((line) => {
    const { along, below } = placeOf(line.box, { x: 0, y: 0, width: 0, height: 0, angle: tilt });
    return { ...line, box: { ...line.box, x: along, y: below, angle: line.box.angle - tilt } };
  });
}

/** Screen text as it was typed: a line that ran to the margin goes on in the next. */
export function paragraphs(lines: PlacedLine[]): Line[] {
  const widest = Math.max(...lines.map(({ box }) => box.width));
  const texts = lines.map(({ text, box }, index) => {
    const next = lines[index + 1]?.box;
    const wraps =
      next && box.width > 0.75 * widest && placeOf(next, box).gapAcross < 0.7 * box.height;
    return text + (wraps ? " " : "\n");
  });
  return texts
    .join("")
    .split("\n")
    .map((text) => ({ text }));
}

/** Top to bottom, and left to right within a row. */
export function inReadingOrder(lines: PlacedLine[]): PlacedLine[] {
  const rows: PlacedLine[][] = [];
  for (const line of lines.toSorted((a, b) => a.box.y - b.box.y)) {
    const row = rows.at(-1);
    const first = row?.[0]?.box;
    const isLevel =
      first &&
      line.box.y - first.y < 0.45 * Math.min(first.height, line.box.height) &&
      likeness(first.height, line.box.height) > 0.3;
    if (row && isLevel) row.push(line);
    else rows.push([line]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.box.x - b.box.x));
}
