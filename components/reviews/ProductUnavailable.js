import { t } from '../../i18n';
import EmptyState from '../EmptyState';
import QueryView from '../QueryView';

/** Why a screen about a product's reviews cannot be shown yet: loading, an error, or a listing that is gone. */
export default function ProductUnavailable({ query }) {
  const gone = (code) => (
    <EmptyState
      icon="eye-off-outline"
      title={t('reviews.unavailable')}
      message={t(`errors.${code}`)}
      action={{ title: t('reviews.mine.browse'), href: '/catalog' }}
    />
  );
  return (
    <QueryView query={query} notFound={gone('not_found')}>
      {() => gone('product_withdrawn')}
    </QueryView>
  );
}
