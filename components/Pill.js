import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { colors, radii, sizes, space } from '../utils/theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Pressable from './Pressable';
import Text from './Text';

const STATE_OF_ROLE = { checkbox: 'checked', radio: 'checked', tab: 'selected' };

/** A filter that is on or off when given `selected`, and a plain button without it. */
export default function Pill({ label, icon, count, selected, role, ...props }) {
  const pillRole = role ?? (selected === undefined ? 'button' : 'checkbox');
  const state = STATE_OF_ROLE[pillRole];
  const content = selected ? 'accent' : 'supporting';
  const glyph = icon ?? (selected && pillRole === 'checkbox' ? 'checkmark' : null);
  return (
    <Pressable
      role={pillRole}
      label={count ? t('common.withCount', { label, count }) : label}
      haptic="tick"
      style={styles.target}
      {...(state && { [state]: Boolean(selected) })}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {glyph && <Icon name={glyph} size={16} color={content} />}
        <Text variant="label" color={content} style={styles.label}>
          {label}
        </Text>
        <CountBadge count={count} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radii.xl,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  label: { flexShrink: 1 },
});
