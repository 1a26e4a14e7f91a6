import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const OPTIONS = { mediaTypes: ['images'], exif: false };

const toResult = (result, limit) =>
  result?.assets
    ? { status: 'picked', assets: result.assets.slice(0, limit) }
    : { status: 'cancelled', assets: [] };

/** Takes one photo, or picks up to `limit` through the system's picker, which needs no permission. */
export async function pickPhotos({ source, limit = 1 }) {
  if (source === 'library') {
    const options = { ...OPTIONS, allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return toResult(await launchImageLibraryAsync(options), limit);
  }
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? toResult(await launchCameraAsync(OPTIONS), limit) : { status: 'denied', assets: [] };
}

/** What was picked while Android had closed the app behind the picker. Nothing elsewhere. */
export async function recoverPickedPhotos() {
  return toResult(await getPendingResultAsync());
}
