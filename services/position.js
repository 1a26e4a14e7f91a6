import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const FIX_TIMEOUT_MS = 10_000;

// About a kilometre: enough to find shops within ten, and not a precise location by the App Store's definition.
const blur = (degrees) => Number(degrees.toFixed(2));

async function fix(mayAsk) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, FIX_TIMEOUT_MS);
  });
  // The library sets no time limit of its own, and indoors a fix may never come.
  const position = getCurrentPositionAsync({
    accuracy: Accuracy.Balanced,
    mayShowUserSettingsDialog: mayAsk,
  });
  return Promise.race([position, timeout]).finally(() => clearTimeout(timer));
}

/**
 * Where the phone is: `{ place: { lat, lng } }`, or `{ problem: 'denied' | 'unavailable' }`. The system shows its
 * dialogs only with `mayAsk`.
 */
export async function findPosition({ mayAsk }) {
  try {
    const { granted } = await (mayAsk
      ? requestForegroundPermissionsAsync()
      : getForegroundPermissionsAsync());
    if (!granted) return { problem: 'denied' };
    const position = await fix(mayAsk);
    if (!position) return { problem: 'unavailable' };
    return { place: { lat: blur(position.coords.latitude), lng: blur(position.coords.longitude) } };
  } catch {
    return { problem: 'unavailable' };
  }
}
