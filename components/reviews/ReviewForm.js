import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';
import { REVIEW_LENGTH } from '../../domain/review';
import { useReviewEditor } from '../../hooks/useReviewEditor';
import { describeError, t } from '../../i18n';
import { showToast } from '../../stores/toast';
import { haptics } from '../../utils/haptics';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import Card from '../Card';
import ConfirmSheet from '../ConfirmSheet';
import Divider from '../Divider';
import FieldError from '../FieldError';
import FormField from '../FormField';
import Notice from '../Notice';
import Screen from '../Screen';
import Text from '../Text';
import ProductHeading from './ProductHeading';
import SkinTypeInput from './SkinTypeInput';
import StarInput from './StarInput';

function confirmation({ status, reply }, action) {
  if (status === 'waiting') return t('reviews.editor.queued');
  if (action === 'delete') return t('reviews.editor.deleted');
  const count = reply?.pointsEarned;
  return count > 0 ? t('reviews.editor.postedWithPoints', { count }) : t('reviews.editor.posted');
}

/** The Review Editor, once the product, the user's `own` review and their draft are known. */
export default function ReviewForm({ product, own, drafts }) {
  const productPath = `/product/${product.id}`;
  const isFocused = useIsFocused();
  const [isDone, setIsDone] = useState(false);
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  const editor = useReviewEditor({
    product,
    own,
    drafts,
    onDone(outcome, action) {
      haptics.success();
      showToast(confirmation(outcome, action));
      setIsDone(true);
    },
  });
  const { control, busyWith, error } = editor;

  // Saving or deleting changes `own` at once, which must not relabel the screen as it closes.
  const [isEditing, setIsEditing] = useState(Boolean(own.review));
  if (!busyWith && !isDone && isEditing !== Boolean(own.review)) setIsEditing(!isEditing);

  // An author who left while the write was under way must not be sent back a second time.
  useEffect(() => {
    if (isDone && isFocused) goBack(productPath);
  }, [isDone, isFocused, productPath]);

  const footer = (
    <>
      <FieldError message={error && describeError(error)} />
      <Button
        title={t(isEditing ? 'reviews.editor.update' : 'reviews.editor.post')}
        busy={busyWith === 'save'}
        disabled={busyWith === 'delete'}
        onPress={editor.save}
      />
    </>
  );

  return (
    <Screen title={t(isEditing ? 'reviews.edit' : 'reviews.write')} backTo={productPath} footer={footer}>
      {own.query.data?.staysHidden && (
        <Notice tone="waiting" icon="eye-off-outline" message={t('reviews.hidden.stays')} />
      )}
      {editor.isFromDraft && (
        <Notice
          icon="document-text-outline"
          message={t('reviews.editor.draft')}
          action={{ title: t('reviews.editor.discardDraft'), onPress: editor.discardDraft }}
        />
      )}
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
      <Controller
        control={control}
        name="skinType"
        render={({ field }) => <SkinTypeInput value={field.value} onChange={field.onChange} />}
      />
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
      <ConfirmSheet
        destructive
        visible={isAskingToDelete}
        title={t('reviews.editor.deleteTitle')}
        message={t('reviews.editor.deleteMessage')}
        confirmTitle={t('common.delete')}
        onConfirm={editor.remove}
        onClose={() => setIsAskingToDelete(false)}
      />
    </Screen>
  );
}
