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
const BELOW = { x: 0, y: 27 };
const SETTINGS = {
  palette: MAP_PALETTES.light,
  ground: { file: null, tileUrl: null },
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
  draw({ pins: [player("bo", { label: "<b>قاعدة</b> 🚩", headingDeg: 90, labelAt: BELOW })] });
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
  expect(region.longitudeDelta).toBeCloseTo(0.037, 3);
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

test("a label is drawn only where it was given room, and no marker's view can be flattened", () => {
  draw({ pins: [player("bo", { labelAt: BELOW }), player("cy")] });
  expect(screen.queryByText("cy")).not.toBeOnTheScreen();
  expect(screen.getByTestId("label-bo").props).toMatchObject({
    anchor: { x: 0.5, y: -1 },
    centerOffset: BELOW,
  });
  const label = screen.getByTestId("label-view");
  expect(label).toHaveStyle({ width: 24, height: 18 });
  for (const view of [label, ...screen.getAllByTestId("pin-view")]) {
    expect(view.props.collapsable).toBe(false);
  }
  expect(screen.getAllByTestId("pin-view")[0]).toHaveStyle({ width: 58, height: 58 });
});

test("a tap on a pin is one tap, at the pin's place", () => {
  const { map, events } = draw({ pins: [player("bo")] });
  const coordinate = { latitude: 1, longitude: 2 };
  fireEvent.press(screen.getByTestId("bo"));
  fireEvent(map, "press", { nativeEvent: { coordinate, action: "marker-press" } });
  fireEvent(map, "longPress", { nativeEvent: { coordinate } });
  expect(events.onPress.mock.calls).toEqual([[LYON]]);
  expect(events.onLongPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test.each([
  ["ios", "standard"],
  ["android", "none"],
])("the operator's tiles replace the platform's map on %s", (os, mapType) => {
  jest.replaceProperty(Platform, "OS", os);
  const url = "https://tiles.example.org/{z}/{x}/{y}.png";
  const { map } = draw({ settings: { ...SETTINGS, ground: { file: null, tileUrl: url } } });
  expect(map.props.mapType).toBe(mapType);
  expect(screen.getByTestId("UrlTile").props).toMatchObject({
    urlTemplate: url,
    shouldReplaceMapContent: true,
  });
});
