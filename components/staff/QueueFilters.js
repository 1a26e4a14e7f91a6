import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCategories } from '../../hooks/useCatalog';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import ChoiceList from '../ChoiceList';
import Pill from '../Pill';
import Rail from '../Rail';
import { describeStatus } from '../requests/RequestStatus';
import Sheet from '../Sheet';

/** The queue's `filters`, as the API takes them. One that is off is left out. */
export default function QueueFilters({ filters, onChange, wrap }) {
  const Line = wrap ? Fragment : Rail;
  const categories = useCategories().items;
  const [isChoosing, setIsChoosing] = useState(false);
  const toggle = (name, value) => onChange({ ...filters, [name]: filters[name] ? undefined : value });
  const options = [
    { value: undefined, label: t('staff.queue.allCategories') },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function chooseCategory(categoryId) {
    onChange({ ...filters, categoryId });
    setIsChoosing(false);
  }

  return (
    <>
      <Line>
        <View style={[styles.pills, wrap && styles.wrap]}>
          <Pill
            icon="funnel-outline"
            label={(options.find(({ value }) => value === filters.categoryId) ?? options[0]).label}
            onPress={() => setIsChoosing(true)}
          />
          <Pill
            label={t('staff.queue.shared')}
            selected={Boolean(filters.shared)}
            onPress={() => toggle('shared', 'true')}
          />
          <Pill
            label={describeStatus('needs_info')}
            selected={Boolean(filters.status)}
            onPress={() => toggle('status', 'needs_info')}
          />
        </View>
      </Line>
      <Sheet visible={isChoosing} title={t('staff.queue.category')} onClose={() => setIsChoosing(false)}>
        <ChoiceList
          label={t('staff.queue.category')}
          options={options}
          value={filters.categoryId}
          onChange={chooseCategory}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
