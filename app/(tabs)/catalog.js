import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import CatalogFilters from '../../components/catalog/CatalogFilters';
import NoProducts from '../../components/catalog/NoProducts';
import ProductCard from '../../components/catalog/ProductCard';
import ProductCardSkeleton from '../../components/catalog/ProductCardSkeleton';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { SORTS } from '../../domain/catalog';
import { useCatalog } from '../../hooks/useCatalog';
import { useGridColumns } from '../../hooks/useLayout';
import { t } from '../../i18n';

export default function CatalogScreen() {
  // The sort is in the address, so that Home's rails can open the list in their own order.
  const { sort } = useLocalSearchParams();
  const [narrowing, setNarrowing] = useState({ q: '', categoryId: '', verified: true });
  const filters = { ...narrowing, sort: SORTS.includes(sort) ? sort : 'new' };

  function change({ sort: newSort, ...changes }) {
    if (newSort) router.setParams({ sort: newSort });
    setNarrowing((current) => ({ ...current, ...changes }));
  }

  return (
    <Screen documentTitle={t('catalog.title')} header={<TabHeader />} layout="list">
      <PagedList
        query={useCatalog(filters)}
        columns={useGridColumns()}
        renderItem={(product) => <ProductCard product={product} />}
        header={<CatalogFilters filters={filters} onChange={change} />}
        skeleton={<ProductCardSkeleton />}
        empty={<NoProducts filters={filters} onChange={change} />}
      />
    </Screen>
  );
}
