import { useController } from 'react-hook-form';
import { printedBarcode } from '../../domain/barcode';
import { keysOfRequest } from '../../domain/request';
import { useIsDesk } from '../../hooks/useLayout';
import { t } from '../../i18n';
import Card from '../Card';
import FormField from '../FormField';
import Section from '../Section';
import Checks from './Checks';
import PhotoCheck from './PhotoCheck';
import PhotoChoice from './PhotoChoice';
import ProductAlerts from './ProductAlerts';
import ProductFields from './ProductFields';
import ProductLinker from './ProductLinker';
import ReadingChoice from './ReadingChoice';

/** A pending request's photos and the listing that it will become. At a desk, photos and ticks have their own panes. */
export default function ApprovalForm({ request, approval, anchor }) {
  const { form, photoCheck, reading, holder } = approval;
  const { field: barcode, fieldState } = useController({ control: form.control, name: 'barcode' });
  const isDesk = useIsDesk();
  return (
    <>
      {holder && <ProductAlerts product={holder} />}
      {!isDesk && (
        <Card>
          <PhotoCheck query={photoCheck} reading={reading} />
          <PhotoChoice
            control={form.control}
            urls={request.photoUrls}
            label={t('staff.decision.publish')}
            describe={(number) => t('staff.decision.publishPhoto', { number })}
          />
        </Card>
      )}
      {request.otherBarcode && (
        <Card ref={anchor('barcode')}>
          <ReadingChoice
            digits={printedBarcode(request.barcode)}
            keys={keysOfRequest(request)}
            value={barcode.value}
            onChange={barcode.onChange}
            error={fieldState.error && t('errors.field.choose')}
          />
        </Card>
      )}
      <Section card icon="pricetag-outline" title={t('staff.decision.listing')}>
        <ProductLinker requestId={request.id} approval={approval} />
        <ProductFields form={form} anchor={anchor} />
        {!isDesk && <Checks control={form.control} />}
        <FormField optional control={form.control} name="note" label={t('staff.fields.note')} />
      </Section>
    </>
  );
}
