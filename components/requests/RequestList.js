import { useState } from 'react';
import { useMailSettings } from '../../hooks/useMail';
import { isUnneeded, requestIdOf, useRequests, useUnsentRequests } from '../../hooks/useRequests';
import { useAnnouncement } from '../../hooks/useScreen';
import { t } from '../../i18n';
import EmptyState from '../EmptyState';
import Notice from '../Notice';
import PagedList from '../PagedList';
import PillBar from '../PillBar';
import RequestCard from './RequestCard';
import UnsentRequestCard from './UnsentRequestCard';

const STATES = ['all', 'open', 'closed'];

// Unsent work comes first, and stands in for the request that it creates or edits until the list has caught up.
function layer(entries, requests) {
  const listedIds = requests.map((request) => request.id);
  const unsent = entries.filter((entry) => !listedIds.includes(entry.reply?.id));
  const editedIds = unsent.filter((entry) => !isUnneeded(entry)).map(requestIdOf);
  return [...unsent, ...requests.filter((request) => !editedIds.includes(request.id))];
}

function Confirmation() {
  const { address, isOn } = useMailSettings();
  const message = t(address && isOn ? 'requests.thanks.byMail' : 'requests.thanks.inApp', { address });
  useAnnouncement(message);
  return (
    <Notice tone="accent" icon="paper-plane-outline" title={t('requests.thanks.title')} message={message} />
  );
}

/** My Requests. Straight after a submission it says how the sender will hear back. */
export default function RequestList({ hasSubmitted }) {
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
        <>
          {hasSubmitted && <Confirmation />}
          <PillBar label={t('requests.filter.label')} options={filters} value={state} onChange={setState} />
        </>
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
