import { onReset } from './reset';

export const keychain = new Map();
onReset(() => keychain.clear());

export const secureStoreModule = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};
