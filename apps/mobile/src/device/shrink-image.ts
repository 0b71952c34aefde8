import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { UPLOAD_QUALITY, uploadSize } from "@/lib/shared-content";

/** An upright copy to upload, with no EXIF. WebP, because JPEG would blacken a clear ground. */
export async function shrinkImage(uri: string): Promise<Blob> {
  const context = ImageManipulator.manipulate(uri);
  const full = await context.renderAsync();
  const small = await context.resize(uploadSize(full)).renderAsync();
  const copy = await small.saveAsync({ format: SaveFormat.WEBP, compress: UPLOAD_QUALITY });
  for (const held of [full, small, context]) held.release();
  return new File(copy.uri);
}
