import { AUTOMATIC_DOWNLOAD_BYTES } from '../domain/catalogCopy';
import { t } from '../i18n';
import { postponeCatalogCopy, removeCatalogCopy, updateCatalogCopy } from '../services/catalogCopy/updates';
import { showToast } from '../stores/toast';
import { useCopyUpdates, useVerdictStore } from '../stores/verdicts';

async function updateOnRequest(options) {
  await updateCatalogCopy(options);
  const { isUpdating, hasFailed, offer } = useCopyUpdates.getState();
  if (!isUpdating && (hasFailed || !offer))
    showToast(t(hasFailed ? 'catalogCopy.failed' : 'catalogCopy.updated'));
}

const actions = {
  download: () => updateOnRequest({ isApproved: true }),
  refresh: () => updateOnRequest(),
  postpone: postponeCatalogCopy,
  remove: removeCatalogCopy,
};

function statusOf({ update, asOf, isUpdating, offer }) {
  if (update) return isUpdating ? 'downloading' : 'interrupted';
  if (offer) return 'awaitingApproval';
  return asOf === null ? 'none' : 'idle';
}

/** The state of the device's copy of the catalog, and what the shopper can do about it. */
export function useCatalogCopy() {
  const { update, asOf } = useVerdictStore((state) => state.catalog);
  const { isUpdating, offer, isPostponed } = useCopyUpdates();
  const { count = 0, applied = 0, estimatedBytes = 0 } = update ?? offer ?? {};
  return {
    ...actions,
    status: statusOf({ update, asOf, isUpdating, offer }),
    asOf,
    isPostponed,
    bytes: estimatedBytes,
    isLarge: estimatedBytes > AUTOMATIC_DOWNLOAD_BYTES,
    share: count === 0 ? 0 : Math.min(1, applied / count),
  };
}
