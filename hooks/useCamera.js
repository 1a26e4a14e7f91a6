import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { READING_SIDE_PIXELS, photoScanSchema } from '../domain/photoScan';
import { ABSENCE_MS, createReadGate } from '../domain/readGate';
import { callApi } from '../services/api';
import { bytesForm } from '../services/photos/form';
import { pickPhotos } from '../services/photos/picker';
import { shrinkPhoto } from '../services/photos/shrink';
import { currentScan, startScan } from '../services/scanner/currentScan';
import { createLogger } from '../utils/logger';

const STARTING = { state: 'starting' };

// iOS is `inactive` under its permission dialog and Control Centre, where the camera can stay on.
function useIsInForeground() {
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}

/**
 * The state of the Scanner's camera, which runs only while the Scanner is in front and not `isPaused`.
 * `status.state` is `starting`, `ready`, `denied` or `unavailable`. A new `attempt` starts the camera over.
 */
export function useScanCamera({ isPaused }) {
  const isFocused = useIsFocused();
  const isActive = useIsInForeground() && isFocused && !isPaused;
  const [status, setStatus] = useState(STARTING);
  const [attempt, setAttempt] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);

  if (!isActive && status.state === 'ready') setStatus({ ...status, ...STARTING });
  if (!isActive && isTorchOn) setIsTorchOn(false);

  return {
    status,
    attempt,
    isReady: status.state === 'ready',
    hasProblem: status.state === 'denied' || status.state === 'unavailable',
    viewProps: { isActive, isTorchOn, isZoomed, onStatus: setStatus },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    toggleZoom: () => setIsZoomed(!isZoomed),
    retry() {
      setStatus(STARTING);
      setAttempt(attempt + 1);
    },
  };
}

/**
 * Starts scans from a camera's reads while `isListening`. The pack that was just scanned is not opened again while
 * it stays in view: it is offered as `repeated`, until the shopper comes to the Scanner afresh.
 */
export function useScanReads({ isListening, isCameraReady }) {
  const navigation = useNavigation();
  const [gate] = useState(createReadGate);
  const [repeated, setRepeated] = useState(null);

  useEffect(() => {
    if (isListening) gate.resume(Date.now());
  }, [gate, isListening, isCameraReady]);

  useEffect(() => navigation.addListener('tabPress', gate.release), [gate, navigation]);
  useEffect(() => {
    return navigation.addListener('blur', ({ target }) => {
      const { routes, index } = navigation.getState();
      const isOnAnotherTab = routes[index].key !== target;
      if (isOnAnotherTab) gate.release();
    });
  }, [gate, navigation]);

  useEffect(() => {
    if (!repeated) return undefined;
    const timer = setTimeout(() => setRepeated(null), ABSENCE_MS);
    return () => clearTimeout(timer);
  }, [repeated]);

  function onRead(read) {
    // One label can fire several events before React draws again, so the store is the latch.
    if (!isListening || currentScan()) return;
    const { code, repeated: again } = gate.offer(read, Date.now());
    if (code) startScan(code);
    if (code || again) setRepeated((shown) => (again ? (shown ?? again) : null));
  }

  return { onRead, repeated };
}

const log = createLogger('photoScan');

const IDLE = { status: 'idle' };
const READING = { status: 'reading' };

async function readPhoto(bytes, signal) {
  try {
    const { barcodes } = await callApi('/barcodes/read', {
      method: 'POST',
      body: bytesForm(bytes),
      schema: photoScanSchema,
      signal,
    });
    return barcodes.length > 0 ? { status: 'found', barcodes } : { status: 'noneFound' };
  } catch (error) {
    // The photo stays in memory only, and only for a retry.
    return { status: 'failed', error, bytes };
  }
}

/**
 * Picks a photo and has the server read it. `status` is `idle`, `reading`, `found` (with `barcodes`),
 * `noneFound`, `unopenable` or `failed` (with `error`). `abandon` stops whatever is under way.
 */
export function usePhotoScan() {
  const [{ bytes, ...state }, setState] = useState(IDLE);
  const attempt = useRef(null);
  useEffect(() => () => attempt.current?.abort(), []);

  function beginAttempt() {
    attempt.current?.abort();
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    return { signal, show: (next) => signal.aborted || setState(next) };
  }

  async function choosePhoto() {
    const { signal, show } = beginAttempt();
    try {
      const { assets } = await pickPhotos({ source: 'library' });
      if (assets.length === 0) return;
      show(READING);
      const shrunk = await shrinkPhoto(assets[0], READING_SIDE_PIXELS);
      if (!signal.aborted) show(await readPhoto(shrunk, signal));
    } catch (error) {
      log.warn('The photo could not be opened', error);
      show({ status: 'unopenable' });
    }
  }

  async function retry() {
    const { signal, show } = beginAttempt();
    show(READING);
    show(await readPhoto(bytes, signal));
  }

  const abandon = () => attempt.current?.abort();

  return { ...state, choosePhoto, retry, abandon, reset: () => setState(IDLE) };
}
