import { useLocalSearchParams } from 'expo-router';
import ProductUnavailable from '../../../components/reviews/ProductUnavailable';
import ReviewForm from '../../../components/reviews/ReviewForm';
import Screen from '../../../components/Screen';
import SignInPrompt from '../../../components/SignInPrompt';
import SkeletonCards from '../../../components/SkeletonCards';
import { useDraft } from '../../../hooks/useForms';
import { useProduct } from '../../../hooks/useProduct';
import { reviewDraftSchema } from '../../../hooks/useReviewEditor';
import { useOwnReview } from '../../../hooks/useReviews';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';

export default function ReviewEditorScreen() {
  const { id } = useLocalSearchParams();
  const { user } = useSession();
  const query = useProduct(id);
  const own = useOwnReview(id);
  const drafts = useDraft(`review/${id}`, reviewDraftSchema);
  const product = query.data;
  // A read that failed still lets the author write: the review is sent once there is a connection.
  const isKnown = drafts.isLoaded && (own.query.isFetched || own.query.data !== undefined);

  if (user && product && isKnown && (!product.withdrawn || own.review)) {
    return <ReviewForm product={product} own={own} drafts={drafts} />;
  }
  return (
    <Screen title={t('reviews.write')} backTo={`/product/${id}`}>
      {!user && <SignInPrompt icon="star-outline" message={t('reviews.editor.signIn')} />}
      {user && (product && !isKnown ? <SkeletonCards count={2} /> : <ProductUnavailable query={query} />)}
    </Screen>
  );
}
