import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { radii, space } from '../../utils/theme';
import Card from '../Card';
import Picture from '../Picture';
import Row from '../Row';
import RowGroup from '../RowGroup';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import AreaMap from './AreaMap';

export default function SellerProfile({ seller }) {
  return (
    <>
      <Card>
        <View style={styles.identity}>
          <Picture
            url={seller.logoUrl}
            thumbnail
            size={64}
            radius={radii.card}
            fallbackIcon="storefront-outline"
          />
          <View style={styles.words}>
            <Text variant="serifHeading" heading={2}>
              {seller.name}
            </Text>
            <View style={styles.marks}>
              {seller.verified && !seller.hiddenAt && (
                <StatusCapsule tone="done" icon="shield-checkmark" label={t('sellers.verified')} />
              )}
              {seller.sample && <StatusCapsule plain label={t('sellers.sample')} />}
            </View>
          </View>
        </View>
        {Boolean(seller.description) && <Text variant="supporting">{seller.description}</Text>}
      </Card>
      <RowGroup>
        <Row icon="location-outline" title={t('sellers.address')} subtitle={seller.addressText} />
        {Boolean(seller.hours) && (
          <Row icon="time-outline" title={t('sellers.hours')} subtitle={seller.hours} />
        )}
      </RowGroup>
      <AreaMap seller={seller} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
