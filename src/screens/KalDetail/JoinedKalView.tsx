import { MAX_UNREAD_COUNT } from '@woolgather/domain/chat/threads';
import { MAX_KAL_STEPS } from '@woolgather/domain/kals/requests';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getStepLabels } from '../../components/kals/stepLabels';
import {
  Column,
  Screen,
  SegmentedControl,
  type Option,
} from '../../components/ui';
import { t } from '../../i18n';
import type { KalSection } from '../Kals/routes';
import { ChatSection } from './ChatSection';
import { Confetti } from './Confetti';
import { FinishedSection } from './FinishedSection';
import { useKalPermissions, type JoinedKal } from './kalPermissions';
import { KalTopBar } from './KalTopBar';
import { PostMilestoneButton } from './PostMilestoneButton';
import { PreviewNotice } from './PreviewNotice';
import { ProgressSection } from './ProgressSection';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { AddStepButtons, ScheduleSection } from './ScheduleSection';
import { UnpostedMilestone } from './UnpostedMilestone';

function createSectionOptions(
  kal: JoinedKal,
  section: KalSection,
): Option<KalSection>[] {
  const { unreadCount } = kal.membership;
  const unread =
    unreadCount < MAX_UNREAD_COUNT ? unreadCount : `${MAX_UNREAD_COUNT - 1}+`;
  return [
    { value: 'progress', label: t('Progress') },
    { value: 'schedule', label: getStepLabels(kal).list },
    {
      value: 'chat',
      label:
        unreadCount > 0 && section !== 'chat'
          ? t('Chat · {{unread}}', { unread })
          : t('Chat'),
    },
    { value: 'finished', label: t('Finished') },
  ];
}

/** Bursts each time `isFinished` turns true. */
function FinishCelebration({
  isFinished,
}: {
  isFinished: boolean;
}): ReactElement | null {
  const [hasCelebrated, setHasCelebrated] = useState(isFinished);
  if (hasCelebrated && !isFinished) {
    setHasCelebrated(false);
  }
  return isFinished && !hasCelebrated ? (
    <Confetti onEnd={() => setHasCelebrated(true)} />
  ) : null;
}

interface JoinedKalViewProps {
  kal: JoinedKal;
  section: KalSection;
  onChangeSection: (section: KalSection) => void;
}

export function JoinedKalView({
  kal,
  section,
  onChangeSection,
}: JoinedKalViewProps): ReactElement {
  const { canWrite, canEdit } = useKalPermissions(kal);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isWritingMessage = section === 'chat' && isKeyboardVisible;
  const previewNotice = kal.previewStepId !== undefined && (
    <PreviewNotice kal={kal} />
  );
  const readOnlyNotice =
    previewNotice || (!canWrite && <ReadOnlyNotice kal={kal} />);
  const footers: Partial<Record<KalSection, ReactNode>> = {
    progress: canWrite ? (
      <PostMilestoneButton kal={kal} />
    ) : (
      <>
        {readOnlyNotice}
        {!previewNotice && <UnpostedMilestone kalId={kal.id} />}
      </>
    ),
    schedule:
      canEdit && kal.steps.length < MAX_KAL_STEPS ? (
        <AddStepButtons kal={kal} />
      ) : (
        previewNotice
      ),
    finished: previewNotice,
  };

  return (
    <Screen header={<KalTopBar kal={kal} />} footer={footers[section]}>
      {!isWritingMessage && (
        <Column className="px-4 pb-3">
          <SegmentedControl
            label={t('KAL sections')}
            options={createSectionOptions(kal, section)}
            value={section}
            onChange={onChangeSection}
          />
        </Column>
      )}
      {section === 'progress' && <ProgressSection kal={kal} />}
      {section === 'schedule' && <ScheduleSection kal={kal} />}
      {section === 'chat' && (
        <ChatSection kal={kal} readOnlyNotice={readOnlyNotice} />
      )}
      {section === 'finished' && <FinishedSection kal={kal} />}
      <FinishCelebration
        key={kal.previewStepId}
        isFinished={kal.membership.completedAt !== null}
      />
    </Screen>
  );
}
