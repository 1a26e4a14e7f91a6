import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme';
import Text from '../Text';
import RequestPhoto from './RequestPhoto';

const THUMBNAIL = 52;

/** The top line of a request's card: its first photo, name and `caption`, then any `children`. */
export default function RequestHeading({ photo, name, caption, children }) {
  return (
    <View style={styles.heading}>
      <RequestPhoto photo={photo} size={THUMBNAIL} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
});
