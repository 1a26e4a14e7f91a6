import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useApi';
import { useFaceAnalysis } from '../../hooks/useFaceAnalysis';
import { useClearance } from '../../hooks/useLayout';
import { useAnnouncement } from '../../hooks/useScreen';
import { t } from '../../i18n';
import { goBack } from '../../utils/navigation';
import { colors, radii, space } from '../../utils/theme';
import IconButton from '../IconButton';
import Pressable from '../Pressable';
import Text from '../Text';

const MESSAGES = {
  ready: 'face.camera.hint',
  analyzing: 'face.camera.analyzing',
  noFace: 'face.camera.noFace',
  failed: 'face.camera.failed',
  unavailable: 'face.camera.unavailable',
  offline: 'face.needsConnection',
};

export default function FaceCamera({ onHints }) {
  const camera = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isBroken, setIsBroken] = useState(false);
  const { status, analyze } = useFaceAnalysis(onHints);
  const { top, bottom, side } = useClearance();
  const isOnline = useOnline();

  const obstacle = (isBroken && 'unavailable') || (!isOnline && 'offline');
  const message = t(MESSAGES[obstacle || status]);
  useAnnouncement(message);

  return (
    <View role="main" style={styles.page}>
      <StatusBar style="light" />
      <View style={styles.viewfinder}>
        <CameraView
          ref={camera}
          facing="front"
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setIsReady(true)}
          onMountError={() => setIsBroken(true)}
        />
        <View style={[styles.top, { paddingTop: top, paddingHorizontal: side }]}>
          <IconButton
            variant="scrim"
            icon="close"
            label={t('common.close')}
            onPress={() => goBack('/skin')}
          />
        </View>
        <View style={styles.guide}>
          <View style={styles.oval} />
        </View>
      </View>
      <View style={[styles.controls, { paddingBottom: bottom + space.lg, paddingHorizontal: side }]}>
        <Text role="status" variant="button" color="onDark" align="center" style={styles.message}>
          {message}
        </Text>
        <Pressable
          label={t('face.camera.shutter')}
          haptic="medium"
          disabled={!isReady || Boolean(obstacle)}
          busy={status === 'analyzing'}
          onPress={() => analyze(camera.current)}
          style={styles.shutter}
        >
          <View style={styles.disc}>
            {status === 'analyzing' && <ActivityIndicator aria-hidden color={colors.ink} />}
          </View>
        </Pressable>
      </View>
    </View>
  );
}

const SHUTTER_SIZE = 72;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ink },
  viewfinder: { flex: 1, overflow: 'hidden' },
  top: { alignItems: 'flex-start' },
  guide: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: space.xxxl },
  oval: {
    width: 250,
    height: 340,
    maxHeight: '100%',
    borderRadius: '50%',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.onDark,
  },
  controls: { alignItems: 'center', gap: space.md, paddingTop: space.xl },
  message: { minHeight: space.huge },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: space.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onDark,
  },
  disc: { flex: 1, justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.onDark },
});
