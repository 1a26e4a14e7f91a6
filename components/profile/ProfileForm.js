import { useEffect } from 'react';
import { z } from 'zod';
import { DISPLAY_NAME_LIMIT, displayName as nameField } from '../../domain/profile';
import { useSchemaForm } from '../../hooks/useForms';
import { saveName, useShownProfile } from '../../hooks/useProfile';
import { describeError, t } from '../../i18n';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import Card from '../Card';
import FormField from '../FormField';
import Screen from '../Screen';
import UnsavedGuard from '../UnsavedGuard';
import AvatarEditor from './AvatarEditor';
import UnsentChanges from './UnsentChanges';

const formSchema = z.object({ displayName: nameField });

export default function ProfileForm({ user }) {
  const { displayName, avatar, changes } = useShownProfile(user);
  const { control, handleSubmit, setError, formState } = useSchemaForm(formSchema, {
    defaultValues: { displayName },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;

  const submit = handleSubmit(async (values) => {
    if (values.displayName === displayName) return;
    await saveName(values).catch((error) => setError('displayName', { message: describeError(error) }));
  });
  useEffect(() => {
    if (isSubmitSuccessful) goBack('/profile');
  }, [isSubmitSuccessful]);

  return (
    <Screen
      title={t('profile.edit.title')}
      backTo="/profile"
      footer={<Button title={t('common.save')} busy={isSubmitting} onPress={submit} />}
    >
      <AvatarEditor avatar={avatar} />
      <Card>
        <FormField
          control={control}
          name="displayName"
          label={t('profile.edit.name')}
          hint={t('profile.edit.nameHint')}
          limit={DISPLAY_NAME_LIMIT}
          autoCapitalize="words"
          autoComplete="nickname"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      </Card>
      <UnsentChanges entries={changes} />
      <UnsavedGuard when={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </Screen>
  );
}
