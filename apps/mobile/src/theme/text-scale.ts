import { useWindowDimensions } from "react-native";

/** A font size or line height that follows the user's text size. A phone scales it by itself. */
export const scalable = (points: number, _maxScale: number): number => points;

/** 1 at the default text size, 2 at 200%. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
