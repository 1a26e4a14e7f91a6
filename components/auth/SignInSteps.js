import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAbandonOnLeaving, useCodeSignIn, useProviderSignIn } from '../../hooks/useSignIn';
import { t } from '../../i18n';
import { colors } from '../../utils/theme';
import EmptyState from '../EmptyState';
import CodeForm from './CodeForm';
import MethodChoice from './MethodChoice';

export default function SignInSteps() {
  const { awaited, sending, verifying, changeAddress } = useCodeSignIn();
  const providerSignIn = useProviderSignIn();
  const [lastAddress, setLastAddress] = useState(null);
  useAbandonOnLeaving();

  function stepBack() {
    setLastAddress(awaited);
    changeAddress();
  }

  if (providerSignIn.isFinishing) {
    return (
      <EmptyState icon="person-outline" title={t('auth.finishing')}>
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      </EmptyState>
    );
  }
  if (awaited === undefined) return null;
  if (!awaited)
    return <MethodChoice sending={sending} providerSignIn={providerSignIn} lastAddress={lastAddress} />;
  // A new code starts with an empty field.
  return (
    <CodeForm
      key={awaited.expiresAt}
      awaited={awaited}
      sending={sending}
      verifying={verifying}
      onChangeAddress={stepBack}
    />
  );
}
