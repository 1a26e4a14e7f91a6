import { transfer } from 'comlink';
import { loadDecoders } from './decoder.web';

const ZOOM_FACTOR = 2;
const REAR_CAMERA = { video: { facingMode: 'environment', width: { ideal: 1280 }, height: { ideal: 720 } } };

const LONGEST_SIDE_PIXELS = 1280;
// Frames are read at these sizes in turn. Even when the pack is quite still, a second read then comes from other
// pixels than the first, and shrinking firms up blurred bars.
const SIZES = [1, 0.8, 0.64];

const pause = (duration) => new Promise((resolve) => setTimeout(resolve, duration));

// Waiting for a new frame keeps the two reads of a scan from coming out of one picture.
const nextFrame = (video) => new Promise((resolve) => video.requestVideoFrameCallback(resolve));

/** Plays the rear camera in `video` until `signal` aborts, and resolves to its track once there is a picture. */
export async function openCamera(video, signal) {
  const stream = await navigator.mediaDevices.getUserMedia(REAR_CAMERA);
  const [track] = stream.getVideoTracks();
  // The shopper may have left while the browser was still asking.
  if (signal.aborted) track.stop();
  signal.throwIfAborted();
  signal.addEventListener('abort', () => track.stop());
  video.srcObject = stream;
  // Chromium draws the first frame black until playback has begun.
  await Promise.all([video.play(), nextFrame(video)]);
  signal.throwIfAborted();
  return track;
}

export function featuresOf(track) {
  const { torch, zoom } = track.getCapabilities?.() ?? {};
  return { hasTorch: Boolean(torch), zoomSteps: zoom?.max > 1 ? 1 : 0 };
}

export async function adjustCamera(track, { isTorchOn, zoomStep }) {
  const { hasTorch, zoomSteps } = featuresOf(track);
  const hasZoom = zoomSteps > 0;
  if (!hasTorch && !hasZoom) return;
  const zoom = hasZoom && Math.min(zoomStep > 0 ? ZOOM_FACTOR : 1, track.getCapabilities().zoom.max);
  await track.applyConstraints({
    advanced: [hasTorch && { torch: isTorchOn }, hasZoom && { zoom }].filter(Boolean),
  });
}

/**
 * Reads the frames of `video` as they arrive, until `signal` aborts. Each gets a quick look, and when that finds no
 * product the full reader takes the frame, unless it is still busy with an earlier one.
 */
export async function readFrames(video, { onRead, signal }) {
  const { quick, thorough } = await loadDecoders();

  async function readFrame(worker, { turn, isQuick }) {
    if (video.videoWidth === 0) return false;
    const frame = await createImageBitmap(video);
    const fit = Math.min(1, LONGEST_SIDE_PIXELS / Math.max(frame.width, frame.height));
    const scale = fit * SIZES[turn % SIZES.length];
    const { reads, hasProduct } = await worker.read(transfer(frame, [frame]), { scale, isQuick });
    if (!signal.aborted) reads.forEach(onRead);
    return hasProduct;
  }

  const slow = { turn: 0, isBusy: false, error: null };
  async function readThoroughly() {
    slow.isBusy = true;
    await readFrame(thorough, { turn: slow.turn++, isQuick: false }).catch((error) => (slow.error = error));
    slow.isBusy = false;
  }

  for (let turn = 0; !signal.aborted; turn += 1) {
    const startedAt = performance.now();
    const hasProduct = await readFrame(quick, { turn, isQuick: true });
    if (signal.aborted) return;
    if (slow.error) throw slow.error;
    if (!hasProduct && !slow.isBusy) readThoroughly();
    // With nothing in view, rest half the time to spare the battery.
    if (!hasProduct) await pause(performance.now() - startedAt);
    await nextFrame(video);
  }
}
