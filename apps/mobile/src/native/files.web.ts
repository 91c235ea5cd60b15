import { MINUTE } from "@rtgo/shared";
import type { LocalFile, TextFile } from "./local-file";

export async function toFormPart({ uri, name, type }: LocalFile): Promise<Blob> {
  return new File([await (await fetch(uri)).blob()], name, { type });
}

export async function shareTextFile({ name, type, text }: TextFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = name;
  link.click();
  // Safari reads the address only after the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
