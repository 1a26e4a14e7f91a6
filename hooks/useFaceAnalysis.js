import { useEffect, useRef, useState } from 'react';
import { loadAnalyzer } from '../services/face/loadAnalyzer';
import { haptics } from '../utils/haptics';
import { createLogger } from '../utils/logger';

const log = createLogger('face');

/**
 * Photographs through a CameraView and passes the face's hints to `onHints`. `status` is ready, analyzing,
 * noFace or failed. Unmounting stops the work; the photo's files are deleted whatever happens.
 */
export function useFaceAnalysis(onHints) {
  const [status, setStatus] = useState('ready');
  const running = useRef(null);

  useEffect(() => {
    // Loads while the user lines up their face. `analyze` asks again, and reports a failure.
    loadAnalyzer().catch((error) => log.debug(error));
    return () => running.current?.abort();
  }, []);

  async function analyze(camera) {
    running.current = new AbortController();
    const { signal } = running.current;
    setStatus('analyzing');
    try {
      const { analyzeCameraView } = await loadAnalyzer();
      if (signal.aborted) return;
      const hints = await analyzeCameraView(camera, { signal });
      if (signal.aborted) return;
      if (hints) return onHints(hints);
      haptics.warning();
      setStatus('noFace');
    } catch (error) {
      if (signal.aborted) return;
      log.error(error);
      setStatus('failed');
    }
  }

  return { status, analyze };
}
