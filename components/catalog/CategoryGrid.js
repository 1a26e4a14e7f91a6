import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_KINDS } from '../../domain/product';
import { useCategories } from '../../hooks/useCatalog';
import { useIsCramped } from '../../hooks/useLayout';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Button from '../Button';
import Card from '../Card';
import IconWell from '../IconWell';
import Text from '../Text';

const ICONS = {
  skincare: 'water-outline',
  supplement: 'nutrition-outline',
  treatment: 'sparkles-outline',
  other: 'grid-outline',
};
const SHOWN_OF_A_KIND = 6;

/** The categories as tiles, under a heading for each kind that has any. */
export default function CategoryGrid({ onChoose }) {
  const { items } = useCategories();
  const [isExpanded, setExpanded] = useState(false);
  const tile = [styles.tile, useIsCramped() && styles.wide];
  const groups = CATEGORY_KINDS.map((kind) => ({
    kind,
    categories: items.filter((category) => category.kind === kind),
  }));
  const hasMore = !isExpanded && groups.some(({ categories }) => categories.length > SHOWN_OF_A_KIND);

  return (
    <>
      {groups
        .filter(({ categories }) => categories.length > 0)
        .map(({ kind, categories }) => (
          <View key={kind} style={styles.group}>
            <Text variant="eyebrow" heading={2}>
              {t(`catalog.kinds.${kind}`)}
            </Text>
            <View style={styles.tiles}>
              {categories.slice(0, isExpanded ? undefined : SHOWN_OF_A_KIND).map(({ id, name }) => (
                <Card key={id} row label={name} onPress={() => onChoose(id)} style={tile}>
                  <IconWell icon={ICONS[kind]} />
                  <Text variant="label" color="heading" style={styles.name}>
                    {name}
                  </Text>
                </Card>
              ))}
            </View>
          </View>
        ))}
      {hasMore && (
        <Button
          compact
          variant="quiet"
          title={t('catalog.moreCategories', { count: items.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexBasis: '40%', flexGrow: 1, padding: 10, gap: space.sm },
  wide: { flexBasis: '100%' },
  name: { flex: 1 },
});
