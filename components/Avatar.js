import { StyleSheet } from 'react-native';
import { colors, radii } from '../utils/theme';
import Icon from './Icon';
import Picture from './Picture';
import Text from './Text';

const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/)
    .filter((word, position) => position === 0 || !/^\d/.test(word))
    .slice(0, 2)
    .map(([first = '']) => first.toUpperCase())
    .join('');

/** A person's picture, else their initials, else the outline of a guest. */
export default function Avatar({ name, size = 32, ...picture }) {
  const lettering = { fontSize: Math.round(size * 0.38), lineHeight: size };
  const fallback = name ? (
    <Text variant="label" color="accent" allowFontScaling={false} style={lettering}>
      {initialsOf(name)}
    </Text>
  ) : (
    <Icon name="person-outline" size={Math.round(size * 0.52)} />
  );
  return (
    <Picture thumbnail size={size} radius={radii.pill} fallback={fallback} style={styles.disc} {...picture} />
  );
}

const styles = StyleSheet.create({
  disc: { backgroundColor: colors.accentWash, borderWidth: 1, borderColor: colors.accentEdge },
});
