import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { ABSENCE_MS, createReadGate } from '../domain/readGate';
import { currentScan, startScan } from '../services/scanner/currentScan';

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
