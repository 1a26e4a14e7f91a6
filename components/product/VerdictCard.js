import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatAge, formatDate } from '../../utils/dates';
import { colors, radii, space, tones } from '../../utils/theme';
import Card from '../Card';
import Icon from '../Icon';
import { OUTCOME_LOOKS } from '../scanner/outcomeLooks';
import Text from '../Text';

/** The badge, its date and what it means. A listing with `asOf` is this device's own, and says how old it is. */
export default function VerdictCard({ listing: { verdict, verifiedAt, asOf } }) {
  const { tone, icon } = OUTCOME_LOOKS[verdict];
  const isDated = verdict === 'verified' && verifiedAt;
  const summary = isDated
    ? t('product.checkedOn', { date: formatDate(verifiedAt) })
    : t(`product.verdicts.${verdict}.summary`);

  return (
    <Card tone={tone} role="status" style={styles.card}>
      <View style={styles.badge}>
        <View style={[styles.disc, { backgroundColor: tones[tone].text }]}>
          <Icon name={icon} size={24} color={colors.onDark} />
        </View>
        <View style={styles.words}>
          <Text variant="subtitle" color={tones[tone].text} heading={2}>
            {t(`scan.outcomes.${verdict}`)}
          </Text>
          <Text variant="note">{summary}</Text>
        </View>
      </View>
      <Text variant="caption" color="supporting">
        {t(`product.verdicts.${verdict}.advice`)}
      </Text>
      {Boolean(asOf) && <Text variant="labelSmall">{t('product.savedAge', { age: formatAge(asOf) })}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  words: { flex: 1 },
});
