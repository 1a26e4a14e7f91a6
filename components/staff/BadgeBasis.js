import { t } from '../../i18n';
import Text from '../Text';

/** What shoppers are told of a badge: the `checks` that it covers, or the `reason` that it was withdrawn. */
export default function BadgeBasis({ checks, reason }) {
  if (!reason && checks.length === 0) return null;
  return (
    <Text variant="caption" color="supporting">
      {reason
        ? `${t('staff.fields.withdrawalReason')}: ${t(`staff.withdrawal.${reason}`)}`
        : `${t('verdict.compared')}: ${checks.map((check) => t(`verdict.checks.${check}`)).join(', ')}`}
    </Text>
  );
}
