import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, space, tones } from '../utils/theme';
import Icon from './Icon';
import Pressable from './Pressable';
import Text from './Text';

const VARIANTS = {
  primary: { content: colors.onDark, fill: colors.primary, haptic: 'medium', shadow: shadows.primary },
  secondary: { content: colors.heading, fill: colors.card, edge: colors.outline },
  quiet: { content: colors.accent, fill: colors.transparent },
  danger: { content: tones.failed.text, fill: tones.failed.wash, edge: tones.failed.edge },
  ink: { content: colors.onDark, fill: colors.ink },
  onDark: { content: colors.onDark, fill: colors.onDarkWash },
};

/** `label` replaces `title` for screen readers. `grow` shares a row with other buttons. */
export default function Button({
  title,
  label,
  variant = 'primary',
  icon,
  compact,
  grow,
  busy,
  style,
  ...props
}) {
  const { content, fill, edge = colors.transparent, shadow, haptic } = VARIANTS[variant];
  return (
    <Pressable
      label={label ?? title}
      busy={busy}
      haptic={haptic}
      style={[
        styles.button,
        compact ? styles.compact : shadow,
        grow && styles.grow,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={content} />}
      {!busy && icon && <Icon name={icon} size={compact ? 18 : 20} color={content} />}
      <Text variant={compact ? 'label' : 'button'} color={content} align="center" style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.md, borderRadius: radii.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
});
