import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import Checks from '../../../components/staff/Checks';
import FormProblems from '../../../components/staff/FormProblems';
import ListingForm from '../../../components/staff/ListingForm';
import StaffOnly from '../../../components/staff/StaffOnly';
import StaffWriteState from '../../../components/staff/StaffWriteState';
import Text from '../../../components/Text';
import { useFormScroll } from '../../../hooks/useLayout';
import { useListingForm, useStaffWrite } from '../../../hooks/useStaffProduct';
import { t } from '../../../i18n';
import { goBack } from '../../../utils/navigation';

function NewProduct() {
  const form = useListingForm();
  const write = useStaffWrite('staff.addProduct', {}, form);
  const { page, anchor, showError, showTop } = useFormScroll();
  const verified = useWatch({ control: form.control, name: 'checks' }).length > 0;

  const add = ({ photos, imageUrls, ...fields }) =>
    write.send(
      { name: fields.name, body: { ...fields, verified }, photos },
      {
        message: t('staff.product.added'),
        onTaken: (product) => (product ? router.replace(`/staff/products/${product.id}`) : goBack('/staff')),
        onRefused: showTop,
      },
    );
  const footer = (
    <>
      <FormProblems control={form.control} />
      <Button
        title={t(verified ? 'staff.product.addVerified' : 'staff.product.addUnverified')}
        busy={form.formState.isSubmitting}
        onPress={() => form.handleSubmit(add, showError)()}
      />
    </>
  );

  return (
    <Screen title={t('staff.product.add')} backTo="/staff" footer={footer} scrollProps={{ ref: page }}>
      <StaffWriteState entry={write.entry} />
      <ListingForm form={form} anchor={anchor} />
      <Section card icon="shield-checkmark-outline" title={t('staff.product.badge')}>
        <Text variant="supporting">{t('staff.product.badgeHint')}</Text>
        <Checks control={form.control} />
      </Section>
    </Screen>
  );
}

export default function NewProductScreen() {
  return (
    <StaffOnly>
      <NewProduct />
    </StaffOnly>
  );
}
