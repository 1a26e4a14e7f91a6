import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatAge } from '../../utils/dates';
import { radii, space } from '../../utils/theme';
import Card from '../Card';
import Icon from '../Icon';
import Picture from '../Picture';
import Text from '../Text';
import OutcomeCapsule from './OutcomeCapsule';

/** The two products that eight typed digits can mean. */
export default function ListingChoices({ listings, onChoose }) {
  return listings.map(({ barcode, name, brand, verdict, imageUrl, asOf }) => (
    <Card
      key={barcode}
      row
      label={[name, brand, t(`scan.outcomes.${verdict}`)].filter(Boolean).join(', ')}
      haptic={null}
      onPress={() => onChoose(barcode)}
    >
      <Picture url={imageUrl} thumbnail size={52} radius={radii.md} fallbackIcon="barcode-outline" />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        {Boolean(brand) && <Text variant="caption">{brand}</Text>}
        <OutcomeCapsule outcome={verdict} />
        {Boolean(asOf) && <Text variant="caption">{t('product.savedAge', { age: formatAge(asOf) })}</Text>}
      </View>
      <Icon name="chevron-forward" size={18} color="chevron" />
    </Card>
  ));
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: space.xs },
});
