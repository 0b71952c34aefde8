import { UPLOAD_QUALITY, uploadSize } from "@/lib/shared-content";

/** A file that is this light and needs no scaling is sent as it is. */
const SMALL_ENOUGH_BYTES = 1_000_000;

export async function shrinkImage(uri: string): Promise<Blob> {
  const original = await (await fetch(uri)).blob();
  // The server reads formats that a browser cannot, such as HEIC.
  const image = await createImageBitmap(original).catch(() => null);
  if (!image) return original;

  const { width, height } = uploadSize(image);
  if (width === image.width && original.size <= SMALL_ENOUGH_BYTES) return original;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) return original;
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, width, height);
  image.close();
  const type = original.type === "image/jpeg" ? original.type : "image/webp";
  const copy = await canvas.convertToBlob({ type, quality: UPLOAD_QUALITY });
  return copy.size < original.size ? copy : original;
}
