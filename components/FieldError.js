import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useScreen';
import { space } from '../utils/theme';
import Icon from './Icon';
import Text from './Text';

/** The sentence under a field that says what is wrong with it; nothing when there is none. */
export default function FieldError({ message, id }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
      <Text id={id} variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: space.xs },
  icon: { marginTop: 1 },
  message: { flex: 1 },
});
