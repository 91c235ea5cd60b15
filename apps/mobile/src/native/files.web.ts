import type { LocalFile } from "./local-file";

export async function toFormPart({ uri, name, type }: LocalFile): Promise<Blob> {
  return new File([await (await fetch(uri)).blob()], name, { type });
}
