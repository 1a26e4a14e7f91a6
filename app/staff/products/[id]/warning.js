import { useLocalSearchParams } from 'expo-router';
import EmptyState from '../../../../components/EmptyState';
import Screen from '../../../../components/Screen';
import StaffOnly from '../../../../components/staff/StaffOnly';
import StaffRecord from '../../../../components/staff/StaffRecord';
import WarningForm from '../../../../components/staff/WarningForm';
import { useStaffProduct } from '../../../../hooks/useStaffProduct';
import { t } from '../../../../i18n';

function ProductWarning({ id, warningId, kind, batches = '' }) {
  const query = useStaffProduct(id);
  const warning = query.data?.warnings.find((standing) => standing.id === warningId);
  const title = t(warningId ? 'staff.warning.correctTitle' : 'staff.warning.issueTitle');
  return (
    <StaffRecord query={query} title={title} missingTitle={t('staff.product.missing')}>
      {warningId && !warning ? (
        <Screen title={title} backTo={`/staff/products/${id}`}>
          <EmptyState
            icon="checkmark-done-outline"
            title={t('staff.warning.gone')}
            message={t('staff.warning.goneHint')}
          />
        </Screen>
      ) : (
        <WarningForm
          product={query.data}
          warning={warning}
          suggested={{ kind, batches: String(batches).split(',') }}
        />
      )}
    </StaffRecord>
  );
}

/** Corrects the warning `warningId`, or issues one. `kind` and comma-separated `batches` fill in the form. */
export default function WarningScreen() {
  const { id, warningId, kind, batches } = useLocalSearchParams();
  return (
    <StaffOnly>
      <ProductWarning key={id} id={id} warningId={warningId} kind={kind} batches={batches} />
    </StaffOnly>
  );
}
