import type { ImageFormat } from "../sniff";
import type { Evidence, ImagePoster, Region } from "../types";
import { decode } from "./decode";
import { loadLexicon } from "./lexicon";
import { inReadingOrder, levelled, paragraphs, regionOf, spelledLines } from "./lines";
import { loadModels } from "./models";
import { readText } from "./ocr";
import { loadQrReader, qrLinks } from "./qr";
import { takeApart } from "./screenshot";
import { joinStacks } from "./stacks";

export async function loadEverything(): Promise<void> {
  await Promise.all([loadModels(), loadQrReader()]);
  loadLexicon();
}

/** Where a region of the turned image was before the turn. */
function beforeTurn(region: Region, turn: ImagePoster["turn"] | 0): Region {
  if (!turn) return region;
  const { left, top, width, height } = region;
  const back = { left: top, top: Math.max(0, 1 - left - width), width: height, height: width };
  return beforeTurn(back, turn === 270 ? 180 : turn === 180 ? 90 : 0);
}

/** The flyer's lines and, from a screenshot, the caption as a second piece of evidence. */
export async function readImage(
  bytes: Uint8Array,
  format: ImageFormat,
  input: number,
): Promise<Evidence[]> {
  const { image, lines: read, turn } = await readText(await decode(bytes, format));
  const spelled = inReadingOrder(spelledLines(read, image));
  const screen = takeApart(image, spelled);
  const crop = screen?.flyer ? beforeTurn(regionOf(screen.flyer, image), turn) : null;
  // A screen of text may be a private chat, so it is never a poster.
  const poster = screen && !crop ? null : { input, crop, ...(turn && { turn }) };
  const about = { width: image.width, height: image.height, qrLinks: await qrLinks(image), poster };
  const lines = inReadingOrder(joinStacks(levelled(screen?.lines ?? spelled)));
  const flyer: Evidence = { input, stated: [], lines, image: about };
  if (!screen?.caption.length) return [flyer];

  return [flyer, { ...flyer, lines: paragraphs(screen.caption), isCaption: true }];
}
