import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SYMBOLOGIES } from '../../domain/barcode';

const SETTINGS = { barcodeTypes: SYMBOLOGIES };

// About twice the size on most phones. iOS raises the lens's greatest zoom to this power; Android multiplies it.
const ZOOM = Platform.OS === 'ios' ? 0.15 : 0.28;

/** The camera's picture, and its reads. It reports to `onStatus`: see useScanCamera. */
export default function BarcodeCamera({ isActive, isTorchOn, isZoomed, onRead, onStatus }) {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const isGranted = permission?.granted;

  // Android's dialog sends the app to the background and back, which must not ask a second time.
  const hasAsked = useRef(false);
  useEffect(() => {
    if (!isActive || isGranted) return;
    // Asking answers at once when the shopper has already decided. Later checks notice a change in Settings.
    const check = hasAsked.current ? refreshPermission : requestPermission;
    hasAsked.current = true;
    check().then(
      ({ granted, canAskAgain }) => granted || onStatus({ state: 'denied', canAskAgain }),
      () => onStatus({ state: 'unavailable' }),
    );
  }, [isActive, isGranted, onStatus, refreshPermission, requestPermission]);

  // Only iOS has an `active` prop. Unmounting releases the camera on both systems.
  if (!isActive || !isGranted) return null;
  return (
    <CameraView
      aria-hidden
      facing="back"
      enableTorch={isTorchOn}
      zoom={isZoomed ? ZOOM : 0}
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={onRead}
      onCameraReady={() => onStatus({ state: 'ready', hasTorch: true, hasZoom: true })}
      onMountError={() => onStatus({ state: 'unavailable' })}
      style={StyleSheet.absoluteFill}
    />
  );
}
