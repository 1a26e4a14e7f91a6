import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { readTemporary, removeTemporary } from '../files';

const JPEG_QUALITY = 0.85;

async function render(uri, sidePixels) {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Measured after loading, which turns the pixels upright and so may swap the sides that a picker reports.
    const upright = await context.renderAsync();
    const { width, height } = upright;
    if (Math.max(width, height) <= sidePixels) return upright;
    upright.release();
    return await context
      .resize(width >= height ? { width: sidePixels } : { height: sidePixels })
      .renderAsync();
  } finally {
    context.release();
  }
}

/** A picked or taken photo as upright JPEG bytes with no metadata. Its temporary files are deleted, whatever happens. */
export async function shrinkPhoto({ uri }, sidePixels, quality = JPEG_QUALITY) {
  const temporary = [uri];
  try {
    const image = await render(uri, sidePixels);
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
    temporary.push(saved.uri);
    return await readTemporary(saved.uri);
  } finally {
    temporary.forEach(removeTemporary);
  }
}
