import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../utils/theme';
import Card from './Card';
import Divider from './Divider';
import Text from './Text';

const ICON_COLUMN = 56;

/** Rows in one card, with rules between them, under an optional eyebrow. */
export default function RowGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {Boolean(title) && (
        <Text variant="eyebrow" heading={2} style={styles.title}>
          {title}
        </Text>
      )}
      <Card padded={false}>
        {Children.toArray(children).map((row, position) => (
          <Fragment key={row.key}>
            {position > 0 && <Divider style={{ marginLeft: row.props.icon ? ICON_COLUMN : space.lg }} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  title: { paddingHorizontal: space.xs, paddingTop: space.xs },
});
