import { StyleSheet, View } from 'react-native';
import { SORTS } from '../../domain/catalog';
import { useCategories } from '../../hooks/useCatalog';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import PageTitle from '../PageTitle';
import Pill from '../Pill';
import PillBar from '../PillBar';
import SearchField from '../SearchField';
import Text from '../Text';
import CategoryGrid from './CategoryGrid';

/** Everything above the product grid. The category tiles make way once the list is narrowed. */
export default function CatalogFilters({ filters, onChange }) {
  const { q, categoryId, verified, sort } = filters;
  const category = useCategories().items.find(({ id }) => id === categoryId);
  const sorts = SORTS.map((value) => ({ value, label: t(`catalog.sorts.${value}`) }));

  return (
    <>
      <PageTitle title={t('catalog.title')} />
      <SearchField
        label={t('catalog.search')}
        value={q}
        maxLength={100}
        onSearch={(text) => onChange({ q: text })}
      />
      {!q && !categoryId && <CategoryGrid onChoose={(id) => onChange({ categoryId: id })} />}
      <View>
        <View style={styles.line}>
          <Text variant="serifHeading" heading={2}>
            {category?.name ?? t(q ? 'catalog.results' : 'catalog.allProducts')}
          </Text>
          <Pill
            label={t('catalog.verifiedOnly')}
            selected={verified}
            onPress={() => onChange({ verified: !verified })}
          />
        </View>
        <View style={styles.line}>
          <PillBar
            wrap
            label={t('catalog.sort')}
            options={sorts}
            value={sort}
            onChange={(value) => onChange({ sort: value })}
          />
          {Boolean(categoryId) && (
            <Pill
              icon="close"
              label={t('catalog.allCategories')}
              onPress={() => onChange({ categoryId: '' })}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
