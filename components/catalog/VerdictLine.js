import { StyleSheet, View } from 'react-native';
import { verdictOf } from '../../domain/scan';
import { t } from '../../i18n';
import { space, tones } from '../../utils/theme';
import Icon from '../Icon';
import { OUTCOME_LOOKS } from '../scanner/outcomeLooks';
import Text from '../Text';

export const verdictText = (product) => t(`scan.outcomes.${verdictOf(product)}`);

/** A product's badge, small enough for a card. */
export default function VerdictLine({ product }) {
  const { icon, tone } = OUTCOME_LOOKS[verdictOf(product)];
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={tones[tone].text} />
      <Text variant="badge" color={tones[tone].text} style={styles.words}>
        {verdictText(product)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
