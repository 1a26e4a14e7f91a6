import { byGravity, kindOf } from '../../domain/warning';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import Notice from '../Notice';
import Text from '../Text';

/** What speaks against verifying a product: its withdrawn badge, and each warning with any `actionsFor` it. */
export default function ProductAlerts({ product, actionsFor }) {
  const { badgeWithdrawnAt, withdrawalReason, warnings } = product;
  return (
    <>
      {Boolean(badgeWithdrawnAt) && (
        <Notice
          tone="waiting"
          icon="shield-outline"
          title={t('staff.product.badgeWithdrawnOn', { date: formatDate(badgeWithdrawnAt) })}
          message={withdrawalReason && t(`staff.withdrawal.${withdrawalReason}`)}
        />
      )}
      {byGravity(warnings).map((warning) => (
        <Notice
          key={warning.id}
          tone="failed"
          icon="warning-outline"
          title={`${t(`staff.warning.kinds.${kindOf(warning)}`)} · ${formatDate(warning.issuedAt)}`}
          message={warning.text}
          actions={actionsFor?.(warning)}
        >
          <Text variant="caption" color="supporting" numberOfLines={3}>
            {warning.batches.length > 0
              ? t('staff.warning.someBatches', { batches: warning.batches.join(', ') })
              : t('staff.warning.everyBatch')}
          </Text>
        </Notice>
      ))}
    </>
  );
}
