import { t } from '../../i18n';
import EmptyState from '../EmptyState';
import Notice from '../Notice';

const managePeople = () => ({
  variant: 'secondary',
  title: t('reviews.people.manage'),
  href: '/profile/reviews?view=people',
});

/** Why a list shows fewer reviews than its rating counts. */
export function HiddenPeopleNote({ feed: { hiddenCount, others } }) {
  if (hiddenCount === 0 || others.length === 0) return null;
  return (
    <Notice
      icon="eye-off-outline"
      message={t('reviews.someHidden', { count: hiddenCount })}
      action={managePeople()}
    />
  );
}

/** Why a list has no review by anybody else. Nothing when the user's own is all there is to show. */
export default function NoReviews({ feed, filter, onFilter }) {
  if (feed.hiddenCount > 0) {
    return (
      <EmptyState
        compact
        title={t('reviews.people.title')}
        message={t('reviews.allHidden')}
        action={managePeople()}
      />
    );
  }
  if (feed.own) return null;
  if (Object.values(filter).some(Boolean)) {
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
