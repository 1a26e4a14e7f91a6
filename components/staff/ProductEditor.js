import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { isAnotherFormula } from '../../domain/product';
import { useFormScroll } from '../../hooks/useLayout';
import { useListingForm, useStaffWrite } from '../../hooks/useStaffProduct';
import { t } from '../../i18n';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import Screen from '../Screen';
import StaleNotice from '../StaleNotice';
import BadgeCard from './BadgeCard';
import Checks from './Checks';
import FormProblems from './FormProblems';
import ListingForm from './ListingForm';
import ProductHistory from './ProductHistory';
import ProductWarnings from './ProductWarnings';
import StaffWriteState from './StaffWriteState';

/** Edits the product that `query` read. Only changed fields are sent, and they outlive a refused save. */
export default function ProductEditor({ query }) {
  const product = query.data;
  const form = useListingForm(product);
  const write = useStaffWrite('staff.editProduct', product, form);
  const { page, anchor, showError, showTop } = useFormScroll();
  const [isAsking, setIsAsking] = useState(false);
  const isRechecked = useWatch({ control: form.control, name: 'checks' }).includes('ingredients');
  const isNewFormula = ({ ingredients }) =>
    product.verified && isAnotherFormula(product.ingredients, ingredients);

  function save({ photos, checks, ...fields }) {
    const changes = Object.entries(fields).filter(([name]) => form.draft.changed.includes(name));
    const badge = isNewFormula(fields) && isRechecked && { verified: true, checks };
    const body = { ...Object.fromEntries(changes), ...badge, version: product.version };
    return write.send(
      { body, photos },
      { message: t('staff.product.saved'), onTaken: showTop, onRefused: showTop },
    );
  }

  const saveOrAsk = (values) => (isNewFormula(values) ? setIsAsking(true) : save(values));
  const footer = (
    <>
      <FormProblems control={form.control} />
      <Button
        title={t('staff.product.save')}
        busy={form.formState.isSubmitting}
        disabled={form.draft.changed.length === 0 || write.isUnderWay}
        onPress={() => form.handleSubmit(saveOrAsk, showError)()}
      />
    </>
  );

  return (
    <Screen title={t('staff.product.title')} backTo="/staff" footer={footer} scrollProps={{ ref: page }}>
      <StaleNotice query={query} />
      <StaffWriteState entry={write.entry} />
      <BadgeCard product={product} />
      <ProductWarnings product={product} />
      <ListingForm form={form} anchor={anchor} imageUrls={product.imageUrls} />
      <ProductHistory productId={product.id} />
      <ConfirmSheet
        visible={isAsking}
        destructive={!isRechecked}
        title={t('staff.recheck.title')}
        message={t('staff.recheck.message')}
        confirmTitle={t(isRechecked ? 'staff.recheck.keep' : 'staff.recheck.withdraw')}
        onConfirm={() => form.handleSubmit(save)()}
        onClose={() => setIsAsking(false)}
      >
        <Checks control={form.control} />
      </ConfirmSheet>
    </Screen>
  );
}
