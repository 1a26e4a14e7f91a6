import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../hooks/useLayout';
import { space } from '../utils/theme';
import Pill from './Pill';
import Rail from './Rail';

const ROLES = {
  single: { group: 'radiogroup', pill: 'radio' },
  multiple: { group: 'group', pill: 'checkbox' },
  tabs: { group: 'tablist', pill: 'tab' },
};

/** Pills for `options` of `{ value, label, icon?, count? }`. In `multiple` mode `value` is an array. */
export default function PillBar({ label, options, value, onChange, mode = 'single', wrap = false }) {
  // With large text a tab could lie wholly off the screen, with nothing to hint at it.
  const isWrapped = (useIsCramped() && mode === 'tabs') || wrap;
  const isChosen = (option) => (mode === 'multiple' ? value.includes(option) : value === option);

  function choose(option) {
    if (mode !== 'multiple') onChange(option);
    else onChange(isChosen(option) ? value.filter((other) => other !== option) : [...value, option]);
  }

  const pills = (
    <View role={ROLES[mode].group} aria-label={label} style={[styles.pills, isWrapped && styles.wrap]}>
      {options.map(({ value: option, ...pill }) => (
        <Pill
          key={String(option)}
          role={ROLES[mode].pill}
          selected={isChosen(option)}
          onPress={() => choose(option)}
          {...pill}
        />
      ))}
    </View>
  );
  return isWrapped ? pills : <Rail>{pills}</Rail>;
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', columnGap: space.sm },
  wrap: { maxWidth: '100%', flexWrap: 'wrap' },
});
