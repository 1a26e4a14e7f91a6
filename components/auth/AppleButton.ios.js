import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../utils/theme';

/** Apple's own button, which App Review expects. It writes its own title and has no disabled state. */
export default function AppleButton({ busy, disabled, onPress }) {
  return (
    <View style={(busy || disabled) && styles.inert}>
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={AppleAuthenticationButtonStyle.BLACK}
        cornerRadius={radii.button}
        style={styles.button}
        onPress={() => busy || disabled || onPress()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: sizes.control },
  inert: { opacity: 0.45, pointerEvents: 'none' },
});
