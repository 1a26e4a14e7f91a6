import { router } from 'expo-router';
import { soleListing } from '../domain/scan';

/** Goes back, or to `fallback` when a link opened this screen and there is nothing behind it. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** The page of a listing's product, as the result for that barcode. */
export const listingHref = ({ productId, barcode }) => `/product/${productId}?barcode=${barcode}`;

/** Where a scanned code leads: its product, or else the Scanner, which checks the code again. */
export function resultHref({ digits, symbology = '' }, result) {
  const listing = soleListing(result);
  return listing?.productId ? listingHref(listing) : `/scan?revisit=${digits}&symbology=${symbology}`;
}
