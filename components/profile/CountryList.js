import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useScreenPadding } from '../../hooks/useLayout';
import { t } from '../../i18n';
import { countryName, findCountries } from '../../utils/countries';
import { keyboardScrolling } from '../../utils/focus';
import { sizes, space } from '../../utils/theme';
import Divider from '../Divider';
import EmptyState from '../EmptyState';
import Icon from '../Icon';
import Pressable from '../Pressable';
import SearchField from '../SearchField';
import Text from '../Text';

function Country({ code, isChosen, onChoose }) {
  return (
    <Pressable
      role="radio"
      label={countryName(code)}
      checked={isChosen}
      haptic="tick"
      onPress={() => onChoose(code)}
      style={styles.country}
    >
      <Text
        variant={isChosen ? 'strong' : 'body'}
        color={isChosen ? 'accent' : 'heading'}
        style={styles.name}
      >
        {countryName(code)}
      </Text>
      {isChosen && <Icon name="checkmark-circle" size={22} />}
    </Pressable>
  );
}

/** Every country, searchable, with the chosen one first. */
export default function CountryList({ chosen, onChoose }) {
  const padding = useScreenPadding();
  const [query, setQuery] = useState('');
  const found = findCountries(query);
  const codes = [...found.filter((code) => code === chosen), ...found.filter((code) => code !== chosen)];

  return (
    <FlatList
      data={codes}
      keyExtractor={(code) => code}
      renderItem={({ item }) => <Country code={item} isChosen={item === chosen} onChoose={onChoose} />}
      initialNumToRender={16}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text variant="supporting">{t('profile.region.reason')}</Text>
          <SearchField label={t('profile.region.search')} value={query} onSearch={setQuery} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          compact
          icon="globe-outline"
          title={t('profile.region.none')}
          message={t('profile.region.noneHint')}
        />
      }
      keyboardShouldPersistTaps="handled"
      {...keyboardScrolling(padding)}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.sm },
  country: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
  },
  name: { flex: 1 },
});
