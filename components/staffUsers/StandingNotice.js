import { useStanding } from '../../hooks/useStaffUsers';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import Notice from '../Notice';
import Text from '../Text';

/** Tells the user that they are suspended, or must wait to review. Nothing while all is well. */
export default function StandingNotice() {
  const { suspension, waitsUntil } = useStanding();
  if (suspension) {
    const appeal = { pathname: '/tickets/new', params: { about: 'suspension' } };
    return (
      <Notice
        tone="failed"
        icon="ban-outline"
        title={t('reports.account.yours')}
        message={t('reports.account.yoursMessage')}
        action={{ title: t('reports.account.appeal'), href: appeal }}
      >
        {Boolean(suspension.note) && <Text variant="note">{t('reports.account.reason', suspension)}</Text>}
      </Notice>
    );
  }
  return (
    waitsUntil && (
      <Notice tone="waiting" message={t('reports.account.waits', { date: formatDate(waitsUntil) })} />
    )
  );
}
