import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { countCharacters } from '../domain/fields';
import { t } from '../i18n';
import { space } from '../utils/theme';
import FieldError from './FieldError';
import InputBox from './InputBox';
import Text from './Text';

/**
 * A labelled input; other props go to the TextInput. `error` is a sentence.
 * `limit` shows a counter and cuts nothing off, so that pasted text is never lost.
 */
export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  optional,
  limit,
  value,
  style,
  inputStyle,
  ...input
}) {
  const noteId = useId();
  const length = countCharacters(value ?? '');
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <View style={styles.line}>
          <Text variant="labelSmall" style={styles.fill}>
            {label}
          </Text>
          {optional && <Text variant="caption">{t('common.optional')}</Text>}
        </View>
      )}
      <InputBox
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error || hint}
        invalid={Boolean(error)}
        value={value}
        style={inputStyle}
        {...input}
      />
      {Boolean(error || hint || limit) && (
        <View style={styles.line}>
          <View style={styles.fill}>
            <FieldError id={noteId} message={error} />
            {!error && Boolean(hint) && (
              <Text id={noteId} variant="caption">
                {hint}
              </Text>
            )}
          </View>
          {Boolean(limit) && (
            <Text variant="caption" color={length > limit ? 'danger' : 'meta'}>
              {t('common.counter', { length, limit })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', gap: space.md },
  fill: { flex: 1 },
});
