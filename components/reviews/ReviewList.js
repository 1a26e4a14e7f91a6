import { useState } from 'react';
import { REVIEW_SORTS } from '../../domain/review';
import { refreshReviews, useReviewFeed } from '../../hooks/useReviews';
import { useSelection } from '../../hooks/useScreen';
import { t } from '../../i18n';
import Card from '../Card';
import PagedList from '../PagedList';
import PillBar from '../PillBar';
import NoReviews, { HiddenPeopleNote } from './NoReviews';
import OwnReview from './OwnReview';
import ProductHeading from './ProductHeading';
import PublicReview from './PublicReview';
import RatingSummary from './RatingSummary';
import ReviewOptions from './ReviewOptions';

/** All of a product's reviews, sorted and filtered. */
export default function ReviewList({ product, initialFilter }) {
  const [filter, setFilter] = useState(initialFilter);
  const [sort, setSort] = useState('newest');
  const feed = useReviewFeed(product, { ...filter, sort });
  const options = useSelection();
  const isRated = feed.ratings.all.ratingCount > 0;
  const sorts = REVIEW_SORTS.map((value) => ({ value, label: t(`reviews.sort.${value}`) }));

  const header = (
    <>
      <Card>
        <ProductHeading product={product} />
        {isRated && <RatingSummary ratings={feed.ratings} filter={filter} onFilter={setFilter} />}
      </Card>
      {isRated && <PillBar label={t('reviews.sortLabel')} options={sorts} value={sort} onChange={setSort} />}
      <HiddenPeopleNote feed={feed} />
      {feed.own && <OwnReview product={product} {...feed.own} />}
    </>
  );

  return (
    <>
      <PagedList
        query={feed.query}
        items={feed.others}
        header={header}
        renderItem={(review) => <PublicReview review={review} onOptions={options.open} />}
        empty={<NoReviews feed={feed} filter={filter} onFilter={setFilter} />}
        onRefresh={refreshReviews}
      />
      <ReviewOptions review={options.selected} visible={options.isOpen} onClose={options.close} />
    </>
  );
}
