import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useScreen';
import { useHasLasted } from '../../hooks/useTimers';
import { t } from '../../i18n';
import { colors, radii, space } from '../../utils/theme';
import Button from '../Button';
import Text from '../Text';

const STRUGGLE_MS = 5000;
const CORNER_WIDTH = 4;

/** The guide frame and its hint. Many cameras cannot focus up close, so a long wait brings advice to move back. */
export default function Viewfinder({ isLooking, repeated, onRepeat }) {
  const advice = useHasLasted(isLooking, STRUGGLE_MS) ? 'moveBack' : 'aim';
  const hint = t(`scan.hints.${repeated ? 'repeated' : advice}`);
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
    </View>
  );
}

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];
const top = { top: 0, borderTopWidth: CORNER_WIDTH };
const bottom = { bottom: 0, borderBottomWidth: CORNER_WIDTH };
const left = { left: 0, borderLeftWidth: CORNER_WIDTH };
const right = { right: 0, borderRightWidth: CORNER_WIDTH };

const styles = StyleSheet.create({
  viewfinder: { alignItems: 'center', gap: space.xl },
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
});
