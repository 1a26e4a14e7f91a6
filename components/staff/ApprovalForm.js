import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Card from '../Card';
import ChoiceList from '../ChoiceList';
import FormField from '../FormField';
import PhotoCheck from '../requests/PhotoCheck';
import Section from '../Section';
import Text from '../Text';
import PhotoChoice from './PhotoChoice';
import ProductFields from './ProductFields';
import ProductLinker from './ProductLinker';

const COLUMN_WIDTH = 300;

function ReadingChoice({ request, approval: { form, barcode, chooseBarcode } }) {
  const options = [
    { value: request.barcode, label: t('staff.decision.ean8'), hint: t('staff.decision.ean8Hint') },
    { value: request.otherBarcode, label: t('staff.decision.upcE'), hint: t('staff.decision.upcEHint') },
  ];
  return (
    <>
      <Text variant="supporting">{t('staff.decision.reading')}</Text>
      <ChoiceList
        label={t('requests.fields.barcode')}
        options={options}
        value={barcode}
        onChange={chooseBarcode}
        error={form.formState.isSubmitted && !barcode ? t('errors.field.choose') : undefined}
      />
    </>
  );
}

/** A pending request's photos and the listing that it will become: side by side where there is room. */
export default function ApprovalForm({ request, approval }) {
  const { form, photoCheck, finding } = approval;
  return (
    <View style={styles.columns}>
      <Card style={styles.column}>
        <PhotoCheck query={photoCheck} finding={finding} />
        {request.otherBarcode && <ReadingChoice request={request} approval={approval} />}
        <PhotoChoice
          control={form.control}
          urls={request.photoUrls}
          label={t('staff.decision.publish')}
          describe={(number) => t('staff.decision.publishPhoto', { number })}
        />
      </Card>
      <Section card icon="pricetag-outline" title={t('staff.decision.listing')} style={styles.column}>
        <ProductLinker requestId={request.id} approval={approval} />
        <ProductFields form={form} />
        <FormField optional control={form.control} name="note" label={t('staff.decision.note')} />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: COLUMN_WIDTH },
});
