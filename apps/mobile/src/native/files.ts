import type { LocalFile } from "./local-file";

/**
 * The value for `FormData.append`. React Native streams this shape from disk, but only over XHR:
 * Expo's `fetch` rejects it.
 */
export async function toFormPart({ uri, name, type }: LocalFile): Promise<Blob> {
  return { uri, name, type } as unknown as Blob;
}
