import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { VERDICTS } from '../../domain/scan';
import { narrowCode } from '../../domain/scannedCode';
import { useIsCramped } from '../../hooks/useLayout';
import { t } from '../../i18n';
import { retryScan, startScan } from '../../services/scanner/currentScan';
import { colors, space } from '../../utils/theme';
import Button from '../Button';
import IconWell from '../IconWell';
import OfflineChip from '../OfflineChip';
import ShopOnlyNotice from '../product/ShopOnlyNotice';
import RequestAction from '../requests/RequestAction';
import Sheet from '../Sheet';
import Text from '../Text';
import ListingChoices from './ListingChoices';
import { OUTCOME_LOOKS } from './outcomeLooks';
import SavedListing from './SavedListing';
import ScannedCode from './ScannedCode';

const CAN_BE_SUBMITTED = ['notFound', 'unreachable', 'unverified'];

/** Every result that is not a Product Detail: not found, couldn't check, two products, or a saved verdict. */
export default function ResultSheet({ scan, result, visible, onDismiss, onClosed }) {
  // A sheet that is leaving keeps what it showed.
  const [shown, setShown] = useState(null);
  if (visible && scan && (shown?.scan !== scan || shown.outcome !== result.outcome))
    setShown({ scan, ...result });
  if (!shown) return <Sheet visible={false} onClosed={onClosed} />;

  const { outcome, listings } = shown;
  const { code, isChecking, hasFailed, products } = shown.scan;
  const isVerdict = VERDICTS.includes(outcome);
  const canRetry = hasFailed && !products;

  const footer = (
    <>
      {canRetry && (
        <Button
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
        compact
        variant="quiet"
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
      {isVerdict ? <SavedListing listing={listings[0]} /> : <Explanation outcome={outcome} />}
      {isVerdict && canRetry && (
        <View style={styles.line}>
          <OfflineChip visible />
          <Text variant="caption" style={styles.fill}>
            {t('scan.sheet.saved.message')}
          </Text>
        </View>
      )}
      {outcome === 'ambiguous' && (
        <ListingChoices listings={listings} onChoose={(key) => startScan(narrowCode(code, key))} />
      )}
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
        !isCramped && <IconWell round size={48} {...OUTCOME_LOOKS[outcome]} />
      )}
      <Text variant="supporting" role="status" style={styles.fill}>
        {t(`scan.sheet.${outcome}.message`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
