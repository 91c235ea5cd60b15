import type { VoiceFiles } from "./audio-types";
import { newId } from "./ids";

const openStore = () => caches.open("recordings");
const addressOf = (name: string) => `/recordings/${name}`;

async function open(name: string) {
  const stored = await (await openStore()).match(addressOf(name));
  if (!stored) throw new Error("The browser has cleared this recording.");
  return stored.blob();
}

// A data address is freed with its player, where a blob's would have to be revoked.
const toUri = (audio: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener("load", () => resolve(String(reader.result)));
    reader.addEventListener("error", () => reject(reader.error));
    reader.readAsDataURL(audio);
  });

export const voiceFiles: VoiceFiles = {
  async keep({ uri }) {
    const name = newId();
    const audio = await (await fetch(uri)).blob();
    await (await openStore()).put(addressOf(name), new Response(audio));
    URL.revokeObjectURL(uri);
    return name;
  },
  open,
  remove: async (name) => void (await (await openStore()).delete(addressOf(name))),
  // A browser keeps none: the server marks them `no-store`.
  eraseDownloads: async () => {},
  recordingUri: async (name) => toUri(await open(name)),
  async downloadedUri(_key, download) {
    const { bytes, type } = await download();
    return toUri(new Blob([bytes], { type }));
  },
};
