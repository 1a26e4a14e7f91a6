import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, space } from '../../utils/theme';
import Button from '../Button';
import Card from '../Card';
import Result from '../product/Result';
import Text from '../Text';

/** A look-up under way, with what the device knows meanwhile. A sheet would have to close before the answer could open. */
export default function CheckingCard({ code, listing, onCancel }) {
  return (
    <View style={styles.stack}>
      {listing && <Result listing={listing} pack={code.pack} freshness="checking" />}
      <Card style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <View role="status" style={styles.words}>
          <Text variant="caption">{t('scan.checking')}</Text>
          <Text variant="code">{code.digits}</Text>
        </View>
        <Button compact variant="secondary" title={t('common.cancel')} onPress={onCancel} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  progress: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1 },
});
