import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useApi';
import { useAnnouncement } from '../../hooks/useScreen';
import { useHasLasted } from '../../hooks/useTimers';
import { t } from '../../i18n';
import { colors, radii, space } from '../../utils/theme';
import Button from '../Button';
import Text from '../Text';

const STRUGGLE_MS = 3500;
const CORNER_WIDTH = 4;

function hintKey({ repeated, seesUnrelated, isStruggling }) {
  if (repeated) return 'scan.hints.repeated';
  if (seesUnrelated) return 'photoScan.camera.unrelated';
  return isStruggling ? 'photoScan.camera.advice' : 'scan.hints.aim';
}

function TakePicture({ onPress }) {
  const [isTaking, setIsTaking] = useState(false);
  function take() {
    setIsTaking(true);
    onPress().finally(() => setIsTaking(false));
  }
  return (
    <View style={styles.picture}>
      <Button
        compact
        variant="secondary"
        icon="camera-outline"
        title={t('photoScan.camera.take')}
        busy={isTaking}
        onPress={take}
      />
      <Text variant="caption" color="onDark" align="center">
        {t('photoScan.camera.takeNote')}
      </Text>
    </View>
  );
}

/** The guide frame and its hint. A wait with no read brings advice and, given `onTakePicture`, an offer of that. */
export default function Viewfinder({ isLooking, repeated, seesUnrelated, onRepeat, onTakePicture }) {
  const isStruggling = useHasLasted(isLooking && !repeated, STRUGGLE_MS);
  const isOnline = useOnline();
  const hint = t(hintKey({ repeated, seesUnrelated, isStruggling }));
  useAnnouncement(isLooking ? hint : null);

  return (
    <View style={styles.viewfinder}>
      <View style={styles.guide}>
        {CORNERS.map((corner) => (
          <View key={corner} style={[styles.corner, styles[corner]]} />
        ))}
        {repeated && (
          <Button
            compact
            variant="secondary"
            title={t('scan.showAgain')}
            onPress={() => onRepeat(repeated)}
          />
        )}
      </View>
      <View role="status" style={styles.hint}>
        <Text variant="label" color="onDark" align="center">
          {hint}
        </Text>
      </View>
      {isStruggling && isOnline && onTakePicture && <TakePicture onPress={onTakePicture} />}
    </View>
  );
}

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];
const top = { top: 0, borderTopWidth: CORNER_WIDTH };
const bottom = { bottom: 0, borderBottomWidth: CORNER_WIDTH };
const left = { left: 0, borderLeftWidth: CORNER_WIDTH };
const right = { right: 0, borderRightWidth: CORNER_WIDTH };

const styles = StyleSheet.create({
  viewfinder: { alignItems: 'center', gap: space.lg },
  guide: {
    width: '86%',
    maxWidth: 360,
    aspectRatio: 1.6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    // A shadow wider than any screen dims everything outside the frame.
    boxShadow: `0 0 0 1200px ${colors.scrim}`,
  },
  corner: { position: 'absolute', width: 40, height: 40, borderColor: colors.rose },
  topLeft: { ...top, ...left, borderTopLeftRadius: radii.lg },
  topRight: { ...top, ...right, borderTopRightRadius: radii.lg },
  bottomLeft: { ...bottom, ...left, borderBottomLeftRadius: radii.lg },
  bottomRight: { ...bottom, ...right, borderBottomRightRadius: radii.lg },
  hint: { maxWidth: 320 },
  picture: { maxWidth: 320, alignItems: 'center', gap: space.sm },
});
