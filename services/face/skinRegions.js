// Discs of skin in the face's own frame, so that they follow a tilted head. `across` and `radius` are in
// eye distances from the midpoint of the eyes; `down` is 0 at the eyes and 1 at the mouth.
const REGIONS = {
  forehead: { across: 0, down: -0.52, radius: 0.22 },
  nose: { across: 0, down: 0.34, radius: 0.12 },
  rightCheek: { across: -0.56, down: 0.5, radius: 0.16 },
  leftCheek: { across: 0.56, down: 0.5, radius: 0.16 },
  chin: { across: 0, down: 1.42, radius: 0.12 },
};

export const eyeDistance = ({ rightEye, leftEye }) =>
  Math.hypot(leftEye.x - rightEye.x, leftEye.y - rightEye.y);

/** Each region's centre and radius in photo pixels. */
export function locateRegions(face) {
  const { rightEye, leftEye, mouth } = face;
  const place = (axis, { across, down }) => {
    const middle = (rightEye[axis] + leftEye[axis]) / 2;
    return middle + across * (leftEye[axis] - rightEye[axis]) + down * (mouth[axis] - middle);
  };
  return Object.fromEntries(
    Object.entries(REGIONS).map(([name, region]) => [
      name,
      { x: place('x', region), y: place('y', region), radius: region.radius * eyeDistance(face) },
    ]),
  );
}

/** The pixels of a disc, darkest first. Empty when the disc leaves the photo. */
function sampleDisc({ width, height, data }, { x: centreX, y: centreY, radius }) {
  if (Math.min(centreX, centreY, width - 1 - centreX, height - 1 - centreY) < radius) return [];
  const samples = [];
  for (let y = Math.ceil(centreY - radius); y <= centreY + radius; y += 1) {
    for (let x = Math.ceil(centreX - radius); x <= centreX + radius; x += 1) {
      if (Math.hypot(x - centreX, y - centreY) > radius) continue;
      const offset = (y * width + x) * 4;
      const red = data[offset];
      const green = data[offset + 1];
      const blue = data[offset + 2];
      samples.push({ red, green, blue, brightness: 0.299 * red + 0.587 * green + 0.114 * blue });
    }
  }
  return samples.sort((first, second) => first.brightness - second.brightness);
}

/** `{ forehead, nose, rightCheek, leftCheek, chin }`, each a list of `{ red, green, blue, brightness }`. */
export function sampleRegions(pixels, face) {
  return Object.fromEntries(
    Object.entries(locateRegions(face)).map(([name, disc]) => [name, sampleDisc(pixels, disc)]),
  );
}
