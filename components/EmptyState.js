import { StyleSheet, View } from 'react-native';
import { space } from '../utils/theme';
import Button from './Button';
import IconWell from './IconWell';
import Text from './Text';

/** Says why there is nothing here and what to do next. `action` holds a button's props. */
export default function EmptyState({ icon, tone, title, message, action, compact = false, children }) {
  return (
    <View style={[styles.state, compact && styles.compact]}>
      {icon && <IconWell round icon={icon} tone={tone} size={compact ? 48 : 80} style={styles.icon} />}
      <Text variant={compact ? 'serifHeading' : 'serifTitle'} heading={2} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="supporting" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button compact={compact} style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.huge },
  compact: { gap: space.xs, paddingVertical: space.lg },
  icon: { marginBottom: space.sm },
  message: { maxWidth: 340 },
  action: { marginTop: space.md, minWidth: 160 },
});
