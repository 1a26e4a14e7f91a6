import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { space, tones } from '../../utils/theme';
import Icon from '../Icon';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';

/** Each verdict, warning and outcome of a scan has its own glyph and word as well as its colour. */
export const LOOKS = {
  verified: { tone: 'done', icon: 'shield-checkmark' },
  wasVerified: { tone: 'neutral', icon: 'time' },
  unverified: { tone: 'waiting', icon: 'help-circle' },
  badgeWithdrawn: { tone: 'failed', icon: 'close-circle' },
  withdrawn: { tone: 'failed', icon: 'remove-circle' },
  unlisted: { tone: 'waiting', icon: 'trash-bin' },
  unknown: { tone: 'neutral', icon: 'ellipsis-horizontal-circle' },
  ambiguous: { tone: 'accent', icon: 'git-branch-outline' },
  notFound: { tone: 'progress', icon: 'search' },
  unreachable: { tone: 'neutral', icon: 'cloud-offline-outline' },
  recall: { tone: 'alarm', icon: 'hand-left' },
  batchRecall: { tone: 'alarm', icon: 'hand-left' },
  counterfeit: { tone: 'alarm', icon: 'copy' },
  safety: { tone: 'alarm', icon: 'warning' },
};

export const titleOf = (headline) => t(`verdict.titles.${headline}`);

/**
 * A key of `LOOKS` as a capsule or, with `plain`, as a line small enough for a card. A warning is always a capsule.
 * With no `headline` yet, it keeps its room.
 *
 *     <VerdictBadge headline={headlineOf(listing)} />
 */
export default function VerdictBadge({ headline, plain = false }) {
  if (!headline) return <View style={styles.line} />;
  const { icon, tone } = LOOKS[headline];
  if (!plain || tone === 'alarm') return <StatusCapsule icon={icon} tone={tone} label={titleOf(headline)} />;
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={tones[tone].text} />
      <Text variant="badge" color={tones[tone].text} style={styles.words}>
        {titleOf(headline)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 16, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
