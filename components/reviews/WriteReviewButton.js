import { useOwnReview } from '../../hooks/useOwnReviews';
import { useSignInGate } from '../../hooks/useSignIn';
import { t } from '../../i18n';
import Button from '../Button';

/** Opens the editor, after sign-in for a guest. Other props go to the button. */
export default function WriteReviewButton({ product, ...button }) {
  const gate = useSignInGate();
  const { review } = useOwnReview(product.id);
  return (
    <Button
      grow
      icon="create-outline"
      title={t(review ? 'reviews.edit' : 'reviews.write')}
      onPress={() => gate({ href: `/product/${product.id}/review` })}
      {...button}
    />
  );
}
