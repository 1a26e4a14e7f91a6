import { loadDecoder } from './decoder.web';

const ZOOM_FACTOR = 2;
const REAR_CAMERA = { video: { facingMode: 'environment', width: { ideal: 1280 }, height: { ideal: 720 } } };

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
  return { hasTorch: Boolean(torch), hasZoom: zoom?.max > 1 };
}

export async function adjustCamera(track, { isTorchOn, isZoomed }) {
  const { hasTorch, hasZoom } = featuresOf(track);
  if (!hasTorch && !hasZoom) return;
  const zoom = hasZoom && Math.min(isZoomed ? ZOOM_FACTOR : 1, track.getCapabilities().zoom.max);
  await track.applyConstraints({
    advanced: [hasTorch && { torch: isTorchOn }, hasZoom && { zoom }].filter(Boolean),
  });
}

/** Decodes the frames of `video` as they arrive, until `signal` aborts. */
export async function readFrames(video, { onRead, signal }) {
  const { decode, views } = await loadDecoder();
  let previous = null;
  for (let turn = 0; !signal.aborted; turn += 1) {
    const startedAt = performance.now();
    const frame = { source: video, width: video.videoWidth, height: video.videoHeight };
    const read = frame.width > 0 && (await decode(frame, views[turn % views.length]));
    if (read && !signal.aborted) onRead(read);
    // Decoding shares its thread with taps and typing, and leaves them half of it unless a scan is a frame away.
    const isConfirming = read && read.data !== previous?.data;
    if (!isConfirming) await pause(performance.now() - startedAt);
    previous = read;
    await nextFrame(video);
  }
}
