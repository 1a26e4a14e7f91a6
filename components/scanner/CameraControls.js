import { t } from '../../i18n';
import IconButton from '../IconButton';

function Toggle({ label, icon, isOn, onPress }) {
  return (
    <IconButton
      role="switch"
      label={label}
      checked={isOn}
      icon={isOn ? icon : `${icon}-outline`}
      variant={isOn ? 'card' : 'onDark'}
      size={44}
      onPress={onPress}
    />
  );
}

/** The torch and the zoom, where the camera has them. */
export default function CameraControls({ camera: { status, viewProps, toggleTorch, toggleZoom } }) {
  return (
    <>
      {status.hasTorch && (
        <Toggle label={t('scan.torch')} icon="flashlight" isOn={viewProps.isTorchOn} onPress={toggleTorch} />
      )}
      {status.hasZoom && (
        <Toggle label={t('scan.zoom')} icon="search" isOn={viewProps.isZoomed} onPress={toggleZoom} />
      )}
    </>
  );
}
