import { systemClock } from "@rtgo/shared";
import { createVoiceTake } from "./voice-take";

const file = { uri: "file:///voice.m4a", name: "voice.m4a", type: "audio/mp4" };
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

function setUp(start = async () => true) {
  const recorder = { start: jest.fn(start), stop: jest.fn(async () => file), discard: jest.fn() };
  const onRecorded = jest.fn(async () => {});
  const onProblem = jest.fn();
  const take = createVoiceTake({ recorder, clock: systemClock, onRecorded, onProblem });
  return { take, recorder, onRecorded, onProblem };
}

beforeEach(() => jest.useFakeTimers());

test("a take is sent once with its length, however often Send is pressed", async () => {
  const { take, onRecorded } = setUp();
  take.start();
  await pass(10_200);
  await Promise.all([take.send(), take.send()]);
  expect(onRecorded.mock.calls).toEqual([[file, 10]]);
});

test("recording stops at 60 s, and what was said waits for Send", async () => {
  const { take, recorder, onRecorded } = setUp();
  take.start();
  await pass(75_000);
  expect(take.store.getState()).toEqual({ phase: "stopped", seconds: 60 });
  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(onRecorded).not.toHaveBeenCalled();
  await take.send();
  expect(onRecorded).toHaveBeenCalledWith(file, 60);
});

test("a cancelled take is erased", async () => {
  const { take, recorder, onRecorded } = setUp();
  take.start();
  await pass(3000);
  take.cancel();
  await pass(0);
  expect(recorder.discard).toHaveBeenCalledWith(file);
  expect(onRecorded).not.toHaveBeenCalled();
});

test("a slip of the finger is not sent", async () => {
  const { take, onRecorded, onProblem } = setUp();
  take.start();
  await pass(300);
  await take.send();
  expect(onProblem).toHaveBeenCalledWith("tooShort");
  expect(onRecorded).not.toHaveBeenCalled();
});

test("letting go to answer the permission prompt does not leave the microphone on", async () => {
  const { take, recorder } = setUp(() => new Promise((allow) => setTimeout(allow, 4000, true)));
  take.start();
  await pass(1000);
  await take.send();
  await pass(3000);
  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(take.store.getState().phase).toBe("idle");
});

test.each([
  ["denied", async () => false],
  ["failed", () => Promise.reject(new Error("Microphone in use"))],
])("a microphone that does not open is reported as %s", async (problem, start) => {
  const { take, onProblem } = setUp(start);
  take.start();
  await pass(0);
  expect(onProblem.mock.calls).toEqual([[problem]]);
  expect(take.store.getState().phase).toBe("idle");
});
