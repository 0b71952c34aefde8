import { UPLOAD_QUALITY, uploadSize } from "@/lib/shared-content";

/** Below this, sending the file is quicker than shrinking it. */
const SMALL_ENOUGH_BYTES = 1_000_000;

export async function shrinkImage(uri: string): Promise<Blob> {
  const original = await (await fetch(uri)).blob();
  if (original.size <= SMALL_ENOUGH_BYTES) return original;
  // The server reads formats that a browser cannot, such as HEIC.
  const image = await createImageBitmap(original).catch(() => null);
  if (!image) return original;

  const { width, height } = uploadSize(image);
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
