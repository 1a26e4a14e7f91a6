import { useLocalSearchParams } from 'expo-router';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import SellerProfile from '../../../components/sellers/SellerProfile';
import StaffOnly from '../../../components/staff/StaffOnly';
import StaffRecord from '../../../components/staff/StaffRecord';
import { useStaffSeller } from '../../../hooks/useReports';
import { t } from '../../../i18n';
import { formatDate } from '../../../utils/dates';

function Seller({ id }) {
  const query = useStaffSeller(id);
  const seller = query.data;
  return (
    <StaffRecord query={query} title={t('sellers.seller')} missingTitle={t('sellers.gone')}>
      <Screen title={t('sellers.seller')} backTo="/staff">
        {Boolean(seller?.hiddenAt) && (
          <Notice
            tone="failed"
            icon="eye-off-outline"
            message={t('reports.queue.hiddenSeller', { date: formatDate(seller.hiddenAt) })}
          />
        )}
        <SellerProfile seller={seller} />
      </Screen>
    </StaffRecord>
  );
}

export default function StaffSellerScreen() {
  const { id } = useLocalSearchParams();
  return (
    <StaffOnly>
      <Seller id={id} />
    </StaffOnly>
  );
}
