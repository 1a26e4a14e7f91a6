import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { colors, radii, sizes } from '../utils/theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Pressable from './Pressable';

const VARIANTS = {
  plain: { content: colors.heading, fill: colors.transparent },
  inset: { content: colors.heading, fill: colors.inset },
  card: { content: colors.heading, fill: colors.card },
  primary: { content: colors.onDark, fill: colors.primary },
  onDark: { content: colors.onDark, fill: colors.onDarkWash },
  scrim: { content: colors.onDark, fill: colors.scrim },
};

/** `size` is the disc's. The target around it is never smaller than a thumb. */
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 40,
  color,
  count,
  busy,
  style,
  ...props
}) {
  const { content, fill } = VARIANTS[variant];
  return (
    <Pressable
      label={count ? t('common.withCount', { label, count }) : label}
      busy={busy}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
        {busy ? (
          <ActivityIndicator aria-hidden size="small" color={content} />
        ) : (
          <Icon name={icon} size={Math.round(size * 0.55)} color={color ?? content} />
        )}
      </View>
      <CountBadge count={count} style={styles.badge} />
    </Pressable>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill };

const styles = StyleSheet.create({
  target: { ...centered, minWidth: sizes.touch, minHeight: sizes.touch },
  disc: centered,
  badge: { position: 'absolute', top: 2, right: 0 },
});
