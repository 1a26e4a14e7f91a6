import { useState } from 'react';
import { usePhotoScan } from '../../hooks/useCamera';
import { t } from '../../i18n';
import Button from '../Button';
import Sheet from '../Sheet';
import PhotoScanActions from './PhotoScanActions';
import PhotoScanStatus from './PhotoScanStatus';

/** `onActiveChange` lets the live camera rest meanwhile. `onCode` gets the confirmed key once the sheet has gone. */
export default function PhotoScanButton({ onCode, onActiveChange }) {
  const scan = usePhotoScan();
  const [isOpen, setIsOpen] = useState(false);
  const [confirmedKey, setConfirmedKey] = useState(null);

  function open() {
    setIsOpen(true);
    onActiveChange(true);
  }

  function close() {
    scan.abandon();
    setIsOpen(false);
  }

  function confirm(key) {
    setConfirmedKey(key);
    close();
  }

  function finish() {
    scan.reset();
    setConfirmedKey(null);
    onActiveChange(false);
    if (confirmedKey) onCode(confirmedKey);
  }

  return (
    <>
      <Button grow variant="onDark" icon="image-outline" title={t('photoScan.open')} onPress={open} />
      <Sheet
        visible={isOpen}
        title={t('photoScan.title')}
        onClose={close}
        onClosed={finish}
        footer={<PhotoScanActions scan={scan} onConfirm={confirm} onCancel={close} />}
      >
        <PhotoScanStatus scan={scan} onConfirm={confirm} />
      </Sheet>
    </>
  );
}
