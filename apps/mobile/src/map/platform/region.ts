import { boundsCenter, boundsWidthDeg, type LatLng, MERCATOR_MAX_LAT } from "@rtgo/shared";
import type { LatLng as Coordinate, Region } from "react-native-maps";
import { fitPadding } from "../controls";
import type { Camera } from "../scene";
import type { Size, Viewport } from "../viewport";

export const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({
  latitude: lat,
  longitude: lng,
});

export const fromCoordinate = ({ latitude, longitude }: Coordinate): LatLng => ({
  lat: latitude,
  lng: longitude,
});

export function viewportOf(region: Region, size: Size): Viewport {
  // Google reports a negative width while the antimeridian is in view.
  const widthDeg = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return { ...size, center: fromCoordinate(region), worldWidth: (size.width * 360) / widthDeg };
}

// MapKit throws on a region that reaches past a pole or around the globe.
function scaled(region: Region, across: number, down: number): Region {
  const roomToPole = Math.max(1, MERCATOR_MAX_LAT - Math.abs(region.latitude));
  return {
    ...region,
    latitudeDelta: Math.min(region.latitudeDelta * down, 2 * roomToPole),
    longitudeDelta: Math.min(Math.abs(region.longitudeDelta) * across, 180),
  };
}

/** A region rather than `fitToCoordinates`, which goes the long way round the antimeridian. */
export function regionFor(camera: Camera, current: Region, size: Size): Region {
  if ("center" in camera) return { ...current, ...toCoordinate(camera.center) };
  if ("zoomBy" in camera) return scaled(current, 2 ** -camera.zoomBy, 2 ** -camera.zoomBy);
  const { bounds, padding: clear = fitPadding(size) } = camera;
  const padded = (length: number, padding: number) =>
    length / Math.max(length - 2 * padding, length / 3);
  return scaled(
    {
      ...toCoordinate(boundsCenter(bounds)),
      latitudeDelta: bounds.north - bounds.south,
      longitudeDelta: boundsWidthDeg(bounds),
    },
    padded(size.width, clear.right),
    padded(size.height, Math.max(clear.top, clear.bottom)),
  );
}
