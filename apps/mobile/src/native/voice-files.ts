import { Directory, File, Paths } from "expo-file-system";
import type { VoiceFiles } from "./audio-types";
import { toFormPart } from "./files";
import { newId } from "./ids";

const FOLDER = "voice";

function inFolder(root: Directory, name: string) {
  const folder = new Directory(root, FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

// Found by name each time, since iOS moves the app's folders at an update.
const recording = (name: string) => inFolder(Paths.document, name);

export const voiceFiles: VoiceFiles = {
  // The recorder writes to the cache, which the system may empty before there is a signal.
  async keep({ uri }) {
    const name = `${newId()}.m4a`;
    await new File(uri).move(recording(name));
    return name;
  },
  open: (name) => toFormPart({ uri: recording(name).uri, name, type: "audio/mp4" }),
  async remove(name) {
    const file = recording(name);
    if (file.exists) file.delete();
  },
  async eraseDownloads() {
    const folder = new Directory(Paths.cache, FOLDER);
    if (folder.exists) folder.delete();
  },
  recordingUri: async (name) => recording(name).uri,
  async downloadedUri(key, download) {
    const file = inFolder(Paths.cache, key);
    if (!file.exists) file.write((await download()).bytes);
    return file.uri;
  },
};
