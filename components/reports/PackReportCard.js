import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { space } from '../../utils/theme';
import Button from '../Button';
import Card from '../Card';
import PendingWrite from '../PendingWrite';
import PhotoGrid from '../requests/PhotoGrid';
import RequestPhoto from '../requests/RequestPhoto';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';

// A pack that staff know is not given the green of "done", since photos cannot vouch for what is inside.
const LOOKS = {
  open: { tone: 'waiting', icon: 'time-outline' },
  genuine: { tone: 'progress', icon: 'information-circle-outline' },
  warned: { tone: 'failed', icon: 'warning-outline' },
  unclear: { tone: 'waiting', icon: 'help-circle-outline' },
};

/** What a shopper said about their pack. */
export function PackFacts({ report }) {
  return (
    <View>
      {['batch', 'boughtAt']
        .filter((fact) => report[fact])
        .map((fact) => (
          <Text key={fact} variant="note">
            {t(`reports.pack.facts.${fact}`, { value: report[fact] })}
          </Text>
        ))}
      {Boolean(report.note) && <Text variant="supporting">{report.note}</Text>}
    </View>
  );
}

/** One of the user's pack reports, with what staff decided or how its `pending` write stands. */
export default function PackReportCard({ report, pending, isOnProduct = false }) {
  const { productId, productName, photoUrls, status, staffNote, createdAt } = report;
  return (
    <Card role="article">
      <View>
        <Text variant="strong">{isOnProduct ? t('reports.pack.yours') : productName}</Text>
        <Text variant="caption">{formatDate(createdAt)}</Text>
      </View>
      {Boolean(status) && (
        <>
          <StatusCapsule {...LOOKS[status]} label={t(`reports.pack.status.${status}`)} />
          <Text variant="supporting">{t(`reports.pack.meaning.${status}`)}</Text>
        </>
      )}
      {Boolean(staffNote) && <Text>{t('reports.pack.staffNote', { note: staffNote })}</Text>}
      {status ? (
        <PhotoGrid urls={photoUrls} columns={4} />
      ) : (
        <View style={styles.photos}>
          {photoUrls.map((photo) => (
            <RequestPhoto key={photo} photo={photo} size={64} />
          ))}
        </View>
      )}
      <PackFacts report={report} />
      <PendingWrite entry={pending} />
      {!isOnProduct && (
        <Button
          compact
          variant="secondary"
          title={t('reports.pack.openProduct')}
          href={`/product/${productId}`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
