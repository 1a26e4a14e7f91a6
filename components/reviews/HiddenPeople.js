import { useHiddenReviewers, useSetReviewerHidden } from '../../hooks/useReviews';
import { t } from '../../i18n';
import Avatar from '../Avatar';
import Button from '../Button';
import Card from '../Card';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import Row from '../Row';

/** The people whose reviews the user has hidden, each with the way to undo it. */
export default function HiddenPeople({ header }) {
  const { query, reviewers } = useHiddenReviewers();
  const setReviewerHidden = useSetReviewerHidden();
  return (
    <PagedList
      query={query}
      items={reviewers}
      header={header}
      renderItem={(reviewer) => (
        <Card padded={false}>
          <Row
            title={reviewer.displayName}
            leading={<Avatar name={reviewer.displayName} url={reviewer.avatarUrl} size={40} />}
            trailing={
              <Button
                compact
                variant="secondary"
                title={t('reviews.people.show')}
                label={t('reviews.people.showLabel', { name: reviewer.displayName })}
                onPress={() => setReviewerHidden(reviewer, false)}
              />
            }
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon="eye-off-outline"
          title={t('reviews.people.none')}
          message={t('reviews.people.noneHint')}
        />
      }
    />
  );
}
