/** "12 going · 3 places left" */
export function formatHeadCount({
  going,
  placesLeft,
}: {
  going: number;
  placesLeft: number | null;
}) {
  const coming = going === 0 ? "Nobody has accepted yet" : `${going} going`;
  if (placesLeft === null) return coming;
  if (placesLeft === 0) return `${coming} · Full, with a waiting list`;
  return `${coming} · ${placesLeft} ${placesLeft === 1 ? "place" : "places"} left`;
}
