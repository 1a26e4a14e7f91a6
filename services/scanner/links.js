export const productHref = (id) => `/product/${id}`;

/** Where a history entry leads: its product, or else the Scanner, which checks the code again. */
export function entryHref({ productId, digits, symbology = '' }) {
  return productId ? productHref(productId) : `/scan?barcode=${digits}&symbology=${symbology}`;
}
