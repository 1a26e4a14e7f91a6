import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../utils/dates';
import { colors, radii, space, surfaces } from '../../utils/theme';
import Text from '../Text';

/** `isOwnSide` puts the message on the reader's side of the conversation. */
export default function MessageBubble({ author, body, createdAt, isOwnSide }) {
  return (
    <View style={[styles.message, isOwnSide && styles.ownMessage]}>
      <View style={[styles.bubble, isOwnSide ? styles.ownBubble : styles.otherBubble]}>
        <Text selectable color={isOwnSide ? 'onDark' : 'heading'}>
          {body}
        </Text>
      </View>
      <Text variant="captionSmall" style={styles.byline}>
        {author} · {formatDateTime(createdAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: space.xs },
  ownMessage: { alignItems: 'flex-end' },
  bubble: { ...surfaces.card, maxWidth: '82%', paddingHorizontal: space.lg, paddingVertical: space.md },
  ownBubble: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    borderBottomRightRadius: radii.xs,
  },
  otherBubble: { borderBottomLeftRadius: radii.xs },
  byline: { paddingHorizontal: space.xs },
});
