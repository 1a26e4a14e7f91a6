import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { narrowCode } from '../../domain/scannedCode';
import { LISTED_VERDICTS, headlineOf } from '../../domain/verdict';
import { useIsCramped } from '../../hooks/useLayout';
import { t } from '../../i18n';
import { retryScan, startScan } from '../../services/scanner/currentScan';
import { formatAge } from '../../utils/dates';
import { colors, radii, space } from '../../utils/theme';
import Button from '../Button';
import CapsuleRow from '../CapsuleRow';
import Card from '../Card';
import IconWell from '../IconWell';
import ItemLine from '../ItemLine';
import OfflineChip from '../OfflineChip';
import Picture from '../Picture';
import Result, { ExpiryNotice } from '../product/Result';
import ShopOnlyNotice from '../product/ShopOnlyNotice';
import VerdictBadge, { LOOKS, titleOf } from '../product/VerdictBadge';
import RequestAction from '../requests/RequestAction';
import Sheet from '../Sheet';
import Text from '../Text';
import ScannedCode from './ScannedCode';

const CAN_BE_SUBMITTED = ['notFound', 'unlisted', 'unreachable', 'unverified', 'badgeWithdrawn'];

/** Every result that is not a Product Detail: not found, couldn't check, two products, or a saved verdict. */
export default function ResultSheet({ scan, result, visible, onDismiss, onClosed }) {
  // A sheet that is leaving keeps what it showed.
  const [shown, setShown] = useState(null);
  const showing = JSON.stringify([scan, result]);
  if (visible && scan && shown?.showing !== showing) setShown({ showing, scan, ...result });
  if (!shown) return <Sheet visible={false} onClosed={onClosed} />;

  const { outcome, listings } = shown;
  const { code, isChecking, hasFailed, isAnswered } = shown.scan;
  const isVerdict = LISTED_VERDICTS.includes(outcome);
  const canRetry = hasFailed && !isAnswered;
  const isSettled = isVerdict && !CAN_BE_SUBMITTED.includes(outcome);

  const footer = (
    <>
      {canRetry && (
        <Button
          compact={isVerdict}
          variant="secondary"
          icon="refresh"
          title={t('common.retry')}
          busy={isChecking}
          onPress={retryScan}
        />
      )}
      {CAN_BE_SUBMITTED.includes(outcome) && (
        <RequestAction
          barcode={code.digits}
          symbology={code.symbology}
          product={listings[0]}
          onNavigate={onDismiss}
        />
      )}
      <Button
        compact={!isSettled}
        variant={isSettled ? 'primary' : 'quiet'}
        title={t(outcome === 'loading' ? 'common.cancel' : 'scan.another')}
        onPress={() => onDismiss()}
      />
    </>
  );

  return (
    <Sheet
      visible={visible}
      eyebrow={t('scan.result')}
      title={t(`scan.sheet.${isVerdict ? 'saved' : outcome}.title`)}
      footer={footer}
      onClose={() => onDismiss()}
      onClosed={onClosed}
    >
      {isVerdict ? (
        <Result listing={listings[0]} pack={code.pack} freshness={isChecking ? 'checking' : 'saved'} />
      ) : (
        <Explanation outcome={outcome} />
      )}
      {!isVerdict && <ExpiryNotice pack={code.pack} />}
      {isVerdict && canRetry && (
        <View style={styles.line}>
          <OfflineChip visible />
          <Text variant="caption" style={styles.fill}>
            {t('scan.sheet.saved.message')}
          </Text>
        </View>
      )}
      {outcome === 'ambiguous' &&
        listings.map((listing) => (
          <Choice
            key={listing.barcode}
            listing={listing}
            isSaved={!isAnswered}
            onPress={() => startScan(narrowCode(code, listing.barcode))}
          />
        ))}
      <ScannedCode code={code} />
      <ShopOnlyNotice barcode={code.keys[0]} />
    </Sheet>
  );
}

function Explanation({ outcome }) {
  const isCramped = useIsCramped();
  return (
    <View style={styles.line}>
      {outcome === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        !isCramped && <IconWell round size={48} {...LOOKS[outcome]} />
      )}
      <Text variant="supporting" role="status" style={styles.fill}>
        {t(`scan.sheet.${outcome}.message`)}
      </Text>
    </View>
  );
}

// One of the two products that eight typed digits can mean.
function Choice({ listing, isSaved, onPress }) {
  const { name, brand, imageUrl, asOf } = listing;
  const headline = headlineOf(listing);
  return (
    <Card label={[name, brand, titleOf(headline)].filter(Boolean).join(', ')} haptic={null} onPress={onPress}>
      <ItemLine
        title={name}
        leading={
          <Picture url={imageUrl} thumbnail size={52} radius={radii.md} fallbackIcon="barcode-outline" />
        }
      >
        {Boolean(brand) && <Text variant="caption">{brand}</Text>}
        <CapsuleRow>
          <VerdictBadge headline={headline} />
        </CapsuleRow>
        {isSaved && <Text variant="caption">{t('verdict.freshness.saved', { age: formatAge(asOf) })}</Text>}
      </ItemLine>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
