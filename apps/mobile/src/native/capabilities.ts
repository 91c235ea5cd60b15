import { Platform } from "react-native";
import { buildSettings } from "./build-settings";

/** Apple Maps needs no key. Without Google's, react-native-maps crashes on Android. */
export const hasPlatformMap = (): boolean => Platform.OS === "ios" || buildSettings().googleMaps;

export const hasBackgroundLocation: boolean = true;
