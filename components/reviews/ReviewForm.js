import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Controller, useController } from 'react-hook-form';
import { z } from 'zod';
import { REVIEW_LENGTH, reviewFields } from '../../domain/review';
import { useDraftForm } from '../../hooks/useForms';
import { conflictOf, deleteReview, saveReview } from '../../hooks/useOwnReviews';
import { useSkinTypes } from '../../hooks/useSkinProfile';
import { describeError, t } from '../../i18n';
import { showToast } from '../../stores/toast';
import { haptics } from '../../utils/haptics';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import Card from '../Card';
import Checkbox from '../Checkbox';
import Divider from '../Divider';
import DraftNotice from '../DraftNotice';
import FieldError from '../FieldError';
import FormField from '../FormField';
import Notice from '../Notice';
import PillBar from '../PillBar';
import Screen from '../Screen';
import Section from '../Section';
import StandingNotice from '../staffUsers/StandingNotice';
import Text from '../Text';
import { DeleteReviewSheet } from './OwnReview';
import ProductHeading from './ProductHeading';
import ReviewConflict from './ReviewConflict';
import StarInput from './StarInput';

const formSchema = z.object(reviewFields);

const valuesOf = ({ stars = null, text = '', skinType = null, isSensitive = false }) => ({
  stars,
  text,
  skinType,
  isSensitive,
});

function confirmation({ status, reply }, action) {
  if (status === 'waiting') return t('reviews.editor.queued');
  if (action === 'delete') return t('reviews.editor.deleted');
  if (reply.status === 'hidden') return t('reviews.held.toast');
  const count = reply.pointsEarned;
  return count > 0 ? t('reviews.editor.postedWithPoints', { count }) : t('reviews.editor.posted');
}

/** The Review Editor, once the product and the user's `own` review (from `useOwnReview`) are known. */
export default function ReviewForm({ product, own }) {
  const productPath = `/product/${product.id}`;
  const form = useDraftForm(formSchema, { name: `review/${product.id}`, start: valuesOf(own.review ?? {}) });
  const isFocused = useIsFocused();
  const [busyWith, setBusyWith] = useState(null);
  const [error, setError] = useState(null);
  const [isDone, setIsDone] = useState(false);
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  const { control } = form;

  // Another device may have saved before this one's write arrived, or while its draft was being typed.
  const isDraftBehind = !own.pending && !isDone && 'text' in form.draft.conflicts;
  const conflict = conflictOf(own.pending) ?? (isDraftBehind && { review: own.review });

  // Saving or deleting changes `own` at once, which must not relabel the screen as it closes.
  const [isEditing, setIsEditing] = useState(Boolean(own.review));
  if (!busyWith && !isDone && isEditing !== Boolean(own.review)) setIsEditing(!isEditing);

  // An author who left while the write was under way must not be sent back a second time.
  useEffect(() => {
    if (isDone && isFocused) goBack(productPath);
  }, [isDone, isFocused, productPath]);

  async function run(action, queue) {
    setBusyWith(action);
    setError(null);
    try {
      const ending = await (await queue()).outcome;
      if (ending.status === 'failed') throw ending.error;
      if (action === 'delete') form.draft.discard();
      haptics.success();
      showToast(confirmation(ending, action));
      setIsDone(true);
    } catch (failure) {
      setError(failure);
    }
    setBusyWith(null);
  }

  const save = form.handleSubmit((values) =>
    run('save', () => saveReview(form, { product, values, replaces: own.replaces })),
  );

  const footer = (
    <>
      <FieldError message={error && describeError(error)} />
      <Button
        title={t(isEditing ? 'reviews.editor.update' : 'reviews.editor.post')}
        busy={busyWith === 'save'}
        disabled={busyWith === 'delete'}
        onPress={save}
      />
    </>
  );

  return (
    <Screen title={t(isEditing ? 'reviews.edit' : 'reviews.write')} backTo={productPath} footer={footer}>
      <StandingNotice />
      {own.query.data?.staysHidden && (
        <Notice tone="waiting" icon="eye-off-outline" message={t('reviews.hidden.stays')} />
      )}
      {conflict && (
        <ReviewConflict review={conflict.review} message={conflict.review && t('reviews.conflict.draft')} />
      )}
      <DraftNotice form={form} />
      <Card>
        <ProductHeading product={product} />
        <Divider />
        <Controller
          control={control}
          name="stars"
          render={({ field, fieldState }) => (
            <StarInput value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
          )}
        />
        <FormField
          multiline
          control={control}
          name="text"
          label={t('reviews.editor.text')}
          placeholder={t('reviews.editor.placeholder')}
          hint={t('reviews.editor.hint', { count: REVIEW_LENGTH.min })}
          limit={REVIEW_LENGTH.max}
        />
      </Card>
      <SkinFields control={control} />
      <Text variant="caption" align="center">
        {t('reviews.editor.public')}
      </Text>
      <Button compact variant="quiet" title={t('reports.standards.title')} href="/standards" />
      {isEditing && (
        <Button
          variant="danger"
          icon="trash-outline"
          title={t('reviews.editor.delete')}
          busy={busyWith === 'delete'}
          onPress={() => setIsAskingToDelete(true)}
        />
      )}
      <DeleteReviewSheet
        visible={isAskingToDelete}
        onConfirm={() => run('delete', () => deleteReview(product, own.replaces))}
        onClose={() => setIsAskingToDelete(false)}
      />
    </Screen>
  );
}

// Nothing is chosen for the author, whatever their private skin profile says.
function SkinFields({ control }) {
  const { field: skinType } = useController({ control, name: 'skinType' });
  const { field: isSensitive } = useController({ control, name: 'isSensitive' });
  const options = [
    { value: null, label: t('reviews.editor.skinNone') },
    ...useSkinTypes().skinTypes.map((value) => ({ value, label: t(`reviews.skin.${value}`) })),
  ];
  return (
    <Section card icon="water-outline" title={t('reviews.editor.skinTitle')}>
      <Text variant="caption">{t('reviews.editor.skinHint')}</Text>
      <PillBar
        wrap
        label={t('reviews.editor.skinTitle')}
        options={options}
        value={skinType.value}
        onChange={skinType.onChange}
      />
      <Checkbox
        label={t('reviews.editor.sensitive')}
        checked={isSensitive.value}
        onChange={isSensitive.onChange}
      />
    </Section>
  );
}
