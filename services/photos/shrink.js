import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { readTemporary, removeTemporary } from '../files';

const QUALITY = 0.85;

// JPEG has no transparency, and browsers and Android write black in its place, which hides black bars and print. A
// browser can lay the picture on white first. Android cannot, so there it stays transparent and the server does that.
const LAYS_ON_WHITE = Platform.OS === 'web';
const formatFor = (mimeType = '') =>
  Platform.OS === 'android' && /png|webp|gif|avif/.test(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;

async function render(uri, sidePixels) {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Measured after loading, which turns the pixels upright and so may swap the sides that a picker reports.
    const upright = await context.renderAsync();
    const { width, height } = upright;
    const isTooLarge = Math.max(width, height) > sidePixels;
    if (!isTooLarge && !LAYS_ON_WHITE) return upright;
    upright.release();
    if (LAYS_ON_WHITE) context.extent({ width, height, backgroundColor: 'white' });
    if (isTooLarge) context.resize(width >= height ? { width: sidePixels } : { height: sidePixels });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** A picked or taken photo's bytes, upright and with no metadata. Its temporary files are deleted, whatever happens. */
export async function shrinkPhoto({ uri, mimeType }, sidePixels, quality = QUALITY) {
  const temporary = [uri];
  try {
    const image = await render(uri, sidePixels);
    const saved = await image
      .saveAsync({ format: formatFor(mimeType), compress: quality })
      .finally(() => image.release());
    temporary.push(saved.uri);
    return await readTemporary(saved.uri);
  } finally {
    temporary.forEach(removeTemporary);
  }
}
