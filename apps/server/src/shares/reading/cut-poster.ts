import { imageFormat, UnreadableInput } from "@city-events/reader";
import { decode } from "@city-events/reader/decode";
import sharp from "sharp";
import type { Cut } from "./messages";

const LONGEST_SIDE = 1600;

function pixelsOf(start: number, length: number, side: number) {
  const from = Math.min(Math.max(0, Math.round(start * side)), side - 1);
  return { from, length: Math.min(Math.max(1, Math.round(length * side)), side - from) };
}

/** Made from bare pixels, so that no EXIF, location or other metadata can come along. */
export async function cutPoster(bytes: Uint8Array, { crop, turn }: Cut) {
  const format = imageFormat(bytes);
  if (!format) return null;
  try {
    const { data, width, height } = await decode(bytes, format);
    const across = pixelsOf(crop?.left ?? 0, crop?.width ?? 1, width);
    const down = pixelsOf(crop?.top ?? 0, crop?.height ?? 1, height);
    return await sharp(data, { raw: { width, height, channels: 3 } })
      .extract({ left: across.from, width: across.length, top: down.from, height: down.length })
      .rotate(turn ?? 0)
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true })
      .jpeg({ quality: 80 })
      .toBuffer();
  } catch (error) {
    if (error instanceof UnreadableInput) return null;
    throw error;
  }
}
