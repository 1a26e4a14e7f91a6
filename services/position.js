import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

const FIX_TIMEOUT_MS = 10_000;

// About a kilometre: enough to find shops within ten, and not a precise location by the App Store's definition.
const blur = (degrees) => Number(degrees.toFixed(2));

async function fix() {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, FIX_TIMEOUT_MS);
  });
  // The library sets no time limit of its own, and indoors a fix may never come.
  return Promise.race([getCurrentPositionAsync({ accuracy: Accuracy.Balanced }), timeout]).finally(() =>
    clearTimeout(timer),
  );
}

/** Asks where the phone is: `{ place: { lat, lng } }`, or `{ problem: 'denied' | 'unavailable' }`. */
export async function findPosition() {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return { problem: 'denied' };
    const position = await fix();
    if (!position) return { problem: 'unavailable' };
    return { place: { lat: blur(position.coords.latitude), lng: blur(position.coords.longitude) } };
  } catch {
    return { problem: 'unavailable' };
  }
}
