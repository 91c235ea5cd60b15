import { File, Paths } from "expo-file-system";
import { voiceFiles } from "./voice-files";

jest.mock("./ids", () => ({ newId: () => "take-1" }));

test("a recording leaves the cache, uploads by its address, and is then removed", async () => {
  const recorded = new File(Paths.cache, "recording.m4a");
  recorded.write("audio");
  const name = await voiceFiles.keep({ uri: recorded.uri });

  const part = await voiceFiles.open(name);
  expect(part).toEqual({
    uri: expect.stringContaining(Paths.document.uri),
    name,
    type: "audio/mp4",
  });
  expect(await new File(part.uri).text()).toBe("audio");

  await voiceFiles.remove(name);
  await voiceFiles.remove(name);
  expect(new File(part.uri).exists).toBe(false);
});

test("a voice message is downloaded once, and keeps the extension that iOS needs", async () => {
  const download = jest.fn(async () => ({ bytes: new Uint8Array([1, 2]), type: "audio/mp4" }));
  await voiceFiles.downloadedUri("key.m4a", download);
  expect(await voiceFiles.downloadedUri("key.m4a", download)).toMatch(/\/key\.m4a$/);
  expect(download).toHaveBeenCalledTimes(1);
});

test("erasing the downloads spares a recording that waits to be sent", async () => {
  const recorded = new File(Paths.cache, "recording.m4a");
  recorded.write("audio");
  const unsent = await voiceFiles.recordingUri(await voiceFiles.keep({ uri: recorded.uri }));
  const heard = await voiceFiles.downloadedUri("heard.m4a", async () => ({
    bytes: new Uint8Array([1]),
  }));
  await voiceFiles.eraseDownloads();
  await voiceFiles.eraseDownloads();
  expect([new File(heard).exists, new File(unsent).exists]).toEqual([false, true]);
});
