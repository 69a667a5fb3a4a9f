import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "session-token";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);

export const writeToken = (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);

export const deleteToken = () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
