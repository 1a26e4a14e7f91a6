import { router } from 'expo-router';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { MESSAGE_LIMIT, SUBJECT_LIMIT, TICKET_CATEGORIES, newTicketSchema } from '../../domain/ticket';
import { useSchemaForm } from '../../hooks/useForms';
import { queueWrite } from '../../hooks/useOutbox';
import { describeError, t } from '../../i18n';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import Card from '../Card';
import FieldError from '../FieldError';
import FormField from '../FormField';
import Notice from '../Notice';
import OfflineChip from '../OfflineChip';
import PillBar from '../PillBar';
import Screen from '../Screen';
import Text from '../Text';
import UnsavedGuard from '../UnsavedGuard';
import { describeCategory } from './categories';

function CategoryField({ field, fieldState }) {
  const label = t('tickets.form.category');
  return (
    <View>
      <Text variant="labelSmall">{label}</Text>
      <PillBar
        wrap
        label={label}
        options={TICKET_CATEGORIES.map(describeCategory)}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

/** Opens a ticket. `entry` is a refused one from the outbox, to correct and send again. */
export default function TicketForm({ entry }) {
  const { control, handleSubmit, setError, setFocus, formState } = useSchemaForm(newTicketSchema, {
    defaultValues: entry?.payload ?? { subject: '', category: null, message: '' },
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;

  const send = handleSubmit(async (ticket) => {
    try {
      const { outcome } = await queueWrite('ticket.open', ticket, { replaces: entry?.id });
      const { status, reply } = await outcome;
      if (status === 'sent') router.replace(`/tickets/${reply.id}`);
      else goBack('/tickets');
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  return (
    <Screen
      title={t('tickets.new')}
      backTo="/tickets"
      footer={<Button title={t('tickets.form.send')} haptic="medium" busy={isSubmitting} onPress={send} />}
    >
      <OfflineChip />
      {errors.root && <Notice tone="failed" message={errors.root.message} />}
      <Card>
        <FormField
          control={control}
          name="subject"
          label={t('tickets.form.subject')}
          limit={SUBJECT_LIMIT}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('message')}
        />
        <Controller control={control} name="category" render={(props) => <CategoryField {...props} />} />
        <FormField
          multiline
          control={control}
          name="message"
          label={t('tickets.form.message')}
          hint={t('tickets.form.messageHint')}
          limit={MESSAGE_LIMIT}
        />
      </Card>
      <UnsavedGuard when={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </Screen>
  );
}
