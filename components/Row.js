import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../hooks/useLayout';
import { t } from '../i18n';
import { sizes, space } from '../utils/theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import IconWell from './IconWell';
import Pressable from './Pressable';
import Text from './Text';

/** A line of a RowGroup. With `onPress` or `href` it is a button and shows a chevron. */
export default function Row({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  count,
  label,
  ...props
}) {
  const isCramped = useIsCramped();
  const valueText = value !== undefined && (
    <Text variant="supporting" style={!isCramped && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading ?? (icon && <IconWell icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <Text color={tone === 'failed' ? 'danger' : 'heading'}>{title}</Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        {isCramped && valueText}
      </View>
      {!isCramped && valueText}
      <CountBadge count={count} />
      {trailing}
    </>
  );
  if (!props.onPress && !props.href) return <View style={styles.row}>{content}</View>;

  const spoken = [title, subtitle, value].filter(Boolean).join(', ');
  const counted = count ? t('common.withCount', { label: spoken, count }) : spoken;
  return (
    <Pressable
      label={label ?? counted}
      namedByContent={Boolean(label || leading || trailing)}
      style={styles.row}
      {...props}
    >
      {content}
      <Icon name="chevron-forward" size={18} color="chevron" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
