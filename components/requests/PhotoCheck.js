import { printedBarcode } from '../../domain/barcode';
import { t } from '../../i18n';
import Notice from '../Notice';

const TONES = {
  checking: 'neutral',
  confirmed: 'done',
  mismatch: 'failed',
  unreadable: 'waiting',
  unchecked: 'waiting',
};

/** What the barcode reader made of a request's photos. `finding` is `judgePhotos` of the `query`'s data. */
export default function PhotoCheck({ query, finding }) {
  const { verdict, number, barcode } = finding ?? { verdict: query.isError ? 'unchecked' : 'checking' };
  const retry = { title: t('common.retry'), busy: query.isFetching, onPress: () => query.refetch() };
  return (
    <Notice
      tone={TONES[verdict]}
      icon="barcode-outline"
      message={t(`staff.photoCheck.${verdict}`, { number, barcode: barcode && printedBarcode(barcode) })}
      action={verdict === 'unchecked' && retry}
    />
  );
}
