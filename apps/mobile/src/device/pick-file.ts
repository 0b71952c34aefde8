import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/** Null when the user backs out. Only a browser hands over the file itself; a phone, its address. */
export async function pickFile(): Promise<{ name: string; blob: Blob } | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return asset ? { name: asset.name, blob: asset.file ?? new File(asset.uri) } : null;
}
