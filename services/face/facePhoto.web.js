import { analysisSize } from './analysisSize';

/** Takes a picture and resolves to its RGBA pixels. The picture exists only in memory. */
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
