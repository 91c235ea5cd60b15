import { useSyncExternalStore } from "react";

const DEFAULT_ROOT_FONT_PX = 16;

// React Native's types know only numbers, but on the web the value goes to CSS as it is.
export const scalable = (points: number, maxScale: number) =>
  `min(${points / DEFAULT_ROOT_FONT_PX}rem, ${points * maxScale}px)` as unknown as number;

// Reading a computed style forces a layout, so it is read once and again on each resize.
const measure = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_PX;
let scale = measure();
addEventListener("resize", () => (scale = measure()));

function onResize(listener: () => void) {
  addEventListener("resize", listener);
  return () => removeEventListener("resize", listener);
}

export const useTextScale = (): number => useSyncExternalStore(onResize, () => scale);
