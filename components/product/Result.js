import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { hasExpired } from '../../domain/gs1';
import { CHECKS, WITHDRAWAL_REASONS } from '../../domain/product';
import { shownVerdict } from '../../domain/verdict';
import { useIsCramped } from '../../hooks/useLayout';
import { t } from '../../i18n';
import { formatAge, formatDate, today } from '../../utils/dates';
import { colors, radii, space, tones } from '../../utils/theme';
import Card from '../Card';
import Icon from '../Icon';
import Notice from '../Notice';
import Picture from '../Picture';
import Pressable from '../Pressable';
import Text from '../Text';
import { LOOKS, titleOf } from './VerdictBadge';
import WarningCard from './WarningCard';

const PICTURE_SIZE = 104;

// A badge claims only what was recorded about it.
function describeBadge({ decidedAt, badgeSource }) {
  if (!decidedAt) return t('verdict.badges.undated');
  const source = ['staff', 'import'].includes(badgeSource) ? badgeSource : 'unrecorded';
  return t(`verdict.badges.${source}`, { date: formatDate(decidedAt) });
}

function wordingOf(listing) {
  const { decidedAt, reason, warnings } = listing;
  const verdict = shownVerdict(listing);
  const isWarned = warnings.length > 0;
  const wording = { ...LOOKS[verdict], title: titleOf(verdict) };

  if (verdict === 'badgeWithdrawn') {
    const advice = t(`verdict.reasons.${WITHDRAWAL_REASONS.includes(reason) ? reason : 'other'}`);
    return {
      ...wording,
      summary: t('verdict.summaries.badgeWithdrawn', { date: formatDate(decidedAt) }),
      advice,
    };
  }
  return {
    ...wording,
    // Under a warning, nothing may look or read like an all-clear.
    ...(isWarned &&
      verdict === 'verified' && {
        tone: 'neutral',
        icon: 'document-text',
        title: t('verdict.badgeUnderWarning'),
      }),
    summary: verdict === 'verified' ? describeBadge(listing) : t(`verdict.summaries.${verdict}`),
    advice: t(`verdict.advice.${isWarned ? 'warned' : verdict}`),
  };
}

function Checks({ checks }) {
  return (
    <View style={styles.checks}>
      <Text variant="labelSmall" style={styles.whole}>
        {t('verdict.compared')}
      </Text>
      {CHECKS.filter((check) => checks.includes(check)).map((check) => (
        <View key={check} style={styles.line}>
          <Icon name="checkmark" size={16} color="supporting" />
          <Text variant="caption" color="body">
            {t(`verdict.checks.${check}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Freshness({ freshness, asOf }) {
  const isChecking = freshness === 'checking';
  return (
    <View style={styles.line}>
      {isChecking ? (
        <ActivityIndicator aria-hidden size={16} color={colors.accent} />
      ) : (
        <Icon name={freshness === 'saved' ? 'time-outline' : 'sync-outline'} size={16} color="meta" />
      )}
      <Text variant={freshness === 'confirmed' ? 'caption' : 'labelSmall'} style={styles.fill}>
        {t(`verdict.freshness.${freshness}`, { age: formatAge(asOf) })}
      </Text>
    </View>
  );
}

/** What a 2D code says against the pack in hand. Nothing shows until its date has passed. */
export function ExpiryNotice({ pack }) {
  if (!pack || !hasExpired(pack, today())) return null;
  const message = t('verdict.pack.expiredOn', { date: formatDate(pack.expiresOn) });
  return <Notice tone="failed" icon="hourglass" title={t('verdict.pack.expired')} message={message} />;
}

/**
 * The answer to a scan, to be read at arm's length: any warnings, then the verdict with the product's name, brand and
 * picture. `freshness` is `confirmed`, `checking` or `saved`. `product` fills in what the listing lacks.
 */
export default function Result({ listing, product, pack, freshness, onOpenPicture }) {
  const isCramped = useIsCramped();
  const { tone, icon, title, summary, advice } = wordingOf(listing);
  const { name, brand } = product ?? listing;
  const imageUrl = product ? product.imageUrls[0] : listing.imageUrl;
  const picture = (
    <Picture
      url={imageUrl}
      fit="contain"
      size={PICTURE_SIZE}
      radius={radii.md}
      fallbackIcon="flask-outline"
    />
  );
  const isWarned = listing.warnings.length > 0;

  return (
    <>
      {listing.warnings.map((warning) => (
        <WarningCard key={warning.id} warning={warning} name={name} batch={pack?.batch} />
      ))}
      <ExpiryNotice pack={pack} />
      <Card padded={false} style={{ borderColor: tones[tone].edge }}>
        <View role="status" style={[styles.band, { backgroundColor: tones[tone].wash }]}>
          <View style={[styles.disc, { backgroundColor: tones[tone].text }]}>
            <Icon name={icon} size={28} color="onDark" />
          </View>
          <View style={styles.fill}>
            <Text variant={isWarned ? 'strong' : 'title'} color={tones[tone].text} heading={2}>
              {title}
            </Text>
            <Text variant="note">{summary}</Text>
          </View>
        </View>
        <View style={styles.body}>
          <View style={[styles.identity, isCramped && styles.stacked]}>
            {Boolean(imageUrl) &&
              (onOpenPicture ? (
                <Pressable label={t('product.enlarge')} onPress={onOpenPicture}>
                  {picture}
                </Pressable>
              ) : (
                picture
              ))}
            <View style={[styles.names, !isCramped && styles.fill]}>
              {Boolean(brand) && <Text variant="eyebrow">{brand}</Text>}
              <Text
                variant={name.length > (imageUrl ? 32 : 56) ? 'serifHeading' : 'serifTitle'}
                heading={2}
                selectable
              >
                {name}
              </Text>
            </View>
          </View>
          <Text variant="note" color="supporting">
            {advice}
          </Text>
          {listing.verdict === 'verified' && listing.checks?.length > 0 && <Checks checks={listing.checks} />}
          {Boolean(listing.asOf) && <Freshness freshness={freshness} asOf={listing.asOf} />}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  disc: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  body: { gap: space.md, padding: space.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  names: { gap: space.xs },
  checks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  whole: { width: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
});
