import { StyleSheet, View } from 'react-native';
import { headlineOf } from '../../domain/verdict';
import { useListing } from '../../hooks/useVerdicts';
import { t } from '../../i18n';
import { radii, sizes, space } from '../../utils/theme';
import Card from '../Card';
import ItemLine from '../ItemLine';
import Picture from '../Picture';
import VerdictBadge, { titleOf } from '../product/VerdictBadge';
import Text from '../Text';
import FavoriteButton from './FavoriteButton';

const SUMMARIES = {
  product: (product) => ({ title: product.name, detail: product.brand, url: product.imageUrls[0] }),
  article: (article) => ({
    title: article.title,
    detail: t('learn.readTime', { count: article.readMinutes }),
    url: article.coverUrl,
  }),
};

export default function FavoriteRow({ targetType, target }) {
  const { title, detail, url } = SUMMARIES[targetType](target);
  const listing = useListing(targetType === 'product' ? target : undefined);
  const headline = listing && headlineOf(listing);
  const label = [title, detail, headline && titleOf(headline)].filter(Boolean).join(', ');
  return (
    <View style={styles.frame}>
      <Card href={`/${targetType}/${target.id}`} label={label} style={styles.card}>
        <ItemLine
          leading={<Picture url={url} thumbnail size={72} radius={radii.md} />}
          title={title}
          opens={false}
        >
          <Text variant="caption" numberOfLines={1}>
            {detail}
          </Text>
          {targetType === 'product' && <VerdictBadge plain headline={headline} />}
        </ItemLine>
      </Card>
      <FavoriteButton targetType={targetType} target={target} style={styles.heart} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  card: { padding: space.md, paddingRight: sizes.touch + space.sm },
  heart: { position: 'absolute', right: space.sm },
});
