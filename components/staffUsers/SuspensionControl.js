import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { SUSPENSION_NOTE_LIMIT, suspensionInput } from '../../domain/person';
import { useDraftForm } from '../../hooks/useForms';
import { liftSuspension, usePendingSuspension } from '../../hooks/useStaffUsers';
import { t } from '../../i18n';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Checkbox from '../Checkbox';
import ConfirmSheet from '../ConfirmSheet';
import FormField from '../FormField';
import Notice from '../Notice';
import PendingWrite from '../PendingWrite';
import { announceDecision } from '../reports/announceDecision';
import Sheet from '../Sheet';
import Text from '../Text';

/** The button that suspends an `account` or lifts its suspension, each behind its own sheet. */
export default function SuspensionControl({ account }) {
  const [asking, setAsking] = useState(null);
  const pending = usePendingSuspension(account.id);
  const action = account.suspension ? 'lift' : 'suspend';
  const close = () => setAsking(null);
  if (account.isOwn) return <Notice message={t('errors.own_case')} />;

  return (
    <>
      <PendingWrite entry={pending} />
      {!pending && (
        <Button
          compact
          variant={action === 'lift' ? 'secondary' : 'danger'}
          title={t(`reports.account.${action}`)}
          onPress={() => setAsking(action)}
        />
      )}
      <SuspendSheet account={account} visible={asking === 'suspend'} onClose={close} />
      <ConfirmSheet
        visible={asking === 'lift'}
        title={t('reports.account.liftTitle')}
        message={t('reports.account.liftMessage')}
        confirmTitle={t('reports.account.liftConfirm')}
        onConfirm={() => announceDecision(liftSuspension(account.id), t('reports.account.done.lift'))}
        onClose={close}
      />
    </>
  );
}

function SuspendSheet({ account: { id: userId, displayName, counts }, visible, onClose }) {
  const form = useDraftForm(suspensionInput, {
    name: `suspension/${userId}`,
    start: { note: '', rejectRequests: false },
  });
  const suspend = form.handleSubmit((suspension) => {
    onClose();
    return announceDecision(
      form.queue('account.setSuspension', { userId, suspension }),
      t('reports.account.done.suspend'),
    );
  });

  const footer = (
    <ButtonRow>
      <Button grow variant="secondary" title={t('common.cancel')} onPress={onClose} />
      <Button
        grow
        variant="danger"
        title={t('reports.account.confirm')}
        disabled={!visible}
        onPress={suspend}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      visible={visible}
      title={t('reports.account.suspendTitle', { name: displayName })}
      footer={footer}
      onClose={onClose}
    >
      <Text variant="supporting">{t('reports.account.suspendMessage')}</Text>
      <FormField
        multiline
        control={form.control}
        name="note"
        label={t('reports.account.note')}
        hint={t('reports.account.noteHint')}
        limit={SUSPENSION_NOTE_LIMIT}
      />
      {counts.pendingRequests > 0 && (
        <Controller
          control={form.control}
          name="rejectRequests"
          render={({ field }) => (
            <Checkbox
              label={t('reports.account.reject', { count: counts.pendingRequests })}
              hint={t('reports.account.rejectHint')}
              checked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </Sheet>
  );
}
