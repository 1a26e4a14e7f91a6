import { t } from '../i18n';
import { canOpenDeviceSettings, openDeviceSettings } from '../services/deviceSettings';
import Notice from './Notice';

/** Follows a refused camera permission. `hasLibrary` is for a form that also takes an existing photo. */
export default function CameraOffNotice({ hasLibrary = false }) {
  const sentences = [canOpenDeviceSettings ? 'inSettings' : 'inBrowser', hasLibrary && 'orLibrary'];
  return (
    <Notice
      tone="failed"
      icon="camera-outline"
      title={t('common.cameraOff.title')}
      message={sentences
        .filter(Boolean)
        .map((name) => t(`common.cameraOff.${name}`))
        .join(' ')}
      action={canOpenDeviceSettings && { title: t('common.cameraOff.settings'), onPress: openDeviceSettings }}
    />
  );
}
