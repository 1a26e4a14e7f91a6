import { StyleSheet, View } from 'react-native';
import { space } from '../utils/theme';
import Button from './Button';
import Card from './Card';
import IconWell from './IconWell';
import Text from './Text';

/** A heading over its content, on the page or in a `card`. `action` holds a quiet button's props. */
export default function Section({ title, icon, action, card = false, style, children }) {
  const Surface = card ? Card : View;
  return (
    <Surface style={[styles.section, style]}>
      <View style={styles.heading}>
        <View style={styles.name}>
          {icon && <IconWell icon={icon} />}
          <Text variant="strong" heading={2} style={styles.title}>
            {title}
          </Text>
        </View>
        {action && <Button variant="quiet" compact style={styles.action} {...action} />}
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
  action: { marginVertical: -space.sm, marginRight: -space.sm },
});
