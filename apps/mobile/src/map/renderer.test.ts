jest.mock("./platform/PlatformRenderer", () => ({ PlatformRenderer: "platform" }));
jest.mock("./maplibre/MapLibreRenderer", () => ({ MapLibreRenderer: "maplibre" }));

test.each([
  [true, "platform"],
  [false, "maplibre"],
])("an Android build whose Google key is %s draws with %s", (hasKey, renderer) => {
  jest.resetModules();
  jest.doMock("../native", () => ({ hasPlatformMap: () => hasKey }));
  expect(require("./renderer.android").Renderer).toBe(renderer);
});
