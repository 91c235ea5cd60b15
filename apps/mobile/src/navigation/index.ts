export type { Feature } from "./feature";
export type { ScreenProps } from "./routes";
export { useHeader } from "./use-header";
