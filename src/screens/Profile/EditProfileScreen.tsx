import {
  MAX_BIO_LENGTH,
  updateProfileSchema,
} from '@woolgather/domain/users/requests';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { usePhotoUpload } from '../../components/hooks/usePhotoUpload';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Avatar,
  Button,
  ErrorText,
  FormTextField,
  Header,
  ScrollScreen,
  useChangedValues,
  useFormGuard,
  useSchemaForm,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { useUpdateProfileMutation } from '../../services/userEndpoints';

export function EditProfileScreen(): ReactElement {
  const { closeScreen } = useCloseScreen();
  const { username, bio, avatarUrl } = useViewer();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useSchemaForm(updateProfileSchema, { bio, avatarUrl });
  const avatar = useController({ control: form.control, name: 'avatarUrl' });
  const { choosePhoto, isUploading } = usePhotoUpload(photo =>
    avatar.field.onChange(photo.url),
  );
  const allowLeaving = useFormGuard('profile', form);
  const pickChanges = useChangedValues(form);
  const { submitForm, isSubmitting } = useSubmit(form, async values => {
    await updateProfile(pickChanges(values)).unwrap();
    allowLeaving();
    closeScreen();
  });

  return (
    <ScrollScreen
      header={<Header title={t('Edit profile')} />}
      footer={
        <Button
          label={t('Save')}
          disabled={isUploading}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <View className="items-center gap-1 pt-2">
        <Avatar
          user={{ username, avatarUrl: avatar.field.value ?? null }}
          size={104}
        />
        <View className="flex-row flex-wrap justify-center">
          <Button
            label={avatar.field.value ? t('Change photo') : t('Add a photo')}
            variant="link"
            size="small"
            loading={isUploading}
            onPress={choosePhoto}
          />
          {avatar.field.value && (
            <Button
              label={t('Remove photo')}
              variant="ghost"
              size="small"
              onPress={() => avatar.field.onChange(null)}
            />
          )}
        </View>
        <ErrorText message={avatar.fieldState.error?.message} />
      </View>
      <FormTextField
        control={form.control}
        name="bio"
        label={t('Bio')}
        placeholder={t('What do you love to make?')}
        optional
        multiline
        maxCharacters={MAX_BIO_LENGTH}
      />
    </ScrollScreen>
  );
}
