import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../utils/theme';
import FieldError from './FieldError';
import Icon from './Icon';
import Pressable from './Pressable';
import Text from './Text';

/** One answer out of `options` of `{ value, label, hint?, icon? }`. `error` is a sentence. */
export default function ChoiceList({ label, options, value, onChange, error }) {
  return (
    <View style={styles.list}>
      <View role="radiogroup" aria-label={label} style={styles.list}>
        {options.map((option) => (
          <Choice
            key={String(option.value)}
            option={option}
            isChosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}

function Choice({ option: { label, hint, icon }, isChosen, onPress }) {
  return (
    <Pressable
      role="radio"
      label={label}
      namedByContent
      accessibilityHint={hint}
      checked={isChosen}
      haptic="tick"
      onPress={onPress}
      style={[styles.choice, isChosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={22} color={isChosen ? 'accent' : 'supporting'} />}
      <View style={styles.words}>
        <Text variant="button" color={isChosen ? 'accent' : 'heading'}>
          {label}
        </Text>
        {Boolean(hint) && <Text variant="caption">{hint}</Text>}
      </View>
      <Icon
        name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isChosen ? 'accent' : 'chevron'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  choice: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.accentWash },
  words: { flex: 1 },
});
