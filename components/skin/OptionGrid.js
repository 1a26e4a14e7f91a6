import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useLayout';
import { colors, radii, space, surfaces } from '../../utils/theme';
import Icon from '../Icon';
import Pressable from '../Pressable';
import Text from '../Text';

/** Any number of answers out of `options` of `{ value, label, icon }`, as tiles in two columns. */
export default function OptionGrid({ label, options, value, onChange }) {
  const isCramped = useIsCramped();
  const toggle = (option) =>
    onChange(value.includes(option) ? value.filter((other) => other !== option) : [...value, option]);

  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isChosen = value.includes(option.value);
        return (
          <Pressable
            key={option.value}
            role="checkbox"
            label={option.label}
            checked={isChosen}
            haptic="tick"
            onPress={() => toggle(option.value)}
            style={[styles.tile, isCramped && styles.wide, isChosen && styles.chosen]}
          >
            <Icon name={option.icon} size={28} color={isChosen ? 'accent' : 'supporting'} />
            <Text variant="label" align="center" color={isChosen ? 'accent' : 'heading'}>
              {option.label}
            </Text>
            <View style={styles.mark}>
              <Icon name={isChosen ? 'checkbox' : 'square-outline'} color={isChosen ? 'accent' : 'chevron'} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    ...surfaces.card,
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.lg,
    borderRadius: radii.button,
    borderWidth: 2,
  },
  wide: { flexBasis: '100%' },
  chosen: { borderColor: colors.primary, backgroundColor: colors.accentWash },
  mark: { position: 'absolute', top: space.sm, right: space.sm },
});
