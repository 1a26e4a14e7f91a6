import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { PACK_LIMITS, REPORT_NOTE_LIMIT, packFields } from '../../domain/report';
import { REQUEST_PHOTO_LIMIT, photoList } from '../../domain/request';
import { useDraftForm } from '../../hooks/useForms';
import { filledSlots, usePhotoSlots } from '../../hooks/usePhotos';
import { describeError, t } from '../../i18n';
import { showToast } from '../../stores/toast';
import { haptics } from '../../utils/haptics';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import Card from '../Card';
import DraftNotice from '../DraftNotice';
import FieldError from '../FieldError';
import FormField from '../FormField';
import PhotoSlots from '../requests/PhotoSlots';
import ProductHeading from '../reviews/ProductHeading';
import Screen from '../Screen';
import StandingNotice from '../staffUsers/StandingNotice';
import Text from '../Text';

const formSchema = z.object({
  photos: filledSlots.pipe(photoList(z.string())),
  ...packFields,
});

/** "My pack looks different": photos, the batch and where the pack was bought. */
export default function PackForm({ product, batch = '' }) {
  const productPath = `/product/${product.id}`;
  const start = {
    photos: Array(REQUEST_PHOTO_LIMIT).fill(null),
    batch: batch.slice(0, PACK_LIMITS.batch),
    boughtAt: '',
    note: '',
  };
  const form = useDraftForm(formSchema, { name: `pack/${product.id}`, start, emptiesOnQueue: true });
  const slots = usePhotoSlots({ form });
  const [error, setError] = useState(null);
  const [isDone, setIsDone] = useState(false);
  const isFocused = useIsFocused();
  const { control } = form;

  useEffect(() => {
    if (isDone && isFocused) goBack(productPath);
  }, [isDone, isFocused, productPath]);

  // Photos can take long to go up, so the form closes at once and Product Detail shows how they are getting on.
  async function send(values) {
    try {
      const { outcome } = await form.queue('pack.report', {
        productId: product.id,
        productName: product.name,
        ...values,
      });
      haptics.success();
      setIsDone(true);
      outcome.then(({ status }) => status === 'sent' && showToast(t('reports.pack.sent')));
    } catch (failure) {
      setError(failure);
    }
  }

  const footer = (
    <>
      <FieldError message={error && describeError(error)} />
      <Button
        title={t('reports.pack.send')}
        busy={form.formState.isSubmitting || isDone}
        disabled={slots.isBusy}
        onPress={form.handleSubmit(send)}
      />
    </>
  );

  return (
    <Screen title={t('reports.pack.action')} backTo={productPath} footer={footer}>
      <StandingNotice />
      <DraftNotice form={form} onDiscard={() => Promise.all([slots.deleteFiles(), form.draft.discard()])} />
      <Card>
        <ProductHeading product={product} />
        <Text variant="supporting">{t('reports.pack.intro')}</Text>
      </Card>
      <PhotoSlots control={control} slots={slots} hint={t('reports.pack.private')} />
      <Card>
        <FormField
          control={control}
          name="boughtAt"
          label={t('reports.pack.boughtAt')}
          placeholder={t('reports.pack.boughtAtPlaceholder')}
        />
        <FormField
          optional
          control={control}
          name="batch"
          label={t('reports.pack.batch')}
          hint={t('reports.pack.batchHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField
          optional
          multiline
          control={control}
          name="note"
          label={t('reports.pack.note')}
          limit={REPORT_NOTE_LIMIT}
        />
      </Card>
    </Screen>
  );
}
