import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isNewProduct } from '../../domain/product';
import { headlineOf } from '../../domain/verdict';
import { useListing } from '../../hooks/useVerdicts';
import { t } from '../../i18n';
import { colors, space } from '../../utils/theme';
import Card from '../Card';
import FavoriteButton from '../favorites/FavoriteButton';
import Picture from '../Picture';
import VerdictBadge, { titleOf } from '../product/VerdictBadge';
import RatingLine from '../reviews/RatingLine';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';

/** A product in a grid or rail. `note` is one more line, such as a seller's price. */
export default function ProductCard({ product, note, style }) {
  const [isNew] = useState(() => isNewProduct(product, Date.now()));
  const listing = useListing(product);
  const headline = listing && headlineOf(listing);
  const label = [product.name, product.brand, headline && titleOf(headline), note].filter(Boolean).join(', ');

  return (
    <View style={style ?? styles.fill}>
      <Card padded={false} href={`/product/${product.id}`} label={label} style={styles.fill}>
        <Picture
          url={product.imageUrls[0]}
          thumbnail
          fit="contain"
          fallbackIcon="flask-outline"
          style={styles.picture}
        />
        <View style={styles.words}>
          <Text variant="captionSmall" numberOfLines={1}>
            {product.brand}
          </Text>
          <Text variant="label" color="heading" numberOfLines={2} style={styles.name}>
            {product.name}
          </Text>
          {Boolean(note) && (
            <Text variant="label" color="accent">
              {note}
            </Text>
          )}
          <View style={styles.facts}>
            <VerdictBadge plain headline={headline} />
            {product.ratingCount > 0 && <RatingLine product={product} compact />}
          </View>
        </View>
        {isNew && <StatusCapsule plain tone="ink" label={t('catalog.new')} style={styles.new} />}
      </Card>
      <FavoriteButton targetType="product" target={product} variant="card" size={32} style={styles.heart} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  picture: { width: '100%', aspectRatio: 1, backgroundColor: colors.inset },
  words: { flexGrow: 1, padding: space.md, gap: space.xs },
  name: { flexGrow: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  new: { position: 'absolute', top: space.md, left: space.sm },
  heart: { position: 'absolute', top: space.xxs, right: space.xxs },
});
