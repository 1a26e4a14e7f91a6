import { analysisSize } from './analysisSize';

/** A browser's picture is a string in memory, so there is no file to erase. */
export function eraseCameraPictures() {}

/** Takes a picture and resolves to its RGBA pixels. */
export async function capturePixels(camera) {
  const picture = new Image();
  picture.src = (await camera.takePictureAsync()).uri;
  await picture.decode();

  const { width, height } = analysisSize(picture);
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  return context.getImageData(0, 0, width, height);
}
