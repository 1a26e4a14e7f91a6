import { useMailSettings } from '../../hooks/useMail';
import { isUnneeded, useRequests, useUnreadRequests, useUnsentRequests } from '../../hooks/useRequests';
import { t } from '../../i18n';
import Row from '../Row';
import RowGroup from '../RowGroup';

function describeNews({ count, latest }) {
  if (count > 1) return { title: t('requests.updates.several', { count }), href: '/requests' };
  return {
    title: t(`requests.updates.${latest.status}`),
    subtitle: latest.name,
    href: `/requests/${latest.id}`,
  };
}

function describeUnsent(entries) {
  if (entries.every(isUnneeded)) {
    return {
      icon: 'information',
      title: t('requests.updates.unneeded', { count: entries.length }),
      subtitle: null,
    };
  }
  const toSend = entries.filter((entry) => !isUnneeded(entry));
  const failedCount = toSend.filter((entry) => entry.state === 'failed').length;
  if (failedCount > 0) return { tone: 'failed', title: t('requests.updates.failed', { count: failedCount }) };
  return { tone: 'waiting', title: t('requests.updates.unsent', { count: toSend.length }) };
}

/** Home's notice of unread news and unsent requests. Nothing when there is neither. */
export default function RequestUpdates() {
  const unread = useUnreadRequests();
  const unsent = useUnsentRequests().filter((entry) => entry.state !== 'sent');
  // Kept fresh from Home, so that with no signal a rescan knows the open requests, and a submission how news will come.
  useRequests('open');
  useMailSettings();
  if (!unread.latest && unsent.length === 0) return null;

  return (
    <RowGroup>
      {unread.latest && <Row icon="notifications" {...describeNews(unread)} />}
      {unsent.length > 0 && (
        <Row
          icon="cloud-upload-outline"
          subtitle={t('requests.updates.unsentHint')}
          href="/requests"
          {...describeUnsent(unsent)}
        />
      )}
    </RowGroup>
  );
}
