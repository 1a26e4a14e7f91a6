import CountryList from '../../components/profile/CountryList';
import Screen from '../../components/Screen';
import { useAction } from '../../hooks/useApi';
import { useRegion } from '../../hooks/useConfig';
import { saveRegion } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { toastError } from '../../stores/toast';
import { goBack } from '../../utils/navigation';

export default function RegionScreen() {
  const region = useRegion();
  const saving = useAction(saveRegion);

  function choose(code) {
    saving.mutate(code, {
      onSuccess: () => goBack('/profile'),
      onError: toastError,
    });
  }

  return (
    <Screen title={t('profile.region.title')} backTo="/profile" layout="list">
      <CountryList chosen={region} onChoose={choose} />
    </Screen>
  );
}
