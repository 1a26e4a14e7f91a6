import sharp from 'sharp';
import { PHOTO_SIDE_PIXELS } from '../../domain/limits.js';
import { READING_SIDE_PIXELS } from '../../domain/photoScan.js';

const THUMBNAIL_SIDE_PIXELS = 480;
const DECODING_LIMIT_SECONDS = 30;

// Every photo is seen once, so a cache would only hold memory.
sharp.cache(false);

/** An upright sharp pipeline, not yet decoded. */
export const readPhoto = (bytes) =>
  sharp(bytes, { limitInputPixels: false, failOn: 'error', autoOrient: true });

function fitWithin(bytes, side) {
  return readPhoto(bytes)
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .timeout({ seconds: DECODING_LIMIT_SECONDS });
}

const toJpeg = (bytes, side) => fitWithin(bytes, side).jpeg({ quality: 85 }).toBuffer();

const RENDERINGS = {
  /** The photo and its thumbnail as fresh JPEGs, which carry none of the original's metadata. */
  async stored(bytes) {
    const photo = await toJpeg(bytes, PHOTO_SIDE_PIXELS);
    return { photo, thumbnail: await toJpeg(photo, THUMBNAIL_SIDE_PIXELS) };
  },

  /** One byte for each pixel, for reading barcodes. */
  async grey(bytes) {
    const { data, info } = await fitWithin(bytes, READING_SIDE_PIXELS)
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  },
};

/** The named rendering of a photo, or null if it cannot be decoded. */
export const render = (bytes, name) => RENDERINGS[name](bytes).catch(() => null);
