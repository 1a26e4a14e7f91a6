import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { adjustCamera, featuresOf, openCamera, readFrames } from '../../services/scanner/webCamera';
import { createLogger } from '../../utils/logger';

const log = createLogger('camera');

// expo-camera's web view looks at a frame every 300 ms, hides decoder failures, and leaves the camera on when it
// is unmounted while starting. This twin plays the stream itself and decodes frames as they arrive.
export default function BarcodeCamera({ isActive, ...props }) {
  return isActive ? <LiveCamera {...props} /> : null;
}

function LiveCamera({ isListening, isTorchOn, zoomStep, onRead, onStatus }) {
  const video = useRef(null);
  const [track, setTrack] = useState(null);
  const reportRead = useEffectEvent(onRead);

  // Layout effects start each step a frame sooner.
  useLayoutEffect(() => {
    const closing = new AbortController();
    const { signal } = closing;
    openCamera(video.current, signal).then(
      (opened) => {
        opened.addEventListener('ended', () => onStatus({ state: 'unavailable' }), { signal });
        setTrack(opened);
        onStatus({ state: 'ready', ...featuresOf(opened) });
      },
      (error) => {
        if (signal.aborted) return;
        closing.abort();
        onStatus({ state: error.name === 'NotAllowedError' ? 'denied' : 'unavailable' });
      },
    );
    return () => closing.abort();
  }, [onStatus]);

  useLayoutEffect(() => {
    if (!track || !isListening) return undefined;
    const stopping = new AbortController();
    readFrames(video.current, { onRead: (read) => reportRead(read), signal: stopping.signal }).catch(
      (error) => {
        if (stopping.signal.aborted) return;
        log.error(error);
        // The page that says so needs its dark ground, and a camera that reads nothing should not stay on.
        track.stop();
        video.current.srcObject = null;
        onStatus({ state: 'unavailable' });
      },
    );
    return () => stopping.abort();
  }, [track, isListening, onStatus]);

  useEffect(() => {
    if (track) adjustCamera(track, { isTorchOn, zoomStep }).catch(log.warn);
  }, [track, isTorchOn, zoomStep]);

  return <video ref={video} muted playsInline aria-hidden style={videoStyle} />;
}

const videoStyle = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
