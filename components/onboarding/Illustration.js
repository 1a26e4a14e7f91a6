import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../../utils/theme';
import IconWell from '../IconWell';

const DISC = 208;

/** A large glyph on rings of blush, with two smaller ones in orbit. */
export default function Illustration({ icon, satellites: [upper, lower] }) {
  return (
    <View aria-hidden style={styles.outer}>
      <View style={styles.inner}>
        <IconWell round icon={icon} size={112} style={styles.center} />
      </View>
      <IconWell round size={52} {...upper} style={[styles.satellite, styles.upper]} />
      <IconWell round size={44} {...lower} style={[styles.satellite, styles.lower]} />
    </View>
  );
}

const ring = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill };

const styles = StyleSheet.create({
  outer: { ...ring, width: DISC, height: DISC, backgroundColor: colors.accentWash },
  inner: { ...ring, padding: space.xxl, backgroundColor: colors.accentEdge },
  center: { backgroundColor: colors.card, ...shadows.primary },
  satellite: { position: 'absolute', borderWidth: 3, borderColor: colors.card, ...shadows.bar },
  upper: { top: space.sm, right: 0 },
  lower: { bottom: space.md, left: space.xs },
});
