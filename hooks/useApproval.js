import { useState } from 'react';
import { z } from 'zod';
import { judgePhotos } from '../domain/moderation';
import { productFields } from '../domain/product';
import { keysOfRequest, listChanges, optionalNote } from '../domain/request';
import { useSchemaForm } from './useSchemaForm';
import { usePhotoCheck } from './useStaffRequests';

const formSchema = z.object({ ...productFields, imageUrls: z.array(z.string()), note: optionalNote });

/** A product's, or a request's, values for the fields that staff edit. */
export function editableValues({ name, brand, categoryId, ingredients, tags = [] }) {
  return { name, brand, categoryId: categoryId ?? '', ingredients: ingredients ?? '', tags };
}

/**
 * What approving a request would do: the `barcode` kept, the `target` product (null for a new one) and the form
 * of corrections. `toBody(values)` sends a linked product only what was changed, so that it overwrites no more.
 */
export function useApproval(request) {
  const keys = keysOfRequest(request);
  const photoCheck = usePhotoCheck(request.id);
  const finding = photoCheck.data && judgePhotos(photoCheck.data.photos, keys);
  const [chosenBarcode, chooseBarcode] = useState(null);
  const [linked, link] = useState(null);

  const confirmedBarcode = finding?.verdict === 'confirmed' ? finding.barcode : null;
  const barcode = keys.length === 1 ? keys[0] : (chosenBarcode ?? confirmedBarcode);
  const holder = request.listings.find((listing) => listing.barcode === barcode);
  const target = holder ?? linked;
  const original = editableValues(target ?? request);
  const form = useSchemaForm(formSchema, { values: { ...original, imageUrls: [], note: '' } });

  function toBody({ note, imageUrls: published, ...fields }) {
    const changes = listChanges(original, fields, Object.keys(fields));
    const corrections = target ? Object.fromEntries(changes.map(({ field, to }) => [field, to])) : fields;
    const product = { ...corrections, imageUrls: request.photoUrls.filter((url) => published.includes(url)) };
    return { version: request.version, note, barcode, productId: target?.id ?? null, product };
  }

  return { form, photoCheck, finding, barcode, chooseBarcode, holder, target, link, toBody };
}
