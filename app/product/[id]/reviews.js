import { useLocalSearchParams } from 'expo-router';
import ProductUnavailable from '../../../components/reviews/ProductUnavailable';
import ReviewList from '../../../components/reviews/ReviewList';
import WriteReviewButton from '../../../components/reviews/WriteReviewButton';
import Screen from '../../../components/Screen';
import { STARS } from '../../../domain/review';
import { SKIN_TYPES } from '../../../domain/tags';
import { useProduct } from '../../../hooks/useProduct';
import { t } from '../../../i18n';

export default function ProductReviewsScreen() {
  const params = useLocalSearchParams();
  const query = useProduct(params.id);
  const product = query.data?.withdrawn ? null : query.data;
  const filter = {
    stars: STARS.find((stars) => String(stars) === params.stars),
    skinType: SKIN_TYPES.find((skinType) => skinType === params.skinType),
    isSensitive: params.isSensitive === 'true' || undefined,
  };

  return (
    <Screen
      title={t('reviews.title')}
      backTo={`/product/${params.id}`}
      layout={product ? 'list' : 'scroll'}
      footer={product && <WriteReviewButton product={product} />}
    >
      {product ? (
        <ReviewList product={product} initialFilter={filter} />
      ) : (
        <ProductUnavailable query={query} />
      )}
    </Screen>
  );
}
