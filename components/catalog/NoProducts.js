import { t } from '../../i18n';
import EmptyState from '../EmptyState';

/** An empty list, with the step that is most likely to fill it. */
export default function NoProducts({ filters: { q, categoryId, verified }, onChange }) {
  const includeUnverified = {
    title: t('catalog.includeUnverified'),
    onPress: () => onChange({ verified: false }),
  };
  const clear = { title: t('catalog.clear'), onPress: () => onChange({ q: '', categoryId: '' }) };

  if (!q && !categoryId) {
    const action = verified ? includeUnverified : { title: t('home.scan'), href: '/scan' };
    return (
      <EmptyState
        compact
        icon="flask-outline"
        title={t('catalog.empty')}
        message={t('catalog.emptyHint')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      compact
      icon="search-outline"
      title={t('catalog.noMatch')}
      message={t(verified ? 'catalog.noMatchHint' : 'catalog.noMatchAnywhereHint')}
      action={verified ? includeUnverified : clear}
    />
  );
}
