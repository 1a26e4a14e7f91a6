import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'session';
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSessionText = () => getItemAsync(KEY, OPTIONS);
export const writeSessionText = (text) => setItemAsync(KEY, text, OPTIONS);
export const removeSessionText = () => deleteItemAsync(KEY, OPTIONS);
