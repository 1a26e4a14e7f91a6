import { act } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { onReset } from './reset';

/** `permission` is the user's answer, `takePicture` the shutter, `props` the mounted preview's or null. */
export const camera = {
  emit: (event) => act(async () => camera.props?.onBarcodeScanned?.(event)),
};
onReset(() => Object.assign(camera, { permission: 'granted', takePicture: null, props: null }));

const permissionNow = () => ({
  status: camera.permission,
  granted: camera.permission === 'granted',
  canAskAgain: camera.permission !== 'denied',
});

function CameraView({ ref, ...props }) {
  const [onCameraReady] = useState(() => props.onCameraReady);
  useImperativeHandle(ref, () => ({ takePictureAsync: (options) => camera.takePicture(options) }));
  useEffect(() => void onCameraReady?.(), [onCameraReady]);
  useEffect(() => {
    camera.props = props;
    return () => {
      camera.props = null;
    };
  });
  return <View testID="camera" />;
}

function useCameraPermissions() {
  const [permission, setPermission] = useState(permissionNow);
  const [ask] = useState(() => async () => {
    setPermission(permissionNow());
    return permissionNow();
  });
  return [permission, ask, ask];
}

const ask = async () => permissionNow();

export const cameraModule = {
  CameraView,
  useCameraPermissions,
  Camera: { getCameraPermissionsAsync: ask, requestCameraPermissionsAsync: ask },
};
