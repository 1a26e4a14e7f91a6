import { useRequest } from '../../hooks/useRequests';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import EmptyState from '../EmptyState';
import QueryView from '../QueryView';
import Screen from '../Screen';
import SignInScreen from './SignInScreen';

/** Draws `children(request, query)` once the user's request is known, and until then a screen that says why not. */
export default function RequestPage({ id, title, children }) {
  const { user } = useSession();
  const query = useRequest(id);
  if (!user) return <SignInScreen title={title} />;
  // A saved copy of a request that has since been cancelled is not shown.
  if (query.data && query.error?.status !== 404) return children(query.data, query);

  const notFound = (
    <EmptyState
      icon="search-outline"
      title={t('requests.detail.missing')}
      message={t('requests.detail.missingHint')}
      action={{ title: t('requests.title'), href: '/requests' }}
    />
  );
  return (
    <Screen title={title} backTo="/requests">
      <QueryView query={query} notFound={notFound} />
    </Screen>
  );
}
