import { boundsOf } from "@rtgo/shared";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { MAP_PALETTES } from "../palette";
import { metresPerPoint } from "../viewport";
import { PlatformRenderer } from "./PlatformRenderer";

const mockAnimateToRegion = jest.fn();
const mockMarkerRendered = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  const host = (name) => (props) => <View testID={name} {...props} />;
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="MapView" {...props} />;
    },
    Marker(props) {
      mockMarkerRendered(props.identifier);
      return <View testID={props.identifier} {...props} />;
    },
    ...Object.fromEntries(
      ["Circle", "Polygon", "Polyline", "UrlTile"].map((name) => [name, host(name)]),
    ),
  };
});

const LYON = { lat: 45.75, lng: 4.85 };
const player = (id, more = {}) => ({
  id,
  at: LYON,
  symbol: { kind: "player", initials: "AB", state: "current" },
  color: "#1264a3",
  label: id,
  description: `${id}, Still`,
  ...more,
});
const SETTINGS = {
  palette: MAP_PALETTES.light,
  tiles: null,
  label: "Map",
  interactive: true,
  pinsPressable: true,
};

function draw(first = {}) {
  const events = Object.fromEntries(
    ["onPress", "onLongPress", "onPinPress", "onDrag", "onViewport"].map((name) => [
      name,
      jest.fn(),
    ]),
  );
  const camera = { bounds: { south: 45.74, west: 4.84, north: 45.76, east: 4.86 } };
  const props = { shapes: [], circles: [], pins: [], camera, settings: SETTINGS, events, ...first };
  render(<PlatformRenderer {...props} />);
  const map = screen.getByTestId("MapView");
  return {
    events,
    map,
    redraw: (changes) => screen.rerender(<PlatformRenderer {...props} {...changes} />),
    becomeReady() {
      fireEvent(map, "layout", { nativeEvent: { layout: { width: 390, height: 600 } } });
      fireEvent(map, "mapReady");
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("shapes are drawn latitude first, with a see-through fill, and circles in metres", () => {
  const coords = [
    [4.8, 45.7],
    [4.9, 45.7],
    [4.9, 45.8],
  ];
  draw({
    shapes: ["area", "path"].map((kind) => ({ id: kind, kind, coords, color: "#dc2626" })),
    circles: [{ id: "bo", center: LYON, radiusM: 3000 }],
  });
  expect(screen.getByTestId("Polyline").props.coordinates[0]).toEqual({
    latitude: 45.7,
    longitude: 4.8,
  });
  expect(screen.getByTestId("Polygon").props).toMatchObject({
    strokeColor: "#dc2626",
    fillColor: "#dc26262e",
  });
  expect(screen.getByTestId("Circle").props.radius).toBe(3000);
});

test("a label is shown as typed, and the direction turns a child view, since Apple ignores rotation", () => {
  draw({ pins: [player("bo", { label: "<b>قاعدة</b> 🚩", headingDeg: 90 })] });
  expect(screen.getByText("<b>قاعدة</b> 🚩")).toBeOnTheScreen();
  expect(screen.getByLabelText("bo, Still")).toBeOnTheScreen();
  expect(screen.getByTestId("pin-direction")).toHaveStyle({ transform: [{ rotate: "90deg" }] });
});

test("one player's fix renders no other marker, and only a new look is tracked", () => {
  const [ana, bo] = [player("ana"), player("bo")];
  const { redraw } = draw({ pins: [ana, bo] });
  const isTracked = () => screen.getByTestId("bo").props.tracksViewChanges;
  expect(isTracked()).toBe(true);
  act(() => jest.runAllTimers());
  mockMarkerRendered.mockClear();

  redraw({ pins: [ana, { ...bo, at: { lat: 45.76, lng: 4.85 } }] });
  expect(mockMarkerRendered.mock.calls).toEqual([["bo"]]);
  expect(isTracked()).toBe(false);
  redraw({ pins: [ana, { ...bo, lowBattery: true }] });
  expect(isTracked()).toBe(true);
  act(() => jest.runAllTimers());
  expect(isTracked()).toBe(false);
});

test("the camera waits for the map, and crosses the antimeridian the short way", () => {
  const bounds = boundsOf([179.99, -179.99].map((lng) => ({ lat: -16.8, lng })));
  const { becomeReady } = draw({ camera: { bounds } });
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  becomeReady();
  const [region, duration] = mockAnimateToRegion.mock.lastCall;
  expect(Math.abs(region.longitude)).toBeCloseTo(180);
  expect(region.longitudeDelta).toBeCloseTo(0.03, 2);
  expect(duration).toBe(0);
});

test("following keeps the zoom, and zooming out never reaches past a pole", () => {
  const { map, redraw, becomeReady } = draw();
  becomeReady();
  fireEvent(map, "regionChangeComplete", {
    latitude: 60,
    longitude: 5,
    latitudeDelta: 40,
    longitudeDelta: 100,
  });
  redraw({ camera: { center: { lat: 61, lng: 6 } } });
  expect(mockAnimateToRegion.mock.lastCall[0]).toEqual({
    latitude: 61,
    longitude: 6,
    latitudeDelta: 40,
    longitudeDelta: 100,
  });
  redraw({ camera: { zoomBy: -1 } });
  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({
    latitudeDelta: 48,
    longitudeDelta: 180,
  });
});

test("the scale is right when Google reports a negative width over the antimeridian", () => {
  const { map, events, becomeReady } = draw();
  becomeReady();
  fireEvent(map, "regionChangeComplete", {
    latitude: 0,
    longitude: 180,
    latitudeDelta: 0.03,
    longitudeDelta: -359.98,
  });
  expect(metresPerPoint(events.onViewport.mock.lastCall[0]) * 390).toBeCloseTo(2224, 0);
});

test("a tap on a pin is no tap on the map, except while drawing", () => {
  const { map, events, redraw } = draw({ pins: [player("bo")] });
  const coordinate = { latitude: 1, longitude: 2 };
  fireEvent.press(screen.getByTestId("bo"));
  fireEvent(map, "press", { nativeEvent: { coordinate, action: "marker-press" } });
  fireEvent(map, "longPress", { nativeEvent: { coordinate } });
  expect(events.onPinPress).toHaveBeenCalledWith("bo");
  expect(events.onLongPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
  expect(events.onPress).not.toHaveBeenCalled();

  redraw({ settings: { ...SETTINGS, pinsPressable: false } });
  fireEvent.press(screen.getByTestId("bo"));
  expect(events.onPress).toHaveBeenCalledWith(LYON);
});

test.each([
  ["ios", "standard"],
  ["android", "none"],
])("the operator's tiles replace the platform's map on %s", (os, mapType) => {
  jest.replaceProperty(Platform, "OS", os);
  const url = "https://tiles.example.org/{z}/{x}/{y}.png";
  const { map } = draw({ settings: { ...SETTINGS, tiles: { url, attribution: null } } });
  expect(map.props.mapType).toBe(mapType);
  expect(screen.getByTestId("UrlTile").props).toMatchObject({
    urlTemplate: url,
    shouldReplaceMapContent: true,
  });
});
