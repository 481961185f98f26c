import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/ui';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { useAppSelector } from '../../store/hooks';
import { selectSavedForm } from '../../store/savedFormsSlice';
import type { JoinedKal } from './kalPermissions';
import { MilestoneSheet } from './MilestoneSheet';
import { getMilestoneFormKey } from './UnpostedMilestone';

export function PostMilestoneButton({ kal }: { kal: JoinedKal }): ReactElement {
  const runVerified = useVerifiedAction();
  const [isOpen, setIsOpen] = useState(false);
  const postLabel = useAppSelector(state =>
    selectSavedForm(state, getMilestoneFormKey(kal.id))
      ? t('Continue your milestone')
      : t('Post a milestone'),
  );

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
        variant={kal.steps.length > 0 ? 'secondary' : undefined}
        disabled={isUpcoming}
        onPress={() => runVerified(() => setIsOpen(true))}
      />
      {isOpen && <MilestoneSheet kal={kal} onClose={() => setIsOpen(false)} />}
    </>
  );
}
