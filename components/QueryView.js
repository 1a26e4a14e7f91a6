import { View } from 'react-native';
import { useOnline } from '../hooks/useApi';
import { t } from '../i18n';
import LoadError from './LoadError';
import SkeletonCards from './SkeletonCards';
import StaleNotice from './StaleNotice';

/**
 * Draws a react-query result: `children(data)` whenever there is data, else the skeleton or the reason there is
 * none. `notFound` is shown for a 404. `compact` is for one section of a page, and leaves the Offline chip to it.
 */
export default function QueryView({
  query,
  skeleton = <SkeletonCards />,
  notFound,
  compact = false,
  showStale = !compact,
  children,
}) {
  const isOnline = useOnline();

  if (notFound && query.error?.status === 404) return notFound;
  if (query.data !== undefined) {
    return (
      <>
        {showStale && <StaleNotice query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (query.isError || !isOnline) {
    return (
      <LoadError error={query.error} compact={compact} busy={query.isFetching} onRetry={query.refetch} />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {skeleton}
    </View>
  );
}
