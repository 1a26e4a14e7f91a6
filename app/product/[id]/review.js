import { useLocalSearchParams } from 'expo-router';
import ProductUnavailable from '../../../components/reviews/ProductUnavailable';
import ReviewForm from '../../../components/reviews/ReviewForm';
import Screen from '../../../components/Screen';
import SignInPrompt from '../../../components/SignInPrompt';
import SkeletonCards from '../../../components/SkeletonCards';
import { useOwnReview } from '../../../hooks/useOwnReviews';
import { useProduct } from '../../../hooks/useProduct';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';

export default function ReviewEditorScreen() {
  const { id } = useLocalSearchParams();
  const { user } = useSession();
  const query = useProduct(id);
  const own = useOwnReview(id);
  const product = query.data;
  // A read that failed still lets the author write: if they turn out to have a review, they are asked which to keep.
  const isKnown = own.query.isFetched || own.query.data !== undefined || own.review !== null;

  if (user && product && isKnown && !product.withdrawn) {
    return <ReviewForm product={product} own={own} />;
  }
  return (
    <Screen title={t('reviews.write')} backTo={`/product/${id}`}>
      {!user && <SignInPrompt icon="star-outline" message={t('reviews.editor.signIn')} />}
      {user && (product && !isKnown ? <SkeletonCards count={2} /> : <ProductUnavailable query={query} />)}
    </Screen>
  );
}
