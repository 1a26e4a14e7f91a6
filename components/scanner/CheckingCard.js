import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, space } from '../../utils/theme';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';
import SavedListing from './SavedListing';

/** A look-up under way, with the catalog copy's verdict meanwhile. It is no sheet, so the answer need not wait. */
export default function CheckingCard({ code, listing, onCancel }) {
  return (
    <Card>
      {listing && <SavedListing listing={listing} />}
      <View style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <View role="status" style={styles.words}>
          <Text variant="caption">{t(listing ? 'scan.checkingLatest' : 'scan.checking')}</Text>
          <Text variant="code">{code.digits}</Text>
        </View>
        <Button compact variant="secondary" title={t('common.cancel')} onPress={onCancel} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1 },
});
