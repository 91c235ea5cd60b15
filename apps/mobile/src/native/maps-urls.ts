import type { Place } from "@rtgo/shared";

const pointOf = ({ lat, lng }: Place) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

export const appleMapsUrl = (to: Place) => `https://maps.apple.com/?daddr=${pointOf(to)}`;

/** Android offers every maps app for it. A bracket in the label would end the label. */
export const geoUrl = (to: Place) =>
  `geo:${pointOf(to)}?q=${pointOf(to)}(${encodeURIComponent(to.label.replace(/[()]/g, ""))})`;

export const openStreetMapUrl = (to: Place) =>
  `https://www.openstreetmap.org/directions?route=%3B${pointOf(to)}`;
