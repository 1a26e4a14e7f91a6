import { StyleSheet } from 'react-native';
import { resultOfEntry, soleListing } from '../../domain/scan';
import { codeOfEntry, isNewResult } from '../../domain/scanHistory';
import { headlineOf } from '../../domain/verdict';
import { useListings } from '../../hooks/useVerdicts';
import { t } from '../../i18n';
import { formatAge } from '../../utils/dates';
import { resultHref } from '../../utils/navigation';
import { radii, space } from '../../utils/theme';
import CapsuleRow from '../CapsuleRow';
import Card from '../Card';
import ItemLine from '../ItemLine';
import Picture from '../Picture';
import VerdictBadge, { titleOf } from '../product/VerdictBadge';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';

/** An earlier scan, with the verdict as it stands now. */
export default function HistoryRow({ entry }) {
  const believed = useListings(codeOfEntry(entry).keys);
  const result = believed ? resultOfEntry(entry, believed) : { listings: [] };
  const { outcome, listings } = result;
  const listing = soleListing(result);
  const leading = listing ?? listings.find(({ warnings }) => warnings.length > 0);
  const headline = leading ? headlineOf(leading) : outcome;

  const title = listing?.name ?? entry.name ?? entry.digits;
  const when = t(entry.isWaiting ? 'scan.history.waiting' : 'scan.history.scanned', {
    age: formatAge(entry.scannedAt),
  });
  const news = Boolean(outcome) && isNewResult(entry, outcome) && t('scan.history.unseen');
  const label = [title, headline && titleOf(headline), news, when].filter(Boolean).join(', ');

  return (
    <Card label={label} href={resultHref(entry, result)} style={styles.row}>
      <ItemLine
        title={title}
        leading={
          <Picture
            url={listing?.imageUrl}
            thumbnail
            size={60}
            radius={radii.md}
            fallbackIcon="barcode-outline"
          />
        }
      >
        <CapsuleRow>
          <VerdictBadge headline={headline} />
          {news && <StatusCapsule tone="ink" icon="notifications" label={news} />}
        </CapsuleRow>
        <Text variant="caption">{when}</Text>
      </ItemLine>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
});
