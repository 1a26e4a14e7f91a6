import { useRef } from 'react';
import { z } from 'zod';
import { barcodeKeys } from '../../domain/barcode';
import { failsAs } from '../../domain/fields';
import { productFields } from '../../domain/product';
import { useSchemaForm } from '../../hooks/useForms';
import { useStaffWrite } from '../../hooks/useStaffProduct';
import { editableValues } from '../../hooks/useStaffRequests';
import { t } from '../../i18n';
import Button from '../Button';
import FormField from '../FormField';
import Screen from '../Screen';
import Section from '../Section';
import StaleNotice from '../StaleNotice';
import UnsavedGuard from '../UnsavedGuard';
import BadgeCard from './BadgeCard';
import PhotoChoice from './PhotoChoice';
import ProductFields from './ProductFields';
import ProductHistory from './ProductHistory';
import StaffWriteState from './StaffWriteState';

const isBarcode = (line) => barcodeKeys(line).length > 0;
const formSchema = z.object({
  ...productFields,
  imageUrls: z.array(z.string()),
  barcodes: z
    .string()
    .transform((lines) => lines.split('\n').filter((line) => line.trim()))
    .refine((lines) => lines.length > 0 && lines.every(isBarcode), failsAs('invalid_barcode')),
});

/** Edits the product that `query` read. Only changed fields are sent, and they outlive a refused save. */
export default function ProductEditor({ query }) {
  const product = query.data;
  const values = {
    ...editableValues(product),
    imageUrls: product.imageUrls,
    barcodes: product.barcodes.join('\n'),
  };
  const form = useSchemaForm(formSchema, { values, resetOptions: { keepDirtyValues: true } });
  const { isDirty, dirtyFields, isSubmitting } = form.formState;
  const write = useStaffWrite('staff.editProduct', product);
  const page = useRef(null);

  async function send(changes) {
    const isTaken = await write.send(
      { body: { ...changes, version: product.version } },
      t('staff.product.saved'),
    );
    page.current?.scrollTo({ y: 0 });
    return isTaken;
  }

  async function save(fields) {
    const changes = Object.fromEntries(Object.entries(fields).filter(([name]) => dirtyFields[name]));
    if (await send(changes)) form.reset(form.getValues(), { keepDirtyValues: false });
  }

  const footer = (
    <Button
      title={t('staff.product.save')}
      busy={isSubmitting}
      disabled={!isDirty || write.isUnderWay}
      onPress={() => form.handleSubmit(save)()}
    />
  );

  return (
    <Screen title={t('staff.product.title')} backTo="/staff" footer={footer} scrollProps={{ ref: page }}>
      <StaleNotice query={query} />
      <StaffWriteState entry={write.entry} />
      <BadgeCard product={product} disabled={write.isUnderWay} onChange={send} />
      <Section card icon="pricetag-outline" title={t('staff.decision.listing')}>
        <ProductFields form={form} />
        <FormField
          multiline
          control={form.control}
          name="barcodes"
          variant="code"
          label={t('requests.fields.barcodes')}
          hint={t('staff.product.barcodesHint')}
        />
      </Section>
      {product.imageUrls.length > 0 && (
        <Section card icon="images-outline" title={t('requests.fields.imageUrls')}>
          <PhotoChoice
            control={form.control}
            urls={product.imageUrls}
            isPrivate={false}
            label={t('staff.product.keep')}
            describe={(number) => t('staff.product.keepPicture', { number })}
          />
        </Section>
      )}
      <ProductHistory productId={product.id} />
      <UnsavedGuard when={isDirty && !isSubmitting} />
    </Screen>
  );
}
