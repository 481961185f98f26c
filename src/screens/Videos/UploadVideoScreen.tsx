import type { Clip } from '@woolgather/domain/videos/records';
import {
  MAX_CAPTION_LENGTH,
  videoDetailsSchema,
} from '@woolgather/domain/videos/requests';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Button,
  FormTextField,
  Header,
  ScrollScreen,
  Text,
  useFormGuard,
  useSchemaForm,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useUpload } from '../../hooks/useUpload';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useCreateVideoMutation } from '../../services/videoEndpoints';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ClipPlayer } from './ClipPlayer';
import { UploadStatus } from './UploadStatus';
import { useClipPicker } from './useClipPicker';

export function UploadVideoScreen({
  route,
  navigation,
}: ScreenProps<'UploadVideo'>): ReactElement {
  const { clip } = route.params;
  const { replaceScreen } = useCloseScreen();
  const [videoId] = useState(() => createUuid());
  const { upload, retryUpload } = useUpload<Clip>(clip, {
    params: { kind: 'clip' },
  });
  const replaceClip = useClipPicker(newClip =>
    navigation.setParams({ clip: newClip }),
  );
  const form = useSchemaForm(videoDetailsSchema, { caption: '' });
  const allowLeaving = useFormGuard('video', form, true);
  const [createVideo] = useCreateVideoMutation();
  const { submitForm, isSubmitting } = useSubmit(form, async ({ caption }) => {
    if (upload.status === 'uploaded') {
      await createVideo({
        id: videoId,
        url: upload.result.url,
        caption,
      }).unwrap();
      allowLeaving();
      replaceScreen('VideoDetail', { videoId });
    }
  });

  return (
    <ScrollScreen
      header={<Header title={t('Upload video')} variant="close" />}
      footer={
        <Button
          label={t('Publish')}
          disabled={upload.status !== 'uploaded'}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <View className="gap-3">
        <View className="h-72 overflow-hidden rounded-lg">
          <ThemeProvider preference="dark">
            <ClipPlayer key={clip.uri} uri={clip.uri} isMuted />
          </ThemeProvider>
        </View>
        <UploadStatus
          upload={upload}
          onRetry={retryUpload}
          onReplace={replaceClip}
        />
      </View>
      <FormTextField
        control={form.control}
        name="caption"
        label={t('Caption')}
        placeholder={t('What are you making?')}
        optional
        multiline
        maxCharacters={MAX_CAPTION_LENGTH}
      />
      <Text variant="caption" tone="soft">
        {t(
          'We remove the location from your video before anyone else sees it.',
        )}
      </Text>
    </ScrollScreen>
  );
}
