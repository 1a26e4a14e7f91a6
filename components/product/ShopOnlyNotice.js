import { isShopOnlyBarcode } from '../../domain/barcode';
import { t } from '../../i18n';
import Notice from '../Notice';

/** `barcode` is a key. Nothing shows for an ordinary one. */
export default function ShopOnlyNotice({ barcode }) {
  return isShopOnlyBarcode(barcode) ? (
    <Notice icon="storefront-outline" message={t('product.shopOnly')} />
  ) : null;
}
