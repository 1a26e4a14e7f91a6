import { useState } from 'react';
import { useReviewFeed } from '../../hooks/useReviews';
import { useSelection } from '../../hooks/useScreen';
import { t } from '../../i18n';
import Button from '../Button';
import QueryView from '../QueryView';
import Section from '../Section';
import SkeletonCards from '../SkeletonCards';
import NoReviews, { HiddenPeopleNote } from './NoReviews';
import OwnReview from './OwnReview';
import PublicReview from './PublicReview';
import RatingSummary from './RatingSummary';
import ReviewOptions from './ReviewOptions';

const PREVIEW_COUNT = 3;

/** Product Detail's reviews: the rating, the user's own review and the newest few. */
export default function ProductReviews({ product }) {
  const [filter, setFilter] = useState({});
  const feed = useReviewFeed(product, filter);
  const options = useSelection();
  const isRated = feed.ratings.all.ratingCount > 0;

  return (
    <Section card icon="star" title={t('reviews.title')}>
      {isRated && <RatingSummary ratings={feed.ratings} filter={filter} onFilter={setFilter} />}
      {feed.own && <OwnReview inset product={product} {...feed.own} />}
      <QueryView compact query={feed.query} skeleton={<SkeletonCards count={2} />}>
        {() =>
          feed.others.length === 0 ? (
            <NoReviews feed={feed} filter={filter} onFilter={setFilter} />
          ) : (
            feed.others
              .slice(0, PREVIEW_COUNT)
              .map((review) => (
                <PublicReview key={review.id} inset review={review} onOptions={options.open} />
              ))
          )
        }
      </QueryView>
      <HiddenPeopleNote feed={feed} />
      {isRated && (
        <Button
          compact
          variant="secondary"
          title={t('reviews.seeAll')}
          href={{ pathname: `/product/${product.id}/reviews`, params: filter }}
        />
      )}
      <ReviewOptions review={options.selected} visible={options.isOpen} onClose={options.close} />
    </Section>
  );
}
