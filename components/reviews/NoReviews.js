import { t } from '../../i18n';
import EmptyState from '../EmptyState';

/** Why a list has no review by anybody else. Nothing when the user's own is all there is to show. */
export default function NoReviews({ feed, filter, onFilter }) {
  if (feed.hasHiddenPeople) {
    return (
      <EmptyState
        compact
        title={t('reviews.people.title')}
        message={t('reviews.allHidden')}
        action={{
          variant: 'secondary',
          title: t('reviews.people.manage'),
          href: '/profile/reviews?view=people',
        }}
      />
    );
  }
  if (feed.own) return null;
  if (filter.stars || filter.skinType) {
    return (
      <EmptyState
        compact
        title={t('reviews.noMatch')}
        message={t('reviews.noMatchHint')}
        action={{ variant: 'secondary', title: t('reviews.clearFilters'), onPress: () => onFilter({}) }}
      />
    );
  }
  return (
    <EmptyState compact icon="chatbubble-outline" title={t('reviews.none')} message={t('reviews.noneHint')} />
  );
}
