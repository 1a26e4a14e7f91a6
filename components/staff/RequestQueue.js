import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { printedBarcode } from '../../domain/barcode';
import { usePendingWrites } from '../../hooks/useOutbox';
import { useRequestQueue, useRequestQueueCounts } from '../../hooks/useStaffRequests';
import { t } from '../../i18n';
import { formatAge } from '../../utils/dates';
import { colors, space } from '../../utils/theme';
import Card from '../Card';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import RequestHeading from '../requests/RequestHeading';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import QueueFilters from './QueueFilters';
import UnsentStaffWrites from './UnsentStaffWrites';

const keepInView = (card) => void card?.scrollIntoView({ block: 'nearest' });

// Each step of a queued decision redraws the list, and only a card or two of it change.
const QueueCard = memo(function QueueCard({ request, filters, isBeside, isCurrent }) {
  const { id, name, brand, barcode, symbology, photoUrls, peopleCount, createdAt } = request;
  const people = t('staff.queue.people', { count: peopleCount });
  const age = formatAge(createdAt);
  const opening = isBeside
    ? { onPress: () => router.setParams({ id }), style: [styles.beside, isCurrent && styles.current] }
    : { href: { pathname: '/staff/requests/[id]', params: { ...filters, id } } };
  return (
    <Card
      {...opening}
      ref={isCurrent ? keepInView : undefined}
      aria-current={isCurrent}
      label={[name, brand, people, age].join(', ')}
    >
      <RequestHeading
        photo={photoUrls[0]}
        name={name}
        brand={brand}
        caption={isBeside ? age : `${printedBarcode(barcode, symbology)} · ${age}`}
        opens={!isBeside}
      />
      {peopleCount > 1 && <StatusCapsule tone="accent" icon="people" label={people} />}
    </Card>
  );
});

function describeTally({ requests, barcodes }) {
  return t('staff.queue.summary', {
    requests: t('staff.queue.requests', { count: requests }),
    barcodes: t('staff.queue.barcodes', { count: barcodes }),
  });
}

/** The requests within `filters`, one card for each barcode. With a `currentId`, it stands beside that request. */
export default function RequestQueue({ header, filters, onFilter, currentId }) {
  const queue = useRequestQueue(filters);
  const counts = useRequestQueueCounts();
  const tally = counts.data?.[filters.status ?? 'pending'];
  const isWhole = !filters.categoryId && !filters.shared;
  const decidedIds = usePendingWrites('staff.decideRequest')
    .filter(({ state }) => state !== 'failed')
    .map(({ payload }) => payload.id);

  return (
    <PagedList
      query={queue}
      items={queue.items.filter(({ id }) => !decidedIds.includes(id))}
      onRefresh={() => Promise.all([queue.refetch(), counts.refetch()])}
      header={
        <>
          {header}
          <UnsentStaffWrites />
          <QueueFilters wrap={Boolean(currentId)} filters={filters} onChange={onFilter} />
          {isWhole && tally?.requests > 0 && <Text variant="caption">{describeTally(tally)}</Text>}
        </>
      }
      renderItem={(request) => (
        <QueueCard
          request={request}
          filters={filters}
          isBeside={Boolean(currentId)}
          isCurrent={request.id === currentId}
        />
      )}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tone="done"
          title={t('staff.queue.empty')}
          message={t('staff.queue.emptyHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  beside: { padding: space.sm, gap: space.sm },
  current: { borderColor: colors.accent, backgroundColor: colors.accentWash },
});
