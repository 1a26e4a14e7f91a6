import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { ABSENCE_MS, createReadGate, TICK_MS } from '../domain/readGate';
import { codeOfRead, isSamePack } from '../domain/scannedCode';
import { addPackToScan, currentScan, startScan } from '../services/scanner/currentScan';

const STARTING = { state: 'starting' };
const UNRELATED_HINT_MS = 3000;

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
  const [chosenZoomStep, setChosenZoomStep] = useState(null);
  // A lens that cannot focus up close starts zoomed, so that the shopper holds the pack further away.
  const [focusesFar, setFocusesFar] = useState(false);
  const zoomStep = chosenZoomStep ?? (focusesFar ? 1 : 0);
  const view = useRef(null);

  if (!isActive && status.state === 'ready') setStatus({ ...status, ...STARTING });
  if (!isActive && isTorchOn) setIsTorchOn(false);

  return {
    status,
    attempt,
    isReady: status.state === 'ready',
    hasProblem: status.state === 'denied' || status.state === 'unavailable',
    viewProps: {
      ref: view,
      isActive,
      isTorchOn,
      zoomStep,
      onStatus: setStatus,
      onFocusesFar: () => setFocusesFar(true),
    },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    stepZoom: () => setChosenZoomStep((zoomStep + 1) % (status.zoomSteps + 1)),
    takePicture: () => view.current.takePicture(),
    retry() {
      setStatus(STARTING);
      setAttempt(attempt + 1);
    },
  };
}

/**
 * Starts scans from a camera's reads while `isListening`. The pack that was just scanned is not opened again while
 * it stays in view: it is offered as `repeated`, until the shopper comes to the Scanner afresh. `seesUnrelated`
 * says that a 2D code which names no product was in view just now.
 */
export function useScanReads({ isListening, isCameraReady }) {
  const navigation = useNavigation();
  const [gate] = useState(createReadGate);
  const [repeated, setRepeated] = useState(null);
  const [seesUnrelated, setSeesUnrelated] = useState(false);
  const unrelatedTimer = useRef(null);
  useEffect(() => () => clearTimeout(unrelatedTimer.current), []);

  useEffect(() => {
    if (!isListening || !isCameraReady) return undefined;
    gate.resume(Date.now());
    gate.tick(Date.now());
    const timer = setInterval(() => gate.tick(Date.now()), TICK_MS);
    return () => clearInterval(timer);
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

  function noteUnrelated() {
    setSeesUnrelated(true);
    clearTimeout(unrelatedTimer.current);
    unrelatedTimer.current = setTimeout(() => setSeesUnrelated(false), UNRELATED_HINT_MS);
  }

  // A phone may report a pack's 2D code a few frames after its bars have started the scan.
  function addLateBatch(scan, read) {
    const code = codeOfRead(read, Date.now());
    if (!code?.pack || scan.code.pack || !isSamePack(scan.code, code)) return;
    gate.offer(read, Date.now());
    addPackToScan(code.pack);
  }

  function onRead(read) {
    // One label can fire several events before React draws again, so this asks the store and not a prop.
    const scan = currentScan();
    if (scan) addLateBatch(scan, read);
    if (scan || !isListening) return;
    const { code, repeated: again, isUnrelated } = gate.offer(read, Date.now());
    if (isUnrelated) noteUnrelated();
    if (code) startScan(code);
    if (code || again) setRepeated(again ?? null);
  }

  return { onRead, repeated, seesUnrelated };
}
