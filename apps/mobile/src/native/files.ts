import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { LocalFile, TextFile } from "./local-file";

/**
 * The value for `FormData.append`. React Native streams this shape from disk, but only over XHR:
 * Expo's `fetch` rejects it.
 */
export async function toFormPart({ uri, name, type }: LocalFile): Promise<Blob> {
  return { uri, name, type } as unknown as Blob;
}

/** Offers the file in the share sheet. A browser downloads it. */
export async function shareTextFile({ name, type, text }: TextFile): Promise<void> {
  // The name may come from a game's title, and must not read as a path or an address.
  const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, "-"));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: type });
}
