import { useEffect, useRef, useState } from 'react';
import { offersFaceAnalysis } from '../domain/skinProfile';
import { callApi } from '../services/api';
import { loadAnalyzer } from '../services/face/loadAnalyzer';
import { refreshResources } from '../services/queries';
import { useSessionStore } from '../stores/session';
import { haptics } from '../utils/haptics';
import { createLogger } from '../utils/logger';
import { useAction } from './useApi';
import { useConfig, useRegion } from './useConfig';
import { discardWrite, usePendingWrites } from './useOutbox';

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

export const useIsFaceAnalysisOffered = () => offersFaceAnalysis(useConfig(), useRegion());

/** Saves accepted traits at once or not at all: face analysis is never queued. */
export function useSaveFaceTraits() {
  const token = useSessionStore((session) => session.token);
  const erasures = usePendingWrites('skin.eraseFaceTraits');
  return useAction(async (faceTraits) => {
    // An erasure still waiting to be sent was meant for the earlier traits, so it goes first.
    for (const { id } of erasures) {
      await callApi('/me/face-traits', { method: 'DELETE', token });
      await discardWrite(id);
    }
    await callApi('/me/face-traits', { method: 'PUT', body: faceTraits, token });
    await refreshResources(['skinProfile']);
  });
}
