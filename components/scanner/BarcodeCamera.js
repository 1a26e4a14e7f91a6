import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SYMBOLOGIES } from '../../domain/barcode';
import { codeOfRead, MATRIX_TYPES } from '../../domain/scannedCode';

const IS_IOS = Platform.OS === 'ios';

// iOS has one type for UPC-A and EAN-13, and reports such a code once for each of the two names that it is given.
const TYPES = [...SYMBOLOGIES.filter((type) => !IS_IOS || type !== 'upc_a'), ...MATRIX_TYPES];

// iOS raises the lens's greatest zoom to this power, which gives about twice the size. Android multiplies by a greatest
// zoom that it does not reveal, anywhere from 4 to 30, so there the shopper steps through shares until one suits.
const ZOOMS = IS_IOS ? [0, 0.15] : [0, 0.1, 0.25, 0.5];

// Pro iPhones cannot focus nearer than 15 to 20 cm. Lens names are translated, but only they list this many: three
// lenses and their combinations.
const PRO_IPHONE_LENSES = 6;

const MUTED_MS = 15_000;

/** The camera's picture, and its reads. It reports to `onStatus`: see useScanCamera. */
export default function BarcodeCamera({ isActive, ...props }) {
  const { onStatus } = props;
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
  return isActive && isGranted ? <LiveCamera {...props} /> : null;
}

function LiveCamera({ ref, isTorchOn, zoomStep, onRead, onStatus, onFocusesFar }) {
  const view = useRef(null);
  useImperativeHandle(ref, () => ({
    takePicture: () => view.current.takePictureAsync({ quality: 0.9, shutterSound: false }),
  }));

  // Android reports only a frame's first code, so an advertiser's QR code would hide the barcode beside it. Its format
  // is left out for a while. Android takes new formats only when the camera starts, hence the `key`.
  const [mutedTypes, setMutedTypes] = useState([]);
  useEffect(() => {
    if (mutedTypes.length === 0) return undefined;
    const timer = setTimeout(() => setMutedTypes([]), MUTED_MS);
    return () => clearTimeout(timer);
  }, [mutedTypes]);
  const barcodeTypes = TYPES.filter((type) => !mutedTypes.includes(type));

  function report(read) {
    const hidesOthers = !IS_IOS && MATRIX_TYPES.includes(read.type) && !codeOfRead(read, Date.now());
    if (hidesOthers) setMutedTypes((types) => [...types, read.type]);
    onRead(read);
  }

  return (
    <CameraView
      key={barcodeTypes.join()}
      ref={view}
      aria-hidden
      facing="back"
      enableTorch={isTorchOn}
      zoom={ZOOMS[zoomStep]}
      barcodeScannerSettings={{ barcodeTypes }}
      onBarcodeScanned={report}
      onAvailableLensesChanged={({ lenses }) => lenses.length >= PRO_IPHONE_LENSES && onFocusesFar()}
      onCameraReady={() =>
        onStatus({ state: 'ready', hasTorch: true, hasShutter: true, zoomSteps: ZOOMS.length - 1 })
      }
      onMountError={() => onStatus({ state: 'unavailable' })}
      style={StyleSheet.absoluteFill}
    />
  );
}
