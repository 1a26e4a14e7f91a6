import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useLayout';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';

/** The balance. With `href` it leads to the history. */
export default function PointsCard({ points: count, href }) {
  const isCramped = useIsCramped();
  const link = href && {
    href,
    label: t('profile.points.open', { balance: t('profile.points.balance', { count }) }),
  };
  return (
    <Card row={!isCramped} tone="accent" {...link}>
      {!isCramped && <Icon name="sparkles" size={26} />}
      <View style={styles.balance}>
        <Text variant="figure">{count.toLocaleString('en')}</Text>
        <Text variant="supporting">{t('profile.points.unit', { count })}</Text>
      </View>
      {Boolean(href) && (
        <View style={styles.link}>
          <Text variant="label" color="accent">
            {t('profile.points.seeHistory')}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  balance: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
