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

/** What the barcode reader made of a request's photos. `reading` is `judgePhotos` of the `query`'s data. */
export default function PhotoCheck({ query, reading }) {
  const { finding, number, barcode } = reading ?? { finding: query.isError ? 'unchecked' : 'checking' };
  const retry = { title: t('common.retry'), busy: query.isFetching, onPress: () => query.refetch() };
  return (
    <Notice
      tone={TONES[finding]}
      icon="barcode-outline"
      message={t(`staff.photoCheck.${finding}`, { number, barcode: barcode && printedBarcode(barcode) })}
      action={finding === 'unchecked' && retry}
    />
  );
}
