import { headingFromOrientation, type HeadingReading, SECOND } from "@rtgo/shared";

// A browser with no sensor may say nothing at all.
const SILENCE_MS = 2 * SECOND;

type SafariOrientation = DeviceOrientationEvent & { webkitCompassHeading?: number };
type SafariPermission = { requestPermission?(): Promise<string> };

export function watchHeading(listener: (reading: HeadingReading | null) => void): () => void {
  const silence = setTimeout(() => listener(null), SILENCE_MS);

  function onOrientation(event: SafariOrientation) {
    const { absolute, alpha, beta, gamma, webkitCompassHeading } = event;
    // A relative orientation counts from wherever the phone pointed when the page loaded.
    const magneticDeg =
      absolute && alpha !== null
        ? headingFromOrientation({ alpha, beta: beta ?? 0, gamma: gamma ?? 0 })
        : webkitCompassHeading;
    if (magneticDeg === undefined || magneticDeg < 0) return;
    clearTimeout(silence);
    listener({ magneticDeg, trueDeg: null });
  }

  // Safari stays silent until asked, and a refusal then reads as having no sensor.
  (window.DeviceOrientationEvent as SafariPermission | undefined)
    ?.requestPermission?.()
    .catch(() => {});
  const subscription = new AbortController();
  const { signal } = subscription;
  window.addEventListener("deviceorientationabsolute", onOrientation, { signal });
  window.addEventListener("deviceorientation", onOrientation, { signal });

  return () => {
    clearTimeout(silence);
    subscription.abort();
  };
}
