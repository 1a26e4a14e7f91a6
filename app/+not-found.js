import { router } from 'expo-router';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import { t } from '../i18n';

export default function NotFoundScreen() {
  return (
    <Screen title={t('common.appName')} documentTitle={t('common.notFound.title')}>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ title: t('common.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
