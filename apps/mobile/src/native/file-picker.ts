import { getDocumentAsync } from "expo-document-picker";
import type { LocalFile } from "./local-file";

/** Any file, or null when the user backs out. Phones know no type for GPX, so none is filtered. */
export async function pickFile(): Promise<(LocalFile & { size?: number }) | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0];
  if (!file) return null;
  const { uri, name, size, mimeType = "application/octet-stream" } = file;
  return { uri, name, size, type: mimeType };
}
