import model from '../../assets/face/blazeFace.json';
import { createFaceFinder } from './faceFinder';
import { capturePixels } from './facePhoto';
import { estimateHints } from './skinHints';

const findFace = createFaceFinder(model);

/** Takes a picture with a CameraView and resolves to its hints, or to null when it holds no face. */
export async function analyzeCameraView(camera, { signal }) {
  const pixels = await capturePixels(camera);
  const face = await findFace(pixels, { signal });
  return face && estimateHints(pixels, face);
}
