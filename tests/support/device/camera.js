import { act } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { onReset } from './reset';

const FRAME_MS = 33;

/**
 * `permission` is the user's answer, `takePicture` the shutter, `props` the mounted preview's or null.
 * `emit(...events)` films one frame, whose events all arrive at one instant.
 */
export const camera = {
  async emit(...events) {
    await act(() => new Promise((resolve) => setTimeout(resolve, FRAME_MS)));
    await act(async () => {
      const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
      for (const event of events) camera.props?.onBarcodeScanned?.(event);
      clock.mockRestore();
    });
  },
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
