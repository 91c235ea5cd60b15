import { renderHook } from "@testing-library/react-native";
import * as Audio from "expo-audio";
import { Platform } from "react-native";
import { canPlayAudio, playAudio } from "./player";
import { useVoiceRecorder } from "./recorder";

jest.mock("expo-audio", () => ({
  ...jest.requireActual("expo-audio/src/RecordingConstants"),
  createAudioPlayer: jest.fn(),
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

function renderRecorder({ granted }) {
  const native = {
    uri: "file:///data/user/0/app/cache/Audio/recording-1.m4a",
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
  };
  Audio.useAudioRecorder.mockReturnValue(native);
  Audio.getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  Audio.requestRecordingPermissionsAsync.mockImplementation(async () => {
    Audio.getRecordingPermissionsAsync.mockResolvedValue({ granted });
    return { granted };
  });
  return { native, recorder: renderHook(useVoiceRecorder).result.current };
}

async function startPlayback() {
  const addListener = jest.fn();
  Audio.createAudioPlayer.mockReturnValue({ addListener, play: jest.fn(), pause: jest.fn() });
  const heard = [];
  const playback = await playAudio("file:///voice.m4a", {
    onProgress: (seconds) => heard.push(seconds),
    onInterrupted: () => heard.push("interrupted"),
    onEnd: () => heard.push("end"),
    onError: () => heard.push("error"),
  });
  const report = (status) => addListener.mock.calls[0][1]({ error: null, ...status });
  return { heard, playback, report };
}

test("voice recorded on Android plays on iOS and the reverse: both record AAC in MP4", async () => {
  const { native, recorder } = renderRecorder({ granted: true });
  await recorder.start();
  expect(native.prepareToRecordAsync.mock.calls[0][0]).toMatchObject({
    extension: ".m4a",
    numberOfChannels: 1,
    android: { outputFormat: "mpeg4", audioEncoder: "aac" },
    ios: { outputFormat: "aac " },
  });
  expect(await recorder.stop()).toMatchObject({ uri: native.uri, type: "audio/mp4" });
});

test("an iPhone leaves recording mode afterwards, also when stopping fails", async () => {
  const { native, recorder } = renderRecorder({ granted: true });
  native.stop.mockRejectedValue(new Error("stop failed"));
  await recorder.start();
  await expect(recorder.stop()).rejects.toThrow("stop failed");
  expect(Audio.setAudioModeAsync.mock.calls).toEqual([
    [{ allowsRecording: true, playsInSilentMode: true }],
    [{ allowsRecording: false, playsInSilentMode: true }],
  ]);
});

test("the microphone is asked for once, since each request pauses the app on Android", async () => {
  const { native, recorder } = renderRecorder({ granted: true });
  await recorder.start();
  await recorder.stop();
  await recorder.start();
  expect(native.record).toHaveBeenCalledTimes(2);
  expect(Audio.requestRecordingPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("nothing is recorded without the microphone permission", async () => {
  const { native, recorder } = renderRecorder({ granted: false });
  expect(await recorder.start()).toBe(false);
  expect(native.record).not.toHaveBeenCalled();
});

test("a browser's WebM message is known not to play on an iPhone", () => {
  expect([canPlayAudio("a.webm"), canPlayAudio("a.m4a")]).toEqual([false, true]);
  jest.replaceProperty(Platform, "OS", "android");
  expect(canPlayAudio("a.webm")).toBe(true);
});

test("playback reports its progress, a phone call and its end", async () => {
  const { heard, report } = await startPlayback();
  report({ playing: true, currentTime: 0.2 });
  report({ playing: false, currentTime: 0.3 });
  report({ playing: true, currentTime: 0.5 });
  report({ playing: false, currentTime: 1, didJustFinish: true });
  expect(heard).toEqual([0.2, "interrupted", 0.5, "end"]);
});

test("a file that the phone can't decode is an error, not silence", async () => {
  const { heard, report } = await startPlayback();
  report({ playing: false, currentTime: 0, error: "Cannot Open" });
  expect(heard).toEqual(["error"]);
});
