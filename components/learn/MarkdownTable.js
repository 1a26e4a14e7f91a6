import { ScrollView, StyleSheet, View } from 'react-native';
import { keyboardScrolling } from '../../utils/focus';
import { colors, radii, space } from '../../utils/theme';
import Text from '../Text';
import MarkdownText from './MarkdownText';

const COLUMN_WIDTH = 96;

function TableRow({ cells, isHeader }) {
  return (
    <View role="row" style={[styles.row, isHeader ? styles.header : styles.ruled]}>
      {cells.map(({ tokens, align }, index) => (
        <View key={index} role={isHeader ? 'columnheader' : 'cell'} style={styles.cell}>
          <Text variant={isHeader ? 'label' : 'supporting'} align={align}>
            <MarkdownText tokens={tokens} />
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A table that fills the page's width, and scrolls sideways when it has too many columns for it. */
export default function MarkdownTable({ header, rows }) {
  return (
    <ScrollView horizontal {...keyboardScrolling()} style={styles.frame} contentContainerStyle={styles.fill}>
      <View role="table" style={[styles.fill, { width: header.length * COLUMN_WIDTH }]}>
        <TableRow isHeader cells={header} />
        {rows.map((cells, index) => (
          <TableRow key={index} cells={cells} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderColor: colors.inset, borderRadius: radii.md },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.inset },
  ruled: { borderTopWidth: 1, borderTopColor: colors.inset },
  cell: { flex: 1, padding: space.sm },
});
