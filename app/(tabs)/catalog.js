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
import { useOpeningParam } from '../../hooks/useScreen';
import { t } from '../../i18n';

function Catalog({ sort }) {
  const [filters, setFilters] = useState({ q: '', categoryId: '', verified: true, sort });
  const change = (changes) => setFilters((current) => ({ ...current, ...changes }));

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

export default function CatalogScreen() {
  const { value: sort, opening } = useOpeningParam('sort');
  return <Catalog key={opening} sort={SORTS.includes(sort) ? sort : 'new'} />;
}
