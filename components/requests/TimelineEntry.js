import { StyleSheet, View } from 'react-native';
import { printedBarcode } from '../../domain/barcode';
import { useCategories } from '../../hooks/useCatalog';
import { t } from '../../i18n';
import { colors, radii, space } from '../../utils/theme';
import IconWell from '../IconWell';
import Text from '../Text';

const countMissing = (list, other) => list.filter((item) => !other.includes(item)).length;

function describeChange({ field: name, from, to }, categories) {
  const field = t(`requests.fields.${name}`);
  if (name === 'ingredients') return t('requests.change.rewritten', { field });
  if (name === 'photoUrls' || name === 'imageUrls') {
    return t('requests.change.photos', {
      field,
      added: countMissing(to, from),
      removed: countMissing(from, to),
    });
  }

  function show(value) {
    if (name === 'categoryId') return categories.find(({ id }) => id === value)?.name;
    return name.startsWith('barcode') ? printedBarcode(value) : value;
  }
  const list = (value) => [value].flat().map(show).join(', ') || t('requests.change.none');
  return t('requests.change.value', { field, from: list(from), to: list(to) });
}

/** One dated entry of a request's timeline or a product's history, joined by a line to the one below. */
export default function TimelineEntry({ icon, tone, title, caption, note, changes, isLast, children }) {
  const categories = useCategories().items;
  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <IconWell round icon={icon} tone={tone} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <View>
          <Text variant="label">{title}</Text>
          <Text variant="caption">{caption}</Text>
        </View>
        {Boolean(note) && (
          <Text selectable variant="note" style={styles.note}>
            {note}
          </Text>
        )}
        {changes.map((change) => (
          <Text key={change.field} variant="caption" color="supporting">
            {describeChange(change, categories)}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: space.xs, backgroundColor: colors.hairline },
  content: { flex: 1, gap: 6 },
  spaced: { paddingBottom: space.lg },
  note: { padding: space.md, borderRadius: radii.md, overflow: 'hidden', backgroundColor: colors.inset },
});
