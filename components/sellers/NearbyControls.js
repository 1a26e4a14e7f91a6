import { RADII_KM } from '../../domain/seller';
import { t } from '../../i18n';
import { cityTitle } from '../../services/map/cities';
import Notice from '../Notice';
import PillBar from '../PillBar';

function describePlace({ isLocating, city, place }) {
  if (isLocating) return t('sellers.locating');
  if (city) return t('sellers.aroundCity', { city: cityTitle(city) });
  return t(place ? 'sellers.aroundYou' : 'sellers.needsPlace');
}

export default function NearbyControls({ nearby }) {
  const { place, city, problem, isLocating, radiusKm, setRadiusKm, setPicking, locate } = nearby;
  const pickCity = { title: t('sellers.changeCity'), onPress: () => setPicking(true) };
  const findMe = {
    title: t(place && !city ? 'sellers.updateLocation' : 'sellers.useLocation'),
    onPress: locate,
  };
  const radii = RADII_KM.map((km) => ({ value: km, label: t('sellers.distance', { km }) }));

  return (
    <>
      <Notice
        tone="accent"
        icon="navigate-outline"
        title={describePlace(nearby)}
        message={problem && t(`sellers.reasons.${problem}`)}
        actions={isLocating ? [pickCity] : [pickCity, findMe]}
      />
      {place && (
        <PillBar label={t('sellers.radius')} options={radii} value={radiusKm} onChange={setRadiusKm} />
      )}
    </>
  );
}
