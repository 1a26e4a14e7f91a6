import { z } from 'zod';
import { ADDRESS_FIELDS } from '../../domain/signIn';
import { useSchemaForm } from '../../hooks/useForms';
import { describeError, t } from '../../i18n';
import Button from '../Button';
import Card from '../Card';
import FormField from '../FormField';
import Notice from '../Notice';

const KEYBOARDS = {
  email: { inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
};

/** Asks for the email address or mobile number that a code should go to. */
export default function AddressForm({ channel, initialAddress = '', sending }) {
  const schema = z.object({ to: ADDRESS_FIELDS[channel] });
  const { control, handleSubmit, setError } = useSchemaForm(schema, {
    defaultValues: { to: initialAddress },
  });
  const isAboutAddress = (error) => error.code === `invalid_${channel}`;

  const submit = handleSubmit(({ to }) => {
    if (sending.isPending) return;
    const onError = (error) => isAboutAddress(error) && setError('to', { message: describeError(error) });
    sending.mutate({ channel, to }, { onError });
  });

  return (
    <Card>
      <FormField
        control={control}
        name="to"
        label={t(`auth.${channel}.label`)}
        placeholder={t(`auth.${channel}.placeholder`)}
        hint={t(`auth.${channel}.hint`)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
        {...KEYBOARDS[channel]}
      />
      {sending.error && !isAboutAddress(sending.error) && (
        <Notice tone="failed" message={describeError(sending.error)} />
      )}
      <Button title={t('auth.sendCode')} busy={sending.isPending} onPress={submit} />
    </Card>
  );
}
