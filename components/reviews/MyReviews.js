import { StyleSheet } from 'react-native';
import { useMyReviews } from '../../hooks/useOwnReviews';
import { t } from '../../i18n';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import Pressable from '../Pressable';
import OwnReview from './OwnReview';
import ProductHeading from './ProductHeading';

/** The user's reviews, with those that are not yet sent first. */
export default function MyReviews({ header }) {
  const { query, rows } = useMyReviews();
  return (
    <PagedList
      query={query}
      items={rows}
      keyOf={(row) => row.product.id}
      header={header}
      renderItem={({ product, review, pending }) => (
        <OwnReview
          review={review}
          pending={pending}
          product={product}
          editLabel={t('reviews.mine.editLabel', { name: product.name })}
          heading={
            <Pressable
              label={[product.name, product.brand].filter(Boolean).join(', ')}
              href={`/product/${product.id}`}
              style={styles.product}
            >
              <ProductHeading product={product} />
            </Pressable>
          }
        />
      )}
      empty={
        <EmptyState
          icon="star-outline"
          title={t('reviews.mine.none')}
          message={t('reviews.mine.noneHint')}
          action={{ title: t('reviews.mine.browse'), href: '/catalog' }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  product: { flex: 1 },
});
