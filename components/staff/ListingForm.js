import { useController } from 'react-hook-form';
import { barcodeKeys, cleanBarcode } from '../../domain/barcode';
import { usePhotoSlots } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import DraftNotice from '../DraftNotice';
import PhotoSlots from '../requests/PhotoSlots';
import Section from '../Section';
import TextField from '../TextField';
import PhotoChoice from './PhotoChoice';
import ProductFields from './ProductFields';
import ReadingChoice from './ReadingChoice';

// One code on each line. Eight digits that are valid both ways are replaced by the key that the moderator picks.
function BarcodesField({ control }) {
  const {
    field: { ref, value: lines, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'barcodes' });
  const twoWay = lines.find((line) => barcodeKeys(line).length > 1);
  return (
    <>
      <TextField
        ref={ref}
        multiline
        variant="code"
        label={t('staff.fields.barcodes')}
        hint={t('staff.product.barcodesHint')}
        value={lines.join('\n')}
        onChangeText={(text) => onChange(text.split('\n'))}
        onBlur={onBlur}
        error={twoWay ? undefined : error?.message}
      />
      {twoWay && (
        <ReadingChoice
          digits={cleanBarcode(twoWay)}
          keys={barcodeKeys(twoWay)}
          onChange={(key) => onChange(lines.map((line) => (line === twoWay ? key : line)))}
          error={error && t('errors.field.choose')}
        />
      )}
    </>
  );
}

/** The fields and pictures of a `useListingForm`. `imageUrls` are the pictures that the product has. */
export default function ListingForm({ form, anchor, imageUrls = [] }) {
  const slots = usePhotoSlots({ form });
  return (
    <>
      <DraftNotice form={form} />
      <Section card icon="pricetag-outline" title={t('staff.decision.listing')}>
        <ProductFields form={form} anchor={anchor} />
        <BarcodesField control={form.control} />
      </Section>
      {imageUrls.length > 0 && (
        <Section card icon="images-outline" title={t('staff.fields.imageUrls')}>
          <PhotoChoice
            control={form.control}
            urls={imageUrls}
            isPrivate={false}
            label={t('staff.product.keep')}
            describe={(number) => t('staff.product.keepPicture', { number })}
          />
        </Section>
      )}
      <PhotoSlots
        control={form.control}
        slots={slots}
        title={t('staff.product.addPictures')}
        hint={t('staff.product.addPicturesHint')}
      />
    </>
  );
}
