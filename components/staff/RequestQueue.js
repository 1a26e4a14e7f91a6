import { useState } from 'react';
import { printedBarcode } from '../../domain/barcode';
import { usePendingWrites } from '../../hooks/useOutbox';
import { useRequestQueue, useRequestQueueCounts } from '../../hooks/useStaffRequests';
import { t } from '../../i18n';
import { formatAge } from '../../utils/dates';
import Card from '../Card';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import RequestHeading from '../requests/RequestHeading';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import QueueFilters from './QueueFilters';
import UnsentStaffWrites from './UnsentStaffWrites';

function QueueCard({ request, filters }) {
  const { id, name, brand, barcode, symbology, photoUrls, peopleCount, createdAt } = request;
  const people = t('staff.queue.people', { count: peopleCount });
  const age = formatAge(createdAt);
  return (
    <Card
      href={{ pathname: '/staff/requests/[id]', params: { ...filters, id } }}
      label={[name, brand, people, age].join(', ')}
    >
      <RequestHeading
        photo={photoUrls[0]}
        name={name}
        brand={brand}
        caption={`${printedBarcode(barcode, symbology)} · ${age}`}
      />
      {peopleCount > 1 && <StatusCapsule tone="accent" icon="people" label={people} />}
    </Card>
  );
}

function describeTally({ requests, barcodes }) {
  return t('staff.queue.summary', {
    requests: t('staff.queue.requests', { count: requests }),
    barcodes: t('staff.queue.barcodes', { count: barcodes }),
  });
}

/** The Staff tab's requests, one card for each barcode, under the tab's own `header`. */
export default function RequestQueue({ header }) {
  const [filters, setFilters] = useState({});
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
          <QueueFilters filters={filters} onChange={setFilters} />
          {isWhole && tally?.requests > 0 && <Text variant="caption">{describeTally(tally)}</Text>}
        </>
      }
      renderItem={(request) => <QueueCard request={request} filters={filters} />}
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
