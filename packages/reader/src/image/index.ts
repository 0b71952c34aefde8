import type { ImageFormat } from "../sniff";
import type { Evidence } from "../types";
import { decode } from "./decode";
import { detect } from "./detect";
import { recognize } from "./recognize";

export { loadModels } from "./models";

export async function readImage(
  bytes: Uint8Array,
  format: ImageFormat,
  input: number,
): Promise<Evidence> {
  const image = await decode(bytes, format);
  const lines = [];
  for (const box of await detect(image, 960 / Math.max(image.width, image.height))) {
    lines.push(await recognize(image, box));
  }
  const { width, height } = image;
  return {
    input,
    stated: [],
    lines,
    image: { width, height, qrLinks: [], poster: { input, crop: null } },
  };
}
