import { useEffect, useRef, useState } from 'react';
import { t } from '../i18n';
import Icon from './Icon';
import IconButton from './IconButton';
import InputBox from './InputBox';

const PAUSE_MS = 250;

/** Reports the trimmed text to `onSearch` once typing pauses. Changing `value` from outside replaces the text. */
export default function SearchField({ label, value, onSearch, placeholder = label, ...input }) {
  const [text, setText] = useState(value);
  const [reported, setReported] = useState(value);
  const [seenValue, setSeenValue] = useState(value);
  const timer = useRef(null);

  if (value !== seenValue) {
    setSeenValue(value);
    if (value !== reported) {
      setReported(value);
      setText(value);
    }
  }
  useEffect(() => () => clearTimeout(timer.current), []);

  function search(next) {
    clearTimeout(timer.current);
    setReported(next.trim());
    onSearch(next.trim());
  }

  function type(next) {
    setText(next);
    clearTimeout(timer.current);
    if (next === '') search(next);
    else timer.current = setTimeout(() => search(next), PAUSE_MS);
  }

  const clearButton = (
    <IconButton
      icon="close-circle"
      size={36}
      color="chevron"
      label={t('common.clearSearch')}
      onPress={() => type('')}
    />
  );

  return (
    <InputBox
      quiet
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={text}
      onChangeText={type}
      onSubmitEditing={() => search(text)}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search" size={18} color="meta" />}
      trailing={text ? clearButton : null}
      {...input}
    />
  );
}
