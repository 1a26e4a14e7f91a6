import { useState } from 'react';
import { useCities } from '../../hooks/useSellers';
import { t } from '../../i18n';
import { cityTitle, searchCities } from '../../services/map/cities';
import QueryView from '../QueryView';
import Row from '../Row';
import RowGroup from '../RowGroup';
import SearchField from '../SearchField';
import Sheet from '../Sheet';
import Text from '../Text';

const SHOWN = 30;

function CityList({ region, search, onChoose }) {
  return (
    <QueryView compact query={useCities()}>
      {(cities) => {
        const matches = searchCities(cities, { region, search }).slice(0, SHOWN);
        if (matches.length === 0) return <Text variant="supporting">{t('sellers.noCity')}</Text>;
        return (
          <RowGroup>
            {matches.map((city) => (
              <Row
                key={`${city.name} ${city.lat} ${city.lng}`}
                icon="location-outline"
                title={cityTitle(city)}
                onPress={() => onChoose(city)}
              />
            ))}
          </RowGroup>
        );
      }}
    </QueryView>
  );
}

export default function CityPicker({ nearby: { isPicking, setPicking, problem, region, chooseCity } }) {
  const [search, setSearch] = useState('');
  return (
    <Sheet
      visible={isPicking}
      onClose={() => setPicking(false)}
      eyebrow={t('sellers.tabs.near')}
      title={t('sellers.changeCity')}
    >
      {problem && <Text variant="supporting">{t(`sellers.reasons.${problem}`)}</Text>}
      <SearchField label={t('sellers.citySearch')} value={search} onSearch={setSearch} />
      <CityList region={region} search={search} onChoose={chooseCity} />
      <Text variant="captionSmall">{t('sellers.cityCredit')}</Text>
    </Sheet>
  );
}
