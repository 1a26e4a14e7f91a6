import { formatDistance } from 'date-fns/formatDistance';
import { PLACE_LIMIT } from '../../domain/request';
import { t } from '../../i18n';
import Row from '../Row';
import RowGroup from '../RowGroup';

/** Where a pending request stands. The wait shows only once the server has enough history to give one. */
export default function QueueStanding({ queue: { place, peopleCount, typicalWaitMs } }) {
  return (
    <RowGroup>
      <Row
        icon="list-outline"
        title={t('requests.detail.place')}
        value={place ?? t('requests.detail.farBack', { count: PLACE_LIMIT })}
      />
      {typicalWaitMs !== null && (
        <Row
          icon="hourglass-outline"
          title={t('requests.detail.wait')}
          value={formatDistance(typicalWaitMs, 0)}
        />
      )}
      {peopleCount > 1 && (
        <Row icon="people-outline" title={t('requests.detail.people')} value={peopleCount} />
      )}
    </RowGroup>
  );
}
