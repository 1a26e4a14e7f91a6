import { getRandomBytes } from 'expo-crypto';

/** 128 random bits as hex. Browsers offer `randomUUID` only over HTTPS. */
export function newId() {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
