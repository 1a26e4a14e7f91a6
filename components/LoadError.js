import { useOnline } from '../hooks/useApi';
import { describeError, t } from '../i18n';
import EmptyState from './EmptyState';

/** Stands where content failed to load, with the reason and a retry. */
export default function LoadError({ error, title = t('common.loadError.title'), onRetry, busy, compact }) {
  const isOnline = useOnline();
  return (
    <EmptyState
      compact={compact}
      tone="neutral"
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={isOnline ? title : t('common.offline.title')}
      message={isOnline ? describeError(error) : t('common.offline.message')}
      action={{
        title: t('common.retry'),
        variant: 'secondary',
        icon: 'refresh',
        busy,
        onPress: () => onRetry(),
      }}
    />
  );
}
