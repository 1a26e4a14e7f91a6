import { useState } from 'react';
import PagedList from '../../components/PagedList';
import PageTitle from '../../components/PageTitle';
import PillBar from '../../components/PillBar';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import CityPicker from '../../components/sellers/CityPicker';
import NearbyControls from '../../components/sellers/NearbyControls';
import NoSellers from '../../components/sellers/NoSellers';
import SellerCard from '../../components/sellers/SellerCard';
import TabHeader from '../../components/TabHeader';
import { useNearby } from '../../hooks/useNearby';
import { useSellers } from '../../hooks/useSellers';
import { t } from '../../i18n';

export default function SellersScreen() {
  const [tab, setTab] = useState('all');
  const [q, setQ] = useState('');
  const nearby = useNearby(tab === 'near');
  const isNear = nearby.isOpen;
  const needsPlace = isNear && !nearby.place;
  const near = isNear ? { ...nearby.place, radiusKm: nearby.radiusKm } : undefined;
  const query = useSellers({ q, near, enabled: !needsPlace });
  const tabs = ['all', 'near'].map((value) => ({ value, label: t(`sellers.tabs.${value}`) }));

  function chooseTab(value) {
    setTab(value);
    if (value === 'near' && !nearby.place) nearby.locate();
  }

  return (
    <Screen documentTitle={t('sellers.title')} header={<TabHeader />} layout="list">
      <PagedList
        query={query}
        renderItem={(seller) => <SellerCard seller={seller} />}
        header={
          <>
            <PageTitle title={t('sellers.title')} subtitle={t('sellers.subtitle')} />
            <SearchField label={t('sellers.search')} value={q} maxLength={100} onSearch={setQ} />
            {nearby.isOffered && (
              <PillBar
                mode="tabs"
                label={t('sellers.title')}
                options={tabs}
                value={tab}
                onChange={chooseTab}
              />
            )}
            {isNear && <NearbyControls nearby={nearby} />}
          </>
        }
        empty={<NoSellers q={q} nearby={isNear ? nearby : undefined} />}
        {...(needsPlace && !nearby.isLocating && { ListEmptyComponent: null })}
      />
      <CityPicker nearby={nearby} />
    </Screen>
  );
}
