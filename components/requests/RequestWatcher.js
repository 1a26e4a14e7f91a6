import { router } from 'expo-router';
import { useEffect } from 'react';
import { useCategories } from '../../hooks/useCatalog';
import { useWriteDone } from '../../hooks/useOutbox';
import { usePickerReturn } from '../../hooks/usePhotos';
import { describeError } from '../../i18n';
import { refreshResources } from '../../services/queries';
import { showToast } from '../../stores/toast';

/**
 * What requests need on every screen. A submission may end long after its form has closed, and then takes the
 * shopper to the product or to their earlier request. A form that Android closed behind the picker reopens.
 */
export default function RequestWatcher() {
  // Loaded early, because the form cannot be filled in offline without them.
  useCategories();

  useWriteDone(({ entry, status, error }) => {
    if (entry.command !== 'request.create' || status !== 'settled') return;
    const { product, request } = error.details;
    showToast(describeError(error));
    if (product) refreshResources(['products']);
    router.push(product ? `/product/${product.id}` : `/requests/${request.id}`);
  });

  const { address, forget } = usePickerReturn();
  useEffect(() => {
    if (address) forget().then(() => router.navigate(address));
  }, [address, forget]);

  return null;
}
