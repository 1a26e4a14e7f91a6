import sharp from 'sharp';
import { PHOTO_LIMIT_BYTES, PHOTO_LIMIT_PIXELS, PHOTO_SIDE_PIXELS } from '../../domain/limits.js';
import { Refusal } from '../errors.js';

const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff']);
const THUMBNAIL_SIDE_PIXELS = 480;

// Every photo is seen once, so a cache would only hold memory.
sharp.cache(false);

const notAnImage = () => Promise.reject(new Refusal('not_an_image'));

/** An upright sharp pipeline for a photo, after checking its header against the formats and limits. */
export async function openImage(bytes) {
  if (bytes.length > PHOTO_LIMIT_BYTES) throw new Refusal('photo_too_large');
  if (bytes.length === 0) return notAnImage();
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const { format, width, height } = await image.metadata().catch(notAnImage);
  if (!PHOTO_FORMATS.has(format)) return notAnImage();
  if (width * height > PHOTO_LIMIT_PIXELS) throw new Refusal('photo_too_large');
  return image;
}

const toJpeg = (image, side) =>
  image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();

/** The photo and its thumbnail as fresh JPEGs, which carry none of the original's metadata. */
export async function reencodePhoto(bytes) {
  const photo = await toJpeg(await openImage(bytes), PHOTO_SIDE_PIXELS).catch(notAnImage);
  return { photo, thumbnail: await toJpeg(sharp(photo), THUMBNAIL_SIDE_PIXELS) };
}
