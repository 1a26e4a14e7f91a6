import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Button from '../Button';

const LOOKS = {
  google: { variant: 'secondary', icon: 'logo-google' },
  apple: { variant: 'ink', icon: 'logo-apple' },
};

export default function ProviderButtons({ providers, busyProvider, disabled, onChoose }) {
  return (
    <View style={styles.buttons}>
      {providers.map((provider) => (
        <Button
          key={provider}
          title={t(`auth.${provider}`)}
          busy={provider === busyProvider}
          disabled={disabled || Boolean(busyProvider && provider !== busyProvider)}
          onPress={() => onChoose(provider)}
          {...LOOKS[provider]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
});
