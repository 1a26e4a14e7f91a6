import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import PendingWrite from '../PendingWrite';
import Text from '../Text';

/** Profile edits that the server does not have yet, each under the name of its field. */
export default function UnsentChanges({ entries }) {
  return entries
    .filter(({ state }) => state !== 'sent')
    .map((entry) => (
      <View key={entry.id} style={styles.change}>
        <Text variant="labelSmall">{t(`profile.changes.${entry.command.split('.')[1]}`)}</Text>
        <PendingWrite entry={entry} />
      </View>
    ));
}

const styles = StyleSheet.create({
  change: { gap: space.xs },
});
