import { AUTOMATIC_DOWNLOAD_BYTES } from '../domain/catalogCopy';
import { postponeCatalogCopy, removeCatalogCopy, updateCatalogCopy } from '../services/catalogCopy/start';
import { useCatalogCopyStore } from '../stores/catalogCopy';

const actions = {
  download: () => updateCatalogCopy({ isApproved: true }),
  refresh: () => updateCatalogCopy(),
  postpone: postponeCatalogCopy,
  remove: removeCatalogCopy,
};

/** The state of the device's copy of the catalog, and what the shopper can do about it. */
export function useCatalogCopy() {
  const copy = useCatalogCopyStore();
  const { count = 0, applied = 0, estimatedBytes = 0 } = copy.plan ?? {};
  return {
    ...copy,
    ...actions,
    bytes: estimatedBytes,
    isLarge: estimatedBytes > AUTOMATIC_DOWNLOAD_BYTES,
    share: count === 0 ? 0 : Math.min(1, applied / count),
  };
}
