import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { radii, space } from '../../utils/theme';
import Card from '../Card';
import Icon from '../Icon';
import Picture from '../Picture';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';

/** A seller in a list, with their distance or their price when the list gives one. */
export default function SellerCard({ seller }) {
  const { id, name, logoUrl, addressText, distanceKm, priceText } = seller;
  const note = distanceKm === undefined ? priceText : t('sellers.distance', { km: distanceKm.toFixed(1) });

  return (
    <Card row href={`/seller/${id}`} label={[name, addressText, note].filter(Boolean).join(', ')}>
      <Picture url={logoUrl} thumbnail size={44} radius={radii.md} fallbackIcon="storefront-outline" />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" numberOfLines={2}>
          {addressText}
        </Text>
        {Boolean(note) && <StatusCapsule plain tone="accent" label={note} style={styles.note} />}
      </View>
      <Icon name="chevron-forward" size={18} color="chevron" />
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: space.xxs },
  note: { marginTop: space.xs },
});
