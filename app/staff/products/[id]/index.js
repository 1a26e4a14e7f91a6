import { useLocalSearchParams } from 'expo-router';
import ProductEditor from '../../../../components/staff/ProductEditor';
import StaffOnly from '../../../../components/staff/StaffOnly';
import StaffRecord from '../../../../components/staff/StaffRecord';
import { useStaffProduct } from '../../../../hooks/useStaffProduct';
import { t } from '../../../../i18n';

function StaffProduct({ id }) {
  const query = useStaffProduct(id);
  return (
    <StaffRecord query={query} title={t('staff.product.title')} missingTitle={t('staff.product.missing')}>
      <ProductEditor query={query} />
    </StaffRecord>
  );
}

export default function StaffProductScreen() {
  const { id } = useLocalSearchParams();
  return (
    <StaffOnly>
      <StaffProduct key={id} id={id} />
    </StaffOnly>
  );
}
