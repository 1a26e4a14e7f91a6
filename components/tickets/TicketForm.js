import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { id } from '../../domain/fields';
import { MESSAGE_LIMIT, SUBJECT_LIMIT, TICKET_CATEGORIES, newTicketSchema } from '../../domain/ticket';
import { useDraftForm } from '../../hooks/useForms';
import { usePendingWrites } from '../../hooks/useOutbox';
import { describeError, t } from '../../i18n';
import Button from '../Button';
import Card from '../Card';
import DraftNotice from '../DraftNotice';
import FieldError from '../FieldError';
import FormField from '../FormField';
import Notice from '../Notice';
import OfflineChip from '../OfflineChip';
import PillBar from '../PillBar';
import Screen from '../Screen';
import Text from '../Text';
import { describeCategory } from './TicketStatus';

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

const formSchema = newTicketSchema.omit({ reviewOf: true });

function describeTopic({ entry, about, reviewOf, name = '' }) {
  if (entry) return { draftName: `ticket/unsent/${entry.id}`, ...entry.payload };
  if (id.safeParse(reviewOf).success) {
    const subject = [...t('tickets.form.aboutReview', { name })].slice(0, SUBJECT_LIMIT).join('');
    return { draftName: `ticket/review/${reviewOf}`, subject, category: 'content', reviewOf };
  }
  if (about === 'suspension') {
    return {
      draftName: 'ticket/suspension',
      subject: t('tickets.form.aboutSuspension'),
      category: 'account',
    };
  }
  return { draftName: 'ticket/new' };
}

/**
 * Opens a ticket. It starts filled in when it is to `edit` a refused one from the outbox, when it concerns the user's
 * review of the product `reviewOf` (called `name`), or when it is `about` a suspension.
 */
export default function TicketForm({ edit, ...topic }) {
  const navigation = useNavigation();
  const entries = usePendingWrites('ticket.open');
  // Remembered, because sending the form replaces the entry.
  const [entry] = useState(() => entries.find((other) => other.id === edit));
  const { draftName, reviewOf, ...given } = describeTopic({ entry, ...topic });
  const start = { subject: '', category: null, message: '', ...given };
  const form = useDraftForm(formSchema, { name: draftName, start, emptiesOnQueue: true });
  const { control, setFocus } = form;
  const { errors, isSubmitting } = form.formState;

  const send = form.handleSubmit(async (ticket) => {
    try {
      const { outcome } = await form.queue('ticket.open', { ...ticket, reviewOf }, { replaces: entry?.id });
      const { status, reply } = await outcome;
      if (!navigation.isFocused()) return;
      if (status === 'sent') router.replace(`/tickets/${reply.id}`);
      else router.dismissTo('/tickets');
    } catch (error) {
      form.setError('root', { message: describeError(error) });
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
      <DraftNotice form={form} />
      {Boolean(reviewOf) && <Notice icon="link-outline" message={t('tickets.form.reviewLinked')} />}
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
    </Screen>
  );
}
