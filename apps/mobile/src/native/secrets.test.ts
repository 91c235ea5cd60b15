import AsyncStorage from "@react-native-async-storage/async-storage";
import { secrets } from "./secrets";

// The keychain as iOS has it: strict about keys, and an item keeps its first accessibility.
jest.mock("expo-secure-store", () => {
  const phone = { items: new Map(), locked: false };
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
    return key;
  };
  return {
    phone,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    async setItemAsync(key, value, options) {
      const access = phone.items.get(checked(key))?.access ?? options?.keychainAccessible;
      phone.items.set(key, { value, access });
    },
    async getItemAsync(key) {
      const item = phone.items.get(checked(key));
      if (phone.locked && item?.access !== 1) throw new Error("User interaction is not allowed.");
      return item?.value ?? null;
    },
    deleteItemAsync: async (key) => void phone.items.delete(checked(key)),
  };
});

const { phone } = jest.requireMock("expo-secure-store");

beforeEach(async () => {
  phone.items.clear();
  phone.locked = false;
  await AsyncStorage.clear();
});

test("the background task can read its tokens while the phone is locked", async () => {
  await secrets.setItem("session", "tokens");
  phone.locked = true;
  expect(await secrets.getItem("session")).toBe("tokens");
});

test("a reinstalled app does not inherit the session that the keychain kept", async () => {
  await secrets.setItem("session", "tokens");
  await AsyncStorage.clear();
  expect(await secrets.getItem("session")).toBeNull();
  expect(phone.items.size).toBe(0);
});

test("keys that the keychain would refuse work, and stay apart", async () => {
  await secrets.setItem("user:1", "first");
  await secrets.setItem("user/1", "second");
  await secrets.removeItem("user/1");
  expect([await secrets.getItem("user:1"), await secrets.getItem("user/1")]).toEqual([
    "first",
    null,
  ]);
});
