import { isTransient } from '../../domain/errors';
import { t } from '../../i18n';
import Button from '../Button';
import Sheet from '../Sheet';
import PhotoScanStatus from './PhotoScanStatus';

function mainAction({ status, codes, error, confirm, retry }) {
  if (status === 'found' && codes.length === 1) {
    return { title: t('photoScan.confirm'), icon: 'checkmark', onPress: () => confirm(codes[0]) };
  }
  if (status === 'failed' && isTransient(error)) {
    return { title: t('common.retry'), icon: 'refresh', onPress: retry };
  }
  return null;
}

function otherPicture({ status, isStill, choosePhoto, close }) {
  if (isStill) return { title: t('photoScan.camera.back'), icon: 'scan-outline', onPress: close };
  const title = t(status === 'idle' ? 'photoScan.choose' : 'photoScan.chooseAnother');
  return { title, icon: 'images-outline', onPress: choosePhoto };
}

function Actions({ photo }) {
  if (photo.status === 'reading') {
    return <Button variant="secondary" title={t('common.cancel')} onPress={photo.close} />;
  }
  const main = mainAction(photo);
  return (
    <>
      {main && <Button {...main} />}
      <Button variant={main || photo.status === 'found' ? 'secondary' : 'primary'} {...otherPicture(photo)} />
    </>
  );
}

/** Shows the state of usePhotoScan. */
export default function PhotoScanSheet({ photo }) {
  return (
    <Sheet
      visible={photo.isOpen}
      title={t(photo.isStill ? 'photoScan.camera.stillTitle' : 'photoScan.title')}
      onClose={photo.close}
      onClosed={photo.finish}
      footer={<Actions photo={photo} />}
    >
      <PhotoScanStatus photo={photo} />
    </Sheet>
  );
}
