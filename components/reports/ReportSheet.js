import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { REPORT_NOTE_LIMIT, reportFields } from '../../domain/report';
import { useDraftForm } from '../../hooks/useForms';
import { describeError, t } from '../../i18n';
import { showToast } from '../../stores/toast';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import FieldError from '../FieldError';
import FormField from '../FormField';
import Sheet from '../Sheet';
import Text from '../Text';
import ReasonChoice from './ReasonChoice';

const formSchema = z.object(reportFields);

function confirmation({ status, error }) {
  if (status === 'sent') return t('reports.sent');
  if (status === 'waiting') return t('reports.queued');
  return error.code === 'not_found' ? t('reports.gone') : describeError(error);
}

/** The Report form, opened by `sheet` from `useReportSheet`. What was entered is kept until it is sent. */
export default function ReportSheet({ sheet }) {
  return sheet.target && <ReportForm key={sheet.target.targetId} sheet={sheet} />;
}

function ReportForm({ sheet }) {
  const { targetType, targetId } = sheet.target;
  const form = useDraftForm(formSchema, {
    name: `report/${targetType}/${targetId}`,
    start: { reason: null, note: '' },
    emptiesOnQueue: true,
  });
  const [error, setError] = useState(null);
  const afterClosing = useRef(null);

  function closeThen(action) {
    afterClosing.current = action;
    sheet.close();
  }

  function finish() {
    afterClosing.current?.();
    afterClosing.current = null;
  }

  async function send(values) {
    try {
      const { outcome } = await form.queue('report.create', { ...sheet.target, ...values });
      closeThen(async () => {
        setError(null);
        showToast(confirmation(await outcome));
      });
    } catch (failure) {
      setError(failure);
    }
  }

  const footer = (
    <ButtonRow>
      <Button grow variant="secondary" title={t('common.cancel')} onPress={sheet.close} />
      <Button
        grow
        title={t('reports.send')}
        busy={form.formState.isSubmitting}
        disabled={!sheet.isOpen}
        onPress={() => form.handleSubmit(send)()}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      visible={sheet.isOpen}
      title={t(`reports.title.${targetType}`)}
      footer={footer}
      onClose={sheet.close}
      onClosed={finish}
    >
      <Text variant="supporting">{t('reports.prompt')}</Text>
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <ReasonChoice value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <FormField
        optional
        multiline
        control={form.control}
        name="note"
        label={t('reports.note')}
        limit={REPORT_NOTE_LIMIT}
      />
      <FieldError message={error && describeError(error)} />
      <Button
        compact
        variant="quiet"
        title={t('reports.standards.title')}
        onPress={() => closeThen(() => router.push('/standards'))}
      />
    </Sheet>
  );
}
