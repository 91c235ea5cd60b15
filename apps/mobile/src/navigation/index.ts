export type { Feature } from "./feature";
export type { Routes, ScreenProps } from "./routes";
export { useHeader } from "./use-header";
