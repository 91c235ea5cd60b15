import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { COORDINATE_FORMATS, distanceM, formatCoordinates, parseCoordinates } from ".";

test.each([
  ["45.76, 4.84", 45.76, 4.84],
  ["45.76 4.84", 45.76, 4.84],
  ["45,76 4,84", 45.76, 4.84],
  ["45,76, 4,84", 45.76, 4.84],
  [" (45.76,4.84)\n", 45.76, 4.84],
  ["Lat: 45.76, Long: 4.84", 45.76, 4.84],
  ["-0.5, -78.5", -0.5, -78.5],
  ["-0°30' -78°30'", -0.5, -78.5],
  ["−33.8568, 151.2153", -33.8568, 151.2153],
  ["48°24'N 2°42'E", 48.4, 2.7],
  ["n48 24 e2 42", 48.4, 2.7],
  ["N 49° 37.107' E 006° 12.293'", 49.61845, 6.20488],
  ["12° 58′ 43″ S, 38° 30′ 15″ W", -12.97861, -38.50417],
  ["2.70 E 48.40 N", 48.4, 2.7],
  ["48.40° N, 2.70° W", 48.4, -2.7],
  ["31U DP 72698 59947", 48.3921, 2.6312],
  ["31udp7269859947", 48.3921, 2.6312],
  ["geo:45.76,4.84;u=35", 45.76, 4.84],
  ["geo:0,0?q=45.76,4.84(Gate)", 45.76, 4.84],
  ["https://www.google.com/maps/@45.76,-4.84,15z", 45.76, -4.84],
  ["https://www.google.com/maps/place/Gate/@45.1,4.1,9z/data=!8m2!3d45.76!4d4.84", 45.76, 4.84],
  ["https://www.google.com/maps/search/?api=1&query=45.76%2C4.84", 45.76, 4.84],
  ["https://maps.apple.com/?ll=45.76,4.84&q=Gate", 45.76, 4.84],
  ["https://www.openstreetmap.org/?mlat=45.76&mlon=4.84#map=9/45.1/4.1", 45.76, 4.84],
  ["https://www.openstreetmap.org/#map=15/45.76/4.84", 45.76, 4.84],
])("%s is read", (typed, lat, lng) => {
  expect(parseCoordinates(typed)).toEqual({
    lat: expect.closeTo(lat, 4),
    lng: expect.closeTo(lng, 4),
  });
});

test.each([
  ["120.5, 45.2", "latitude_too_large"],
  ["45.2, 190", "longitude_too_large"],
  ["48°64'N 2°42'E", "minutes_too_large"],
  ["-33.8 S 151.2 E", "sign_and_letter"],
  ["45,76", "one_coordinate"],
  ["45,76,4,84", "unclear_coordinates"],
  ["48° 24'", "unclear_coordinates"],
  ["45,76 4.84", "unclear_coordinates"],
  ["48 24 2 42", "unclear_coordinates"],
  ["48.4 N 2.7 N", "unclear_coordinates"],
  // West in French, and east in German.
  ["48.4 N 2.7 O", "unclear_coordinates"],
  ["Lon 4.84 Lat 45.76", "unclear_coordinates"],
  ["31U 472698 5359947", "unclear_coordinates"],
  ["31U DP 7269 599470", "mgrs_digits"],
  ["31U DP 726985994", "mgrs_digits"],
  ["31U PD 72698 59947", "mgrs_square"],
  ["https://maps.app.goo.gl/abc123", "link_without_point"],
  ["https://maps.google.com/?q=5,+10+High+Street", "link_without_point"],
  ["geo:0,0?q=Lyon", "link_without_point"],
  ["https://www.google.com/maps/dir/Lyon/Paris/@47.3,3.6,7z", "link_without_point"],
  ["https://yandex.com/maps/?ll=37.62,55.75", "link_without_point"],
  ["Lyon", null],
  ["77300 Fontainebleau", null],
  ["114 55", null],
])("%s gives %s", (typed, problem) => expect(parseCoordinates(typed)).toBe(problem));

test("each format is written as it is read out", () => {
  const written = COORDINATE_FORMATS.map((format) =>
    formatCoordinates(parseCoordinates("31UDP7269859947"), format),
  );
  expect(written).toEqual([
    "48.39210, 2.63120",
    "N 48° 23.526' E 002° 37.872'",
    "31U DP 72698 59947",
  ]);
  expect(formatCoordinates({ lat: -0.9999999, lng: -5 }, "minutes")).toBe(
    "S 01° 00.000' W 005° 00.000'",
  );
});

test("what is shown reads back within 3 m, anywhere on earth", () => {
  const degrees = (max) => fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  fc.assert(
    fc.property(point, fc.constantFrom(...COORDINATE_FORMATS), (at, format) => {
      expect(distanceM(at, parseCoordinates(formatCoordinates(at, format)))).toBeLessThan(3);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
