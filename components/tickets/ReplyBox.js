import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MESSAGE_LIMIT, newMessageSchema } from '../../domain/ticket';
import { useDraftForm } from '../../hooks/useForms';
import { describeError, t } from '../../i18n';
import { sizes, space } from '../../utils/theme';
import FormField from '../FormField';
import IconButton from '../IconButton';

const COUNTER_FROM = MESSAGE_LIMIT * 0.9;

/** Writes a reply to the `thread` of useTicket or useStaffTicket. Without `canSend`, it only shows what was typed. */
export default function ReplyBox({ thread: { draftName, replyCommand, replyFields }, canSend }) {
  const form = useDraftForm(newMessageSchema, { name: draftName, start: { body: '' }, emptiesOnQueue: true });
  const typed = useWatch({ control: form.control, name: 'body' }).trim();

  const send = form.handleSubmit(({ body }) =>
    form
      .queue(replyCommand, { ...replyFields, body })
      .catch((error) => form.setError('body', { message: describeError(error) })),
  );

  return (
    <View style={styles.box}>
      <FormField
        multiline
        quiet
        hideLabel
        control={form.control}
        name="body"
        label={t('tickets.thread.reply')}
        placeholder={t('tickets.thread.placeholder')}
        limit={typed.length >= COUNTER_FROM ? MESSAGE_LIMIT : undefined}
        style={styles.field}
        inputStyle={styles.input}
      />
      <IconButton
        variant="primary"
        icon="arrow-up"
        haptic="medium"
        label={t('tickets.thread.send')}
        disabled={typed === '' || !canSend}
        busy={form.formState.isSubmitting}
        onPress={send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  field: { flex: 1 },
  input: { minHeight: sizes.header, maxHeight: 120 },
});
