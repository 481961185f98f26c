import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { useAppSelector } from '../../store/hooks';
import { selectSavedForm } from '../../store/savedFormsSlice';
import type { JoinedKal } from './kalPermissions';
import { MilestoneSheet } from './MilestoneSheet';
import { getMilestoneFormKey } from './UnpostedMilestone';

interface PostMilestoneButtonProps {
  kal: JoinedKal;
  /** Called when a milestone takes the viewer to 100 %. */
  onFinished: () => void;
}

export function PostMilestoneButton({
  kal,
  onFinished,
}: PostMilestoneButtonProps): ReactElement {
  const { haptics } = useDevice();
  const runVerified = useVerifiedAction();
  const [isOpen, setIsOpen] = useState(false);
  const postLabel = useAppSelector(state =>
    selectSavedForm(state, getMilestoneFormKey(kal.id))
      ? t('Continue your milestone')
      : t('Post a milestone'),
  );

  function handlePosted(percent: number): void {
    setIsOpen(false);
    if (percent === COMPLETE_PERCENT && !kal.membership.completedAt) {
      haptics.trigger('success');
      onFinished();
    }
  }

  const isUpcoming = kal.status === 'upcoming';
  return (
    <>
      <Button
        label={
          isUpcoming
            ? t('Milestones open on {{date}}', {
                date: formatDate(kal.startDate),
              })
            : postLabel
        }
        icon={isUpcoming ? undefined : PlusIcon}
        disabled={isUpcoming}
        onPress={() => runVerified(() => setIsOpen(true))}
      />
      {isOpen && (
        <MilestoneSheet
          kal={kal}
          onPosted={handlePosted}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
