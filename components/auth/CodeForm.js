import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../domain/limits';
import { CODE_LENGTH, CODE_LIFETIME_MS, codeDigits } from '../../domain/signIn';
import { useAnnouncement } from '../../hooks/useScreen';
import { useSecondsUntil } from '../../hooks/useTimers';
import { describeError, t } from '../../i18n';
import { space } from '../../utils/theme';
import Button from '../Button';
import Card from '../Card';
import IconWell from '../IconWell';
import Notice from '../Notice';
import Text from '../Text';
import TextField from '../TextField';

const ICONS = { email: 'mail-outline', phone: 'chatbubble-ellipses-outline' };

function ResendButton({ awaited, sending }) {
  const seconds = useSecondsUntil(awaited.resendAt);
  return (
    <Button
      compact
      variant="quiet"
      title={t(seconds > 0 ? 'auth.code.resendIn' : 'auth.code.resend', { seconds })}
      disabled={seconds > 0}
      busy={sending.isPending}
      onPress={() => sending.mutate(awaited)}
    />
  );
}

function SendingOutcome({ awaited: { wasLimited, wasResent }, error }) {
  if (error) return <Notice tone="failed" message={describeError(error)} />;
  if (wasLimited) return <Notice tone="waiting" message={t('auth.code.limited')} />;
  return wasResent ? <Notice tone="done" message={t('auth.code.resent')} /> : null;
}

/** The second step. The sixth digit submits, so a pasted or autofilled code needs no further tap. */
export default function CodeForm({ awaited, sending, verifying, onChangeAddress }) {
  const { channel, to } = awaited;
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const isBusy = verifying.isPending || verifying.isSuccess;
  const refusal = verifying.error && describeError(verifying.error);
  useAnnouncement(t(`auth.${channel}.check`));

  function submit(digits) {
    setIsIncomplete(digits.length < CODE_LENGTH);
    if (digits.length === CODE_LENGTH && !isBusy) verifying.mutate(digits);
  }

  function type(text) {
    const digits = codeDigits(text);
    if (digits === code || isBusy) return;
    setCode(digits);
    setIsIncomplete(false);
    verifying.reset();
    if (digits.length === CODE_LENGTH) submit(digits);
  }

  return (
    <>
      <View style={styles.opener}>
        <IconWell round icon={ICONS[channel]} size={56} />
        <Text variant="serifTitle" heading={2} align="center">
          {t(`auth.${channel}.check`)}
        </Text>
        <Text variant="supporting" align="center" style={styles.sentTo}>
          {t('auth.code.sentTo', { to, minutes: CODE_LIFETIME_MS / MINUTE_MS })}
        </Text>
      </View>
      <SendingOutcome awaited={awaited} error={sending.error} />
      <Card>
        <TextField
          autoFocus
          label={t('auth.code.label')}
          hint={t(`auth.${channel}.missing`)}
          error={isIncomplete ? t('auth.code.incomplete') : refusal}
          variant="code"
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="done"
          value={code}
          onChangeText={type}
          onSubmitEditing={() => submit(code)}
          inputStyle={styles.digits}
        />
        <Button title={t('auth.code.submit')} busy={isBusy} onPress={() => submit(code)} />
      </Card>
      <View>
        <ResendButton awaited={awaited} sending={sending} />
        <Button compact variant="quiet" title={t(`auth.${channel}.change`)} onPress={onChangeAddress} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  opener: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  sentTo: { alignSelf: 'stretch' },
  digits: { textAlign: 'center', letterSpacing: space.sm },
});
