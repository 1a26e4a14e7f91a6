import AsyncStorage from '@react-native-async-storage/async-storage';
import { unwrapStored, wrapStored } from './storedFormat';

/** The key of something that belongs to one account, and is erased when they sign out. */
export const ownerKey = (ownerId, name) => `owner/${ownerId}/${name}`;

/** The stored value, or null when there is none that fits `schema`. */
export async function readStored(key, schema) {
  return unwrapStored(await AsyncStorage.getItem(key), schema);
}

export function writeStored(key, value) {
  return AsyncStorage.setItem(key, wrapStored(value));
}

export function removeStored(key) {
  return AsyncStorage.removeItem(key);
}

export function storedKeys() {
  return AsyncStorage.getAllKeys();
}

export async function removeStoredOf(ownerId) {
  const keys = (await storedKeys()).filter((key) => key.startsWith(ownerKey(ownerId, '')));
  await Promise.all(keys.map(removeStored));
}
