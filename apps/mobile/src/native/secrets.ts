import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SecretStore } from "@rtgo/client";
import * as SecureStore from "expo-secure-store";

// The default is unreadable while an iPhone is locked, which is when the background task runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The keychain takes only letters, digits, ".", "-" and "_".
const keychainKey = (key: string) =>
  key.replace(/[^a-z\d.-]/gi, (character) => `_${character.charCodeAt(0)}_`);

// iOS keeps the keychain after an uninstall but not this mark, so a reinstall starts signed out.
const installMark = (key: string) => `keychain-holds:${key}`;

export const secrets: SecretStore = {
  async getItem(key) {
    if (await AsyncStorage.getItem(installMark(key))) {
      return SecureStore.getItemAsync(keychainKey(key), OPTIONS);
    }
    await SecureStore.deleteItemAsync(keychainKey(key), OPTIONS);
    return null;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(keychainKey(key), value, OPTIONS);
    await AsyncStorage.setItem(installMark(key), "1");
  },
  async removeItem(key) {
    await AsyncStorage.removeItem(installMark(key));
    await SecureStore.deleteItemAsync(keychainKey(key), OPTIONS);
  },
};
