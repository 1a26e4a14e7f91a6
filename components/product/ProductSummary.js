import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Card from '../Card';
import Divider from '../Divider';
import RatingLine from '../reviews/RatingLine';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';

function Fact({ label, variant = 'body', children }) {
  return (
    <View style={styles.fact}>
      <Text variant="supporting">{label}</Text>
      <Text variant={variant} color="heading" selectable style={styles.value}>
        {children}
      </Text>
    </View>
  );
}

/** Who makes the product and what it is called, with the `digits` that its pack prints. */
export default function ProductSummary({ product, digits }) {
  const { brand, categoryName } = product.withdrawn ? {} : product;
  return (
    <Card>
      <View style={styles.names}>
        {Boolean(brand) && <Text variant="eyebrow">{brand}</Text>}
        <Text variant="serifTitle" heading={2} selectable>
          {product.name}
        </Text>
        {!product.withdrawn && <RatingLine product={product} />}
      </View>
      <Divider />
      <Fact label={t('product.barcode')} variant="code">
        {digits}
      </Fact>
      {Boolean(categoryName) && <Fact label={t('product.category')}>{categoryName}</Fact>}
      {product.sample && (
        <View style={styles.sample}>
          <StatusCapsule plain label={t('product.sample')} />
          <Text variant="caption" style={styles.value}>
            {t('product.sampleNote')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const line = { flexDirection: 'row', alignItems: 'center', columnGap: space.sm };

const styles = StyleSheet.create({
  names: { gap: space.xs },
  fact: { ...line, flexWrap: 'wrap', justifyContent: 'space-between' },
  sample: line,
  value: { flexShrink: 1 },
});
