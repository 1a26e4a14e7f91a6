import { t } from '../../i18n';
import IconButton from '../IconButton';

function Control({ icon, isOn, ...props }) {
  return (
    <IconButton
      icon={isOn ? icon : `${icon}-outline`}
      variant={isOn ? 'card' : 'onDark'}
      size={44}
      {...props}
    />
  );
}

/** The torch and the zoom, where the camera has them. A zoom of one step is a switch. */
export default function CameraControls({ camera: { status, viewProps, toggleTorch, stepZoom } }) {
  const { isTorchOn, zoomStep } = viewProps;
  const zoomProps =
    status.zoomSteps === 1
      ? { role: 'switch', label: t('scan.zoom'), checked: zoomStep > 0 }
      : { label: t('photoScan.camera.zoomStep', { step: zoomStep, steps: status.zoomSteps }) };
  return (
    <>
      {status.hasTorch && (
        <Control
          role="switch"
          label={t('scan.torch')}
          checked={isTorchOn}
          icon="flashlight"
          isOn={isTorchOn}
          onPress={toggleTorch}
        />
      )}
      {status.zoomSteps > 0 && (
        <Control {...zoomProps} icon="search" isOn={zoomStep > 0} onPress={stepZoom} />
      )}
    </>
  );
}
