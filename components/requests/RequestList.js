import { useState } from 'react';
import { useRequests, useUnsentRequests } from '../../hooks/useRequests';
import { t } from '../../i18n';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import PillBar from '../PillBar';
import RequestCard from './RequestCard';
import UnsentRequestCard from './UnsentRequestCard';

const STATES = ['all', 'open', 'closed'];

// Unsent work comes first, and stands in for the request that it creates or edits until the list has caught up.
function layer(entries, requests) {
  const listedIds = requests.map((request) => request.id);
  const unsent = entries.filter((entry) => !listedIds.includes(entry.reply?.id));
  const editedIds = unsent.map((entry) => entry.payload.id);
  return [...unsent, ...requests.filter((request) => !editedIds.includes(request.id))];
}

export default function RequestList() {
  const [state, setState] = useState('all');
  const requests = useRequests(state);
  const open = useRequests('open');
  const unsent = useUnsentRequests();
  const filters = STATES.map((value) => ({
    value,
    label: t(`requests.filter.${value}`),
    count: value === 'open' ? open.items.length : undefined,
  }));

  return (
    <PagedList
      query={requests}
      items={state === 'closed' ? requests.items : layer(unsent, requests.items)}
      header={
        <PillBar label={t('requests.filter.label')} options={filters} value={state} onChange={setState} />
      }
      renderItem={(item) =>
        item.command ? <UnsentRequestCard entry={item} /> : <RequestCard request={item} />
      }
      empty={
        <EmptyState
          icon="file-tray-outline"
          title={t(`requests.empty.${state}`)}
          message={t('requests.empty.hint')}
          action={{ title: t('requests.empty.action'), icon: 'barcode-outline', href: '/scan' }}
        />
      }
    />
  );
}
