import Screen from '../../components/Screen';
import StaffOnly from '../../components/staff/StaffOnly';
import StaffQueues from '../../components/staff/StaffQueues';
import TabHeader from '../../components/TabHeader';
import { t } from '../../i18n';

export default function StaffScreen() {
  return (
    <StaffOnly header={<TabHeader />}>
      <Screen title={t('staff.title')} header={<TabHeader />} layout="list">
        <StaffQueues />
      </Screen>
    </StaffOnly>
  );
}
