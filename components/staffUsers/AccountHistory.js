import { StyleSheet, View } from 'react-native';
import { refreshAll } from '../../hooks/useApi';
import { useSelection } from '../../hooks/useScreen';
import { useAccountHistory } from '../../hooks/useStaffUsers';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { space } from '../../utils/theme';
import Avatar from '../Avatar';
import Button from '../Button';
import CapsuleRow from '../CapsuleRow';
import Card from '../Card';
import EmptyState from '../EmptyState';
import ItemLine from '../ItemLine';
import Notice from '../Notice';
import PagedList from '../PagedList';
import HideReviewSheet, { PendingHide } from '../reports/HideReviewSheet';
import ProductHeading from '../reviews/ProductHeading';
import ReviewCard from '../reviews/ReviewCard';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Screen from '../Screen';
import StaffRecord from '../staff/StaffRecord';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import SuspensionControl from './SuspensionControl';

const STATUS_NAMES = { requests: 'requests.status', tickets: 'tickets.statuses' };

/** For staff: who an account is, what its person has sent, and the means to stop them. */
export default function AccountHistory({ userId }) {
  const { account: query, reviews } = useAccountHistory(userId);
  const hiding = useSelection();
  const account = query.data;
  const title = t('reports.account.open');
  return (
    <StaffRecord query={query} title={title} missingTitle={t('reports.account.missing')}>
      <Screen title={title} backTo="/staff" layout="list">
        <PagedList
          query={reviews}
          header={<Overview account={account} />}
          renderItem={(review) => (
            <AccountReview review={review} onHide={account.isOwn ? undefined : () => hiding.open(review)} />
          )}
          empty={<EmptyState compact title={t('reports.account.noReviews')} />}
          onRefresh={refreshAll}
        />
        <HideReviewSheet selection={hiding} />
      </Screen>
    </StaffRecord>
  );
}

function Overview({ account }) {
  const { displayName, avatarUrl, createdAt, isModerator, suspension, counts } = account;
  const sent = (kind, { id, status, createdAt: sentAt }) => ({
    subtitle: `${t(`${STATUS_NAMES[kind]}.${status}`)} · ${formatDate(sentAt)}`,
    href: `/staff/${kind}/${id}`,
  });
  const groups = [
    [
      t('reports.account.others'),
      account.otherAccounts,
      (other) => ({ title: other.displayName, href: `/staff/users/${other.id}` }),
    ],
    [
      t('reports.account.actions'),
      account.actions,
      (entry) => ({
        title: t(`reports.account.action.${entry.action.split('.')[1]}`, { name: entry.by }),
        subtitle: formatDate(entry.createdAt),
      }),
    ],
    [
      t('reports.account.requests', { count: counts.requests }),
      account.requests,
      (request) => ({ title: request.name, ...sent('requests', request) }),
    ],
    [
      t('reports.account.tickets', { count: counts.tickets }),
      account.tickets,
      (ticket) => ({ title: ticket.subject, ...sent('tickets', ticket) }),
    ],
  ];

  return (
    <>
      <Card>
        <ItemLine
          leading={<Avatar name={displayName} url={avatarUrl} size={52} />}
          title={displayName}
          opens={false}
        >
          <Text variant="caption">{t('reports.account.joined', { date: formatDate(createdAt) })}</Text>
          {isModerator && <StatusCapsule plain tone="accent" label={t('reports.account.moderator')} />}
        </ItemLine>
        {suspension && (
          <Notice
            tone="failed"
            icon="ban-outline"
            title={t('reports.account.suspendedSince', { date: formatDate(suspension.since) })}
            message={suspension.note && t('reports.account.reason', suspension)}
          />
        )}
        <SuspensionControl account={account} />
      </Card>
      {groups
        .filter(([, rows]) => rows.length > 0)
        .map(([title, rows, describe]) => (
          <RowGroup key={title} title={title}>
            {rows.map((row) => (
              <Row key={row.id} {...describe(row)} />
            ))}
          </RowGroup>
        ))}
      <Text variant="eyebrow" heading={2} style={styles.title}>
        {t('reports.account.reviews', { count: counts.reviews })}
      </Text>
    </>
  );
}

function AccountReview({ review, onHide }) {
  const { product, hiddenBy, heldFor, isSuspended } = review;
  const reasons = [
    hiddenBy && t(`reports.account.hiddenBy.${hiddenBy}`),
    heldFor && t(`reports.queue.held.${heldFor}`),
    isSuspended && t('reports.account.suspended'),
  ].filter(Boolean);
  const heading = (
    <View style={styles.product}>
      <ProductHeading product={product} />
    </View>
  );
  return (
    <ReviewCard review={review} heading={heading}>
      {reasons.length > 0 && (
        <CapsuleRow>
          {reasons.map((label) => (
            <StatusCapsule key={label} tone="waiting" icon="eye-off-outline" label={label} />
          ))}
        </CapsuleRow>
      )}
      <PendingHide reviewId={review.id} />
      {onHide && hiddenBy !== 'moderator' && (
        <Button compact variant="secondary" title={t('reviews.menu.hideForAll')} onPress={onHide} />
      )}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.xs, paddingTop: space.xs },
  product: { flex: 1 },
});
