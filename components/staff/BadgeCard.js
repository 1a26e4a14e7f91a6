import { useState } from 'react';
import { NOTE_LIMIT } from '../../domain/request';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import Button from '../Button';
import Card from '../Card';
import ConfirmSheet from '../ConfirmSheet';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import TextField from '../TextField';

// How the listing stands, and the one step that changes it.
function describeStanding({ withdrawn, verified, verifiedAt, badgeWithdrawnAt }) {
  if (withdrawn) {
    const capsule = { tone: 'failed', label: t('staff.link.withdrawn') };
    return { capsule, step: 'restoreListing', hint: 'restoreListingHint', change: { withdrawn: false } };
  }
  if (verified) {
    const capsule = { tone: 'done', label: t('staff.product.verifiedOn', { date: formatDate(verifiedAt) }) };
    return { capsule, step: 'withdrawBadge', hint: 'withdrawBadgeHint', change: { verified: false } };
  }
  const label = badgeWithdrawnAt
    ? t('staff.product.badgeWithdrawnOn', { date: formatDate(badgeWithdrawnAt) })
    : t('staff.link.unverified');
  const step = badgeWithdrawnAt ? 'restoreBadge' : 'giveBadge';
  return { capsule: { tone: 'waiting', label }, step, hint: 'giveBadgeHint', change: { verified: true } };
}

/** Withdraws or restores a product's badge, after asking, through `onChange({ ...change, note })`. */
export default function BadgeCard({ product, disabled, onChange }) {
  const { capsule, step, hint, change } = describeStanding(product);
  const [isAsking, setIsAsking] = useState(false);
  const [note, setNote] = useState('');
  const title = t(`staff.product.${step}`);
  const isWithdrawal = step === 'withdrawBadge';

  async function confirm() {
    if (await onChange({ ...change, note })) setNote('');
  }

  return (
    <Card>
      <Text variant="serifTitle" heading={2}>
        {product.name}
      </Text>
      <StatusCapsule {...capsule} />
      <Button
        compact
        variant={isWithdrawal ? 'danger' : 'secondary'}
        title={title}
        disabled={disabled}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        destructive={isWithdrawal}
        title={title}
        message={t(`staff.product.${hint}`)}
        confirmTitle={t('staff.product.confirm')}
        onConfirm={confirm}
        onClose={() => setIsAsking(false)}
      >
        <TextField
          optional
          label={t('staff.product.why')}
          maxLength={NOTE_LIMIT}
          value={note}
          onChangeText={setNote}
        />
      </ConfirmSheet>
    </Card>
  );
}
