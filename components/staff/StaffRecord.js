import { describeError } from '../../i18n';
import EmptyState from '../EmptyState';
import QueryView from '../QueryView';
import Screen from '../Screen';

/** Draws `children` once the `query` has its record, and until then a screen that says why not. */
export default function StaffRecord({ query, missingTitle, children, ...screen }) {
  if (query.data && query.error?.status !== 404) return children;
  const notFound = (
    <EmptyState icon="search-outline" title={missingTitle} message={describeError(query.error)} />
  );
  return (
    <Screen backTo="/staff" {...screen}>
      <QueryView query={query} notFound={notFound} />
    </Screen>
  );
}
