import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import PhotoScanButton from '../../components/photoScan/PhotoScanButton';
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
import { useScanFlow } from '../../hooks/useScanFlow';
import { describeError, t } from '../../i18n';
import { endScan, startScan } from '../../services/scanner/currentScan';
import { showToast } from '../../stores/toast';

function check(text, symbology) {
  const code = describeCode(String(text), symbology);
  if (code) startScan(code);
  else showToast(describeError({ code: 'invalid_barcode' }));
}

export default function ScanScreen() {
  const { scan, result, isWaiting, sheet } = useScanFlow();
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const camera = useScanCamera({ isPaused: isPickingPhoto });
  const isTyping = useKeyboardOpen();
  const isListening = !scan && !isTyping;
  const { onRead, repeated } = useScanReads({ isListening, isCameraReady: camera.isReady });

  // History links here to check a code again. The link is used up, so that it works a second time.
  const { barcode, symbology } = useLocalSearchParams();
  useFocusEffect(
    useCallback(() => {
      if (!barcode) return;
      router.setParams({ barcode: undefined, symbology: undefined });
      check(barcode, symbology);
    }, [barcode, symbology]),
  );

  function renderStage() {
    if (isWaiting) return <CheckingCard code={scan.code} listing={result.listings[0]} onCancel={endScan} />;
    if (camera.hasProblem) return <CameraProblem status={camera.status} onRetry={camera.retry} />;
    return <Viewfinder isLooking={isListening && camera.isReady} repeated={repeated} onRepeat={startScan} />;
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
            <PhotoScanButton onCode={check} onActiveChange={setIsPickingPhoto} />
          </>
        }
        manualEntry={<BarcodeForm label={t('scan.manual.label')} onCode={startScan} />}
      >
        {renderStage()}
      </ScannerFrame>
      <ResultSheet scan={scan} result={result} {...sheet} />
    </>
  );
}
