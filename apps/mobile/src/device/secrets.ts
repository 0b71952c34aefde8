import * as SecureStore from "expo-secure-store";

/** The keychain on iOS, the keystore on Android. */
export const secrets = {
  read: (key: string) => SecureStore.getItemAsync(key),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value),
  erase: (key: string) => SecureStore.deleteItemAsync(key),
};
