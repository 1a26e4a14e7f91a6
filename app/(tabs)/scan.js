import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import Button from '../../components/Button';
import PhotoScanSheet from '../../components/photoScan/PhotoScanSheet';
import BarcodeCamera from '../../components/scanner/BarcodeCamera';
import BarcodeForm from '../../components/scanner/BarcodeForm';
import CameraControls from '../../components/scanner/CameraControls';
import CameraProblem from '../../components/scanner/CameraProblem';
import CheckingCard from '../../components/scanner/CheckingCard';
import ResultSheet from '../../components/scanner/ResultSheet';
import ScannerFrame from '../../components/scanner/ScannerFrame';
import Viewfinder from '../../components/scanner/Viewfinder';
import { describeCode } from '../../domain/scannedCode';
import { useScanCamera, useScanReads } from '../../hooks/useCamera';
import { useKeyboardOpen } from '../../hooks/useLayout';
import { usePhotoScan } from '../../hooks/usePhotoScan';
import { useScanFlow } from '../../hooks/useScanFlow';
import { t } from '../../i18n';
import { endScan, startScan } from '../../services/scanner/currentScan';
import { toastError } from '../../stores/toast';

export default function ScanScreen() {
  const { scan, result, isWaiting, sheet } = useScanFlow();
  const photo = usePhotoScan();
  const camera = useScanCamera({ isPaused: photo.isOnScreen });
  const isTyping = useKeyboardOpen();
  const isListening = !scan && !isTyping;
  const { onRead, ...sightings } = useScanReads({ isListening, isCameraReady: camera.isReady });

  // A link can name a code to check. The link is used up, so that it works a second time.
  const { barcode, symbology } = useLocalSearchParams();
  useFocusEffect(
    useCallback(() => {
      if (!barcode) return;
      router.setParams({ barcode: undefined, symbology: undefined });
      const code = describeCode(String(barcode), symbology);
      if (code) startScan(code);
      else toastError({ code: 'invalid_barcode' });
    }, [barcode, symbology]),
  );

  function renderStage() {
    if (isWaiting) return <CheckingCard code={scan.code} listing={result.listings[0]} onCancel={endScan} />;
    if (camera.hasProblem) return <CameraProblem status={camera.status} onRetry={camera.retry} />;
    return (
      <Viewfinder
        isLooking={isListening && camera.isReady}
        {...sightings}
        onRepeat={startScan}
        onTakePicture={camera.status.hasShutter && (() => photo.readStill(camera.takePicture))}
      />
    );
  }

  return (
    <>
      <ScannerFrame
        camera={
          <BarcodeCamera
            key={camera.attempt}
            {...camera.viewProps}
            isListening={isListening}
            onRead={onRead}
          />
        }
        controls={
          <>
            <CameraControls camera={camera} />
            <Button
              grow
              variant="onDark"
              icon="image-outline"
              title={t('photoScan.open')}
              onPress={photo.open}
            />
          </>
        }
        manualEntry={<BarcodeForm label={t('scan.manual.label')} onCode={startScan} />}
      >
        {renderStage()}
      </ScannerFrame>
      <PhotoScanSheet photo={photo} />
      <ResultSheet scan={scan} result={result} {...sheet} />
    </>
  );
}
