import { launchImageLibraryAsync } from "expo-image-picker";

/** The system's photo picker, which needs no permission. Empty when it is cancelled. */
export async function pickImages(most: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: most,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}
