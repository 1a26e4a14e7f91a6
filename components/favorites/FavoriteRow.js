import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { radii, sizes, space } from '../../utils/theme';
import Card from '../Card';
import VerdictLine from '../catalog/VerdictLine';
import ItemLine from '../ItemLine';
import Picture from '../Picture';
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
  return (
    <View style={styles.frame}>
      <Card href={`/${targetType}/${target.id}`} label={`${title}, ${detail}`} style={styles.card}>
        <ItemLine
          leading={<Picture url={url} thumbnail size={72} radius={radii.md} />}
          title={title}
          opens={false}
        >
          <Text variant="caption" numberOfLines={1}>
            {detail}
          </Text>
          {targetType === 'product' && <VerdictLine product={target} />}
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
