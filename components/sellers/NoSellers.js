import { RADII_KM } from '../../domain/seller';
import { t } from '../../i18n';
import EmptyState from '../EmptyState';

/** An empty list. `nearby` is given on the Near me tab. */
export default function NoSellers({ q, nearby }) {
  if (q)
    return (
      <EmptyState
        compact
        icon="search-outline"
        title={t('sellers.noMatch')}
        message={t('sellers.noMatchHint')}
      />
    );
  if (!nearby)
    return (
      <EmptyState
        compact
        icon="storefront-outline"
        title={t('sellers.none')}
        message={t('sellers.noneHint')}
      />
    );

  const wider = RADII_KM.find((km) => km > nearby.radiusKm);
  return (
    <EmptyState
      compact
      icon="navigate-outline"
      title={t('sellers.noneNear', { km: nearby.radiusKm })}
      message={t('sellers.noneNearHint')}
      action={wider && { title: t('sellers.widen', { km: wider }), onPress: () => nearby.setRadiusKm(wider) }}
    />
  );
}
