import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CODE_CHANNELS, PROVIDERS } from '../../domain/signIn';
import { useOnline } from '../../hooks/useApi';
import { useConfig } from '../../hooks/useConfig';
import { describeError, t } from '../../i18n';
import { useHolder } from '../../stores/session';
import { space } from '../../utils/theme';
import Button from '../Button';
import Divider from '../Divider';
import EmptyState from '../EmptyState';
import Logo from '../Logo';
import Notice from '../Notice';
import LegalLinks from '../profile/LegalLinks';
import Text from '../Text';
import AddressForm from './AddressForm';
import ProviderButtons from './ProviderButtons';

/** The first step: every method that the server offers. `lastAddress` refills the form after a typing mistake. */
export default function MethodChoice({ sending, providerSignIn, lastAddress }) {
  const { signInMethods, termsUrl } = useConfig();
  const isOnline = useOnline();
  const [hasEndedSession] = useState(() => Boolean(useHolder.getState().holder));
  const [preferredChannel, setPreferredChannel] = useState(lastAddress?.channel);
  const isOffered = (method) => signInMethods.includes(method);
  const providers = PROVIDERS.filter(isOffered);
  const channels = CODE_CHANNELS.filter(isOffered);
  const channel = channels.includes(preferredChannel) ? preferredChannel : channels[0];
  const otherChannel = channels.find((candidate) => candidate !== channel);

  if (!channel && providers.length === 0) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('auth.unavailable.title')}
        message={t('auth.unavailable.message')}
      >
        <LegalLinks compact />
      </EmptyState>
    );
  }

  function switchChannel() {
    sending.reset();
    setPreferredChannel(otherChannel);
  }

  return (
    <>
      <View style={styles.opener}>
        <Logo large />
        <Text variant="supporting" align="center">
          {t('auth.reason')}
        </Text>
      </View>
      {!isOnline && <Notice tone="waiting" icon="cloud-offline-outline" message={t('auth.offline')} />}
      {hasEndedSession && <Notice icon="people-outline" message={t('auth.sessionEnded')} />}
      {providerSignIn.error && <Notice tone="failed" message={describeError(providerSignIn.error)} />}
      {providers.length > 0 && (
        <ProviderButtons
          providers={providers}
          busyProvider={providerSignIn.busyProvider}
          disabled={!isOnline}
          onChoose={providerSignIn.begin}
        />
      )}
      {providers.length > 0 && channel && (
        <View style={styles.or}>
          <Divider style={styles.rule} />
          <Text variant="caption">{t('auth.or')}</Text>
          <Divider style={styles.rule} />
        </View>
      )}
      {channel && (
        <AddressForm
          key={channel}
          channel={channel}
          initialAddress={lastAddress?.channel === channel ? lastAddress.to : ''}
          sending={sending}
        />
      )}
      {otherChannel && (
        <Button compact variant="quiet" title={t(`auth.${otherChannel}.switchTo`)} onPress={switchChannel} />
      )}
      <Text variant="caption" align="center">
        {t('auth.firstTime')} {Boolean(termsUrl) && t('auth.accepting')}
      </Text>
      <LegalLinks compact />
    </>
  );
}

const styles = StyleSheet.create({
  opener: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xxl,
    paddingBottom: space.sm,
  },
  or: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rule: { flex: 1 },
});
