import AsyncStorage from '@react-native-async-storage/async-storage';
import { exclusively } from './exclusively';
import { unwrapStored, wrapStored } from './storedFormat';

const OWNERS = 'owner/';

/** The key of something that belongs to one account, and is erased when they sign out. */
export const ownerKey = (ownerId, name) => `${OWNERS}${ownerId}/${name}`;

/** The stored value, or null when there is none that fits `schema`. See `unwrapStored`. */
export async function readStored(key, schema, newestFormat) {
  return unwrapStored(await AsyncStorage.getItem(key), schema, newestFormat);
}

export function writeStored(key, value) {
  return AsyncStorage.setItem(key, wrapStored(value));
}

/** Stores `revise(value)` and resolves to it. Nothing changes the value in between, not even another tab. */
export function changeStored(key, schema, revise) {
  return exclusively(key, async () => {
    const value = revise(await readStored(key, schema));
    await writeStored(key, value);
    return value;
  });
}

export function removeStored(key) {
  return AsyncStorage.removeItem(key);
}

export function storedKeys() {
  return AsyncStorage.getAllKeys();
}

export async function removeStoredWhere(isUnwanted) {
  await Promise.all((await storedKeys()).filter(isUnwanted).map(removeStored));
}

export const removeStoredOf = (ownerId) => removeStoredWhere((key) => key.startsWith(ownerKey(ownerId, '')));

/** Every account's drafts and writes as one text, whatever release stored them. */
export async function readOwnersText() {
  const pairs = await AsyncStorage.multiGet((await storedKeys()).filter((key) => key.startsWith(OWNERS)));
  return pairs.map(([, text]) => text).join();
}
