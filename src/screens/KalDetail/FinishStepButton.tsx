import type { KalStep } from '@woolgather/domain/kals/records';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePhotoUpload } from '../../components/hooks/usePhotoUpload';
import { getStepLabels } from '../../components/kals/stepLabels';
import { usePostMilestone } from '../../components/kals/usePostMilestone';
import {
  Button,
  IconButton,
  Photo,
  ProgressBar,
  Text,
} from '../../components/ui';
import { useComposerText } from '../../hooks/useComposerText';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t } from '../../i18n';
import type { JoinedKal } from './kalPermissions';

interface FinishStepButtonProps {
  kal: JoinedKal;
  step: KalStep;
  onPosted?: () => void;
}

/** Posts the step's target as a milestone in one tap, with the photo if one was added first. */
export function FinishStepButton({
  kal,
  step,
  onPosted,
}: FinishStepButtonProps): ReactElement {
  const runVerified = useVerifiedAction();
  const postMilestone = usePostMilestone(kal);
  const [photoUrl, setPhotoUrl] = useComposerText(`${step.id}:photoUrl`);
  const upload = usePhotoUpload(photo => setPhotoUrl(photo.url));

  async function finishStep(): Promise<void> {
    if (
      await postMilestone({
        percent: step.targetPercent,
        photoUrl: photoUrl || null,
      })
    ) {
      setPhotoUrl('');
      onPosted?.();
    }
  }

  return (
    <View className="gap-2">
      {photoUrl !== '' && (
        <View className="flex-row items-center gap-3">
          <Photo
            uri={photoUrl}
            label={t('Your photo')}
            className="h-12 w-12 rounded-sm"
          />
          <Text variant="caption" tone="soft" className="flex-1">
            {kal.mystery
              ? t('Covered for makers who aren’t there yet')
              : t('This goes with your milestone')}
          </Text>
          <IconButton
            icon={XIcon}
            size={18}
            tone="soft"
            label={t('Remove the photo')}
            onPress={() => setPhotoUrl('')}
          />
        </View>
      )}
      {upload.isUploading && (
        <ProgressBar percent={upload.percent} label={t('Uploading photo')} />
      )}
      <View className="flex-row items-center gap-2">
        <Button
          label={getStepLabels(kal).finish}
          icon={CheckIcon}
          subjectId={step.id}
          disabled={upload.isUploading}
          className="flex-1"
          onPress={() => runVerified(finishStep)}
        />
        <IconButton
          icon={CameraIcon}
          label={t('Add a photo first')}
          disabled={upload.isUploading}
          onPress={() => runVerified(upload.choosePhoto)}
        />
      </View>
    </View>
  );
}
