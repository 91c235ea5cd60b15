import { Renderer } from "./renderer";

const mockHasPlatformMap = jest.fn();
jest.mock("../native", () => ({ hasPlatformMap: () => mockHasPlatformMap() }));
jest.mock("./platform/PlatformRenderer", () => ({ PlatformRenderer: "platform" }));
jest.mock("./maplibre/MapLibreRenderer", () => ({ MapLibreRenderer: "maplibre" }));

test.each([
  [true, null, "platform"],
  [false, null, "maplibre"],
  [true, { id: "region" }, "maplibre"],
])("a phone whose own map is %s, with the map file %j, draws with %s", (has, file, renderer) => {
  mockHasPlatformMap.mockReturnValue(has);
  expect(Renderer({ settings: { ground: { file } } }).type).toBe(renderer);
});
