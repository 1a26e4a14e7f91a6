import { DISPLAY_NAME_LIMIT } from '../../domain/profile';
import { useProfileForm } from '../../hooks/useProfile';
import { describeError, t } from '../../i18n';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import DraftNotice from '../DraftNotice';
import FormField from '../FormField';
import Notice from '../Notice';
import Screen from '../Screen';
import AvatarEditor from './AvatarEditor';

const leave = () => goBack('/profile');

export default function ProfileForm({ user }) {
  const { nameForm, photoForm, nameRefusal, avatar, hasUnsaved, saving, discard } = useProfileForm(user);
  const save = nameForm.handleSubmit((name) =>
    saving.mutate(name, { onSuccess: (isSaved) => isSaved && leave() }),
  );

  return (
    <Screen
      title={t('profile.edit.title')}
      backTo="/profile"
      footer={
        <ButtonRow>
          {hasUnsaved && (
            <Button
              grow
              variant="secondary"
              title={t('common.discard')}
              onPress={() => discard().then(leave)}
            />
          )}
          <Button grow title={t('common.save')} busy={saving.isPending || saving.data} onPress={save} />
        </ButtonRow>
      }
    >
      <DraftNotice form={nameForm.draft.isRestored ? nameForm : photoForm} onDiscard={discard} />
      <AvatarEditor avatar={avatar} onChange={(photo) => photoForm.setValue('photo', photo)} />
      <Card>
        <FormField
          control={nameForm.control}
          name="displayName"
          label={t('profile.edit.name')}
          hint={t('profile.edit.nameHint')}
          limit={DISPLAY_NAME_LIMIT}
          autoCapitalize="words"
          autoComplete="nickname"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={save}
          {...(nameRefusal && { error: describeError(nameRefusal) })}
        />
      </Card>
      {saving.error && <Notice tone="failed" message={describeError(saving.error)} />}
    </Screen>
  );
}
