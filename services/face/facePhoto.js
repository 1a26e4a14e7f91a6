import { decode } from 'jpeg-js';
import { shrinkPhoto } from '../photos/shrink';
import { ANALYSIS_SIDE_PIXELS } from './analysisSize';
import { eraseCameraPictures } from './cameraPictures';

// Harder compression smears the colour differences that the hints measure.
const JPEG_QUALITY = 0.95;

/** Takes a picture and resolves to its RGBA pixels. Both files are gone by then, and after a failure too. */
export async function capturePixels(camera) {
  try {
    const picture = await camera.takePictureAsync({ quality: 0.9, shutterSound: false });
    return decode(await shrinkPhoto(picture, ANALYSIS_SIDE_PIXELS, JPEG_QUALITY), { useTArray: true });
  } finally {
    eraseCameraPictures();
  }
}
