import { boundsCenter, destination, distanceM } from "@rtgo/shared";
import { createLiveCamera } from "./live-camera";

jest.mock("../../map", () => ({
  ...jest.requireActual("../../map/camera"),
  ...jest.requireActual("../../map/controls"),
  ...jest.requireActual("../../map/viewport"),
}));

const FIELD = { lat: 45.75, lng: 4.85 };
const ground = [FIELD];
const north = (id, metres) => ({ id, isMe: id === "me", position: destination(FIELD, 0, metres) });
const metresFromField = (view) =>
  distanceM(boundsCenter(view.store.getState().camera.bounds), FIELD);

function settled(placed) {
  const view = createLiveCamera({ placed, ground });
  view.onViewport({ center: FIELD, worldWidth: 2 ** 25, width: 390, height: 600 });
  return view;
}

test("someone who joins from home sees the field, not the country", () => {
  expect(metresFromField(settled([north("me", 300_000), north("bo", 40)]))).toBeCloseTo(20, 0);
});

test("the map holds still while the team is in view, and widens when someone walks off it", () => {
  const view = settled([north("bo", 0)]);
  view.observe({ placed: [north("bo", 100)], ground });
  expect(metresFromField(view)).toBeCloseTo(0, 0);
  view.observe({ placed: [north("bo", 600)], ground });
  expect(metresFromField(view)).toBeCloseTo(300, 0);
});

test("once the user has moved the map, it stays where they left it", () => {
  const view = settled([north("bo", 0)]);
  view.release();
  view.observe({ placed: [north("bo", 600)], ground });
  expect(metresFromField(view)).toBeCloseTo(0, 0);
});

test("following a player lasts through a zoom, and ends with a drag", () => {
  const view = settled([north("bo", 0)]);
  view.follow("bo");
  view.move({ zoomBy: 1 });
  view.observe({ placed: [north("bo", 50)], ground });
  expect(view.store.getState().camera).toEqual({ center: north("bo", 50).position });
  view.release();
  view.observe({ placed: [north("bo", 90)], ground });
  expect(view.store.getState().camera).toEqual({ center: north("bo", 50).position });
});

test("a team that has been framed is not framed again, wherever the map reports that it is", () => {
  const view = settled([north("bo", 0)]);
  const bo = north("bo", 600);
  view.observe({ placed: [bo], ground });
  const { camera } = view.store.getState();
  view.onViewport({ center: FIELD, worldWidth: 2 ** 25, width: 390, height: 600 });
  view.observe({ placed: [bo], ground });
  expect(view.store.getState().camera).toBe(camera);
});
