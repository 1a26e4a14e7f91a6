import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import { analysisSize } from './analysisSize';
import { eraseCameraPictures } from './cameraPictures';

async function saveSmallCopy(picture) {
  const context = ImageManipulator.manipulate(picture.uri);
  let image;
  try {
    image = await context.resize({ width: analysisSize(picture).width }).renderAsync();
    return new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 })).uri);
  } finally {
    image?.release();
    context.release();
  }
}

/** Takes a picture and resolves to its RGBA pixels. Both files are gone by then, and after a failure too. */
export async function capturePixels(camera) {
  let smallCopy;
  try {
    smallCopy = await saveSmallCopy(await camera.takePictureAsync({ quality: 0.9, shutterSound: false }));
    return decode(await smallCopy.bytes(), { useTArray: true });
  } finally {
    eraseCameraPictures();
    smallCopy?.delete();
  }
}
