import { StyleSheet, View } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { t } from '../../i18n';
import { isSafeLink, openLink } from '../../services/links';
import { space } from '../../utils/theme';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';

/** The operator's own banner, from the remote config. Scanner, Face Analysis and Staff screens never show it. */
export default function AdBanner() {
  const { adTitle, adText, adLink } = useConfig();
  if (!adTitle && !adText) return null;
  const link = isSafeLink(adLink) && {
    label: [t('ads.label'), adTitle, adText].join(', '),
    onPress: () => openLink(adLink),
  };

  return (
    <Card row tone="neutral" {...link}>
      <View style={styles.words}>
        <Text variant="eyebrow">{t('ads.label')}</Text>
        {Boolean(adTitle) && <Text variant="serifHeading">{adTitle}</Text>}
        {Boolean(adText) && <Text variant="note">{adText}</Text>}
      </View>
      {link && <Icon name="chevron-forward" color="chevron" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: space.xs },
});
