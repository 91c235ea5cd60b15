import { launchImageLibraryAsync } from "expo-image-picker";
import type { LocalFile } from "./local-file";

/** A square photo from the library, or null when the user backs out. It needs no permission. */
export async function pickPhoto(): Promise<LocalFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    // Editing is also what makes iOS convert HEIC, which the server can't read.
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.8,
  });
  const photo = assets?.[0];
  return photo ? { uri: photo.uri, name: "photo", type: photo.mimeType ?? "image/jpeg" } : null;
}
