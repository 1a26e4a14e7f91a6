import { usePendingReport } from '../../hooks/useReports';
import { t } from '../../i18n';
import PendingWrite from '../PendingWrite';
import Text from '../Text';

/** The user's report on a target, while it has not reached the server. */
export default function PendingReport({ targetId }) {
  const entry = usePendingReport(targetId);
  if (!entry || entry.state === 'sent') return null;
  return (
    <>
      <Text variant="labelSmall">
        {t('reports.yours', { reason: t(`reports.reason.${entry.payload.reason}`) })}
      </Text>
      <PendingWrite entry={entry} />
    </>
  );
}
