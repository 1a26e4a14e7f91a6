import { formatAverage } from '../../domain/review';
import { t } from '../../i18n';

const figures = ({ ratingAvg, ratingCount }) => ({ average: formatAverage(ratingAvg), count: ratingCount });

/** "4.0 (1)", or "No ratings yet". */
export const writtenRating = (rating) =>
  rating.ratingCount > 0 ? t('reviews.rating', figures(rating)) : t('reviews.noRatings');

export const spokenRating = (rating) =>
  rating.ratingCount > 0 ? t('reviews.ratingLabel', figures(rating)) : t('reviews.noRatings');
