import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shownWarning } from '../../domain/verdict';
import { BATCH_LENGTH_LIMIT, coversBatch } from '../../domain/warning';
import { useAnnouncement } from '../../hooks/useScreen';
import { t } from '../../i18n';
import { isSafeLink, openLink } from '../../services/links';
import { formatDate } from '../../utils/dates';
import { colors, space, tones } from '../../utils/theme';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';
import TextField from '../TextField';
import { LOOKS, titleOf } from './VerdictBadge';

const BATCHES_SHOWN = 8;

function Batches({ batches }) {
  const [isWhole, setIsWhole] = useState(batches.length <= BATCHES_SHOWN);
  const shown = isWhole ? batches : [...batches.slice(0, BATCHES_SHOWN), '…'];
  const count = batches.length;
  return (
    <>
      <Text variant="label" selectable>
        {t('verdict.warnings.batches', { count, batches: shown.join(', ') })}
      </Text>
      {!isWhole && (
        <Button
          compact
          variant="secondary"
          title={t('verdict.warnings.allBatches', { count })}
          onPress={() => setIsWhole(true)}
        />
      )}
    </>
  );
}

// A 2D code on the pack gives the `scannedBatch`, until the shopper types another.
function BatchCheck({ warning, scannedBatch = '' }) {
  const [typed, setTyped] = useState(null);
  const batch = (typed ?? scannedBatch).trim();
  const isListed = Boolean(batch) && coversBatch(warning, batch);
  const listed = warning.kind === 'recall' ? 'batchListed' : 'batchWarned';
  const finding = batch && t(`verdict.warnings.${isListed ? listed : 'batchNotListed'}`, { batch });
  useAnnouncement(isListed ? finding : null);

  return (
    <>
      <View role="status" style={[styles.line, !finding && styles.silent]}>
        {isListed && <Icon name="alert-circle" color="danger" />}
        {Boolean(finding) && (
          <Text
            variant={isListed ? 'strong' : 'note'}
            color={isListed ? 'danger' : 'heading'}
            style={styles.fill}
          >
            {finding}
          </Text>
        )}
      </View>
      <TextField
        label={t('verdict.warnings.batchLabel')}
        hint={t('verdict.warnings.batchHint')}
        value={typed ?? scannedBatch}
        onChangeText={setTyped}
        maxLength={BATCH_LENGTH_LIMIT}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}

/** A recall, counterfeit or safety warning on the product called `name`. */
export default function WarningCard({ warning, name, batch }) {
  const { text, batches, sourceUrl, issuedAt } = warning;
  const kind = shownWarning(warning);
  return (
    <Card padded={false} style={styles.card}>
      <View role="alert" style={styles.band}>
        <Icon name={LOOKS[kind].icon} size={32} color="onDark" />
        <View style={styles.fill}>
          <Text variant="title" color="onDark" heading={2}>
            {titleOf(kind)}
          </Text>
          <Text variant="label" color="onDark">
            {t(`verdict.warnings.orders.${kind}`)}
          </Text>
        </View>
      </View>
      <View style={styles.body}>
        {Boolean(name) && (
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
        )}
        <Text variant="note" selectable>
          {text}
        </Text>
        {batches.length > 0 && <Batches batches={batches} />}
        {batches.length > 0 && <BatchCheck warning={warning} scannedBatch={batch} />}
        <View style={styles.line}>
          <Text variant="caption" style={styles.fill}>
            {t('verdict.warnings.issued', { date: formatDate(issuedAt) })}
          </Text>
          {Boolean(sourceUrl) && isSafeLink(sourceUrl) && (
            <Button
              compact
              role="link"
              variant="quiet"
              icon="open-outline"
              title={t('verdict.warnings.source')}
              onPress={() => openLink(sourceUrl)}
              style={styles.source}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.danger },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: tones.alarm.wash,
  },
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  // A screen reader hears of changes only in a region that was there before them.
  silent: { position: 'absolute' },
  fill: { flex: 1 },
  source: { marginVertical: -space.sm, marginRight: -space.sm },
});
