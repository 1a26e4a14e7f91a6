import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Button from '../Button';
import AppleButton from './AppleButton';

const GoogleButton = (props) => <Button variant="secondary" icon="logo-google" {...props} />;
const BUTTONS = { google: GoogleButton, apple: AppleButton };

export default function ProviderButtons({ providers, busyProvider, disabled, onChoose }) {
  return (
    <View style={styles.buttons}>
      {providers.map((provider) => {
        const ProviderButton = BUTTONS[provider];
        return (
          <ProviderButton
            key={provider}
            title={t(`auth.${provider}`)}
            busy={provider === busyProvider}
            disabled={disabled || Boolean(busyProvider && provider !== busyProvider)}
            onPress={() => onChoose(provider)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
});
