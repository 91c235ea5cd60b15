// A browser has no keychain: tokens live in the origin's own storage.
export { default as secrets } from "@react-native-async-storage/async-storage";
