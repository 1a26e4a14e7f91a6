// Reached only through the dynamic import in hooks/useFaceAnalysis.js: TensorFlow.js and the model are large.
import model from '../../assets/face/blazeFace.json';
import { createFaceFinder } from './faceFinder';
import { capturePixels, eraseCameraPictures } from './facePhoto';
import { estimateHints } from './skinHints';

const findFace = createFaceFinder(model);

export { eraseCameraPictures };

/** Takes a picture with a CameraView and resolves to its hints, or to null when it holds no face. */
export async function analyzeCameraView(camera, { signal }) {
  const pixels = await capturePixels(camera);
  const face = await findFace(pixels, { signal });
  return face && estimateHints(pixels, face);
}
