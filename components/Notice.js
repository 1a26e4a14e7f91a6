import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useScreen';
import { radii, space, tones } from '../utils/theme';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Icon from './Icon';
import Text from './Text';

const ICONS = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  waiting: 'time-outline',
  progress: 'information-circle-outline',
  done: 'checkmark-circle-outline',
  failed: 'alert-circle-outline',
};

/** A tinted banner. `action`, or each of `actions`, holds a button's props. A failure is read out. */
export default function Notice({ tone = 'neutral', icon, title, message, action, actions, style, children }) {
  const { text, wash, edge } = tones[tone];
  const buttons = (actions ?? [action]).filter(Boolean);
  const isFailure = tone === 'failed';
  useAnnouncement(isFailure ? (message ?? title) : null);

  return (
    <View style={[styles.notice, { backgroundColor: wash, borderColor: edge }, style]}>
      <Icon name={icon ?? ICONS[tone]} color={text} />
      <View style={styles.content}>
        <View role={isFailure ? 'alert' : undefined} style={styles.words}>
          {Boolean(title) && (
            <Text variant="label" color={text}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text variant="note">{message}</Text>}
        </View>
        {children}
        {buttons.length > 0 && (
          <ButtonRow>
            {buttons.map((button) => (
              <Button key={button.title} variant="secondary" compact {...button} />
            ))}
          </ButtonRow>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radii.button, borderWidth: 1 },
  content: { flex: 1, gap: space.sm },
  words: { gap: space.xxs },
});
