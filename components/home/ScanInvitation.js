import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { radii, space } from '../../utils/theme';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

export default function ScanInvitation() {
  return (
    <Card tone="accent" style={styles.card}>
      <View style={styles.words}>
        <Text variant="eyebrow">{t('home.eyebrow')}</Text>
        <Text variant="serifTitle" heading={1}>
          {t('home.headline')}
        </Text>
        <Text variant="supporting">{t('home.message')}</Text>
      </View>
      <Button title={t('home.scan')} icon="barcode-outline" href="/scan" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, gap: space.lg, borderRadius: radii.xl },
  words: { gap: space.xs },
});
