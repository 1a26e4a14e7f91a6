import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, radii, space, tones } from '../../utils/theme';
import Icon from '../Icon';
import Text from '../Text';

const DOT = 26;
// Three labels share one line, and the timeline below says the same at full size.
const LABEL_SCALE = 1.6;
const SENT = { label: 'steps.sent', icon: 'checkmark', fill: colors.primary };
const REVIEWED = { label: 'steps.review', icon: 'checkmark', fill: colors.primary };
const UNDECIDED = { label: 'steps.decision' };

// A step is reached when it has a fill.
const STEPS = {
  pending: [SENT, { label: 'steps.review', icon: 'hourglass-outline', fill: tones.waiting.text }, UNDECIDED],
  needs_info: [SENT, { label: 'steps.reply', icon: 'help', fill: tones.progress.text }, UNDECIDED],
  approved: [SENT, REVIEWED, { label: 'steps.decision', icon: 'checkmark', fill: tones.done.text }],
  rejected: [SENT, REVIEWED, { label: 'steps.decision', icon: 'close', fill: tones.failed.text }],
};

function Link({ leadsTo, isShown }) {
  return <View style={[styles.link, isShown && (leadsTo.fill ? styles.travelled : styles.ahead)]} />;
}

export default function StepTracker({ status }) {
  const steps = STEPS[status];
  const current = steps.findLastIndex((step) => step.fill);
  const spoken = t('requests.steps.label', {
    number: current + 1,
    step: t(`requests.${steps[current].label}`),
  });

  return (
    <View accessible role="img" aria-label={spoken} style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step.label} style={styles.step}>
          <View style={styles.track}>
            <Link leadsTo={step} isShown={index > 0} />
            <View style={[styles.dot, step.fill && { backgroundColor: step.fill, borderColor: step.fill }]}>
              {step.icon && <Icon name={step.icon} size={15} color="onDark" />}
            </View>
            <Link leadsTo={steps[index + 1]} isShown={index < steps.length - 1} />
          </View>
          <Text
            variant={index === current ? 'labelSmall' : 'caption'}
            align="center"
            maxFontSizeMultiplier={LABEL_SCALE}
          >
            {t(`requests.${step.label}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', paddingTop: space.xs },
  step: { flex: 1, gap: space.sm },
  track: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, height: 2 },
  travelled: { backgroundColor: colors.primary },
  ahead: { backgroundColor: colors.hairline },
  dot: {
    width: DOT,
    height: DOT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
});
