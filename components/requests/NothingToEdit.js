import { t } from '../../i18n';
import { goBack } from '../../utils/navigation';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

export default function NothingToEdit({ title }) {
  return (
    <Screen title={title} backTo="/requests">
      <EmptyState
        icon="checkmark-done-outline"
        title={t('requests.form.gone')}
        message={t('requests.form.goneHint')}
        action={{ title: t('common.done'), onPress: () => goBack('/requests') }}
      />
    </Screen>
  );
}
