import { MAX_UNREAD_COUNT } from '@woolgather/domain/chat/threads';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ChatView } from '../../components/chat/ChatView';
import {
  Column,
  Divider,
  Screen,
  SegmentedControl,
  type Option,
} from '../../components/ui';
import { useResponsive } from '../../hooks/useResponsive';
import { formatNumber, t } from '../../i18n';
import type { KalSection } from '../Kals/routes';
import { Confetti } from './Confetti';
import { FinishedSection } from './FinishedSection';
import { KalHeading } from './KalHeading';
import { useKalPermissions, type JoinedKal } from './kalPermissions';
import { KalTopBar } from './KalTopBar';
import { PostMilestoneButton } from './PostMilestoneButton';
import { ProgressSection } from './ProgressSection';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { UnpostedMilestone } from './UnpostedMilestone';

const MIN_HEIGHT_FOR_HEADING = 700;

function createSectionOptions(
  { membership: { unreadCount }, finisherCount }: JoinedKal,
  section: KalSection,
): Option<KalSection>[] {
  const unread =
    unreadCount < MAX_UNREAD_COUNT ? unreadCount : `${MAX_UNREAD_COUNT - 1}+`;
  return [
    { value: 'progress', label: t('Progress') },
    {
      value: 'chat',
      label:
        unreadCount > 0 && section !== 'chat'
          ? t('Chat · {{unread}}', { unread })
          : t('Chat'),
    },
    {
      value: 'finished',
      label:
        finisherCount > 0
          ? t('Finished · {{total}}', { total: formatNumber(finisherCount) })
          : t('Finished'),
    },
  ];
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
  const { height } = useWindowDimensions();
  const { hasLargeText } = useResponsive();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [isCelebrating, setIsCelebrating] = useState(false);
  const thread = useMemo(
    () => ({ kind: 'kal' as const, id: kal.id }),
    [kal.id],
  );
  const isCompact =
    height < MIN_HEIGHT_FOR_HEADING ||
    hasLargeText ||
    (section === 'chat' && isKeyboardVisible);
  const readOnlyNotice = canWrite ? undefined : <ReadOnlyNotice kal={kal} />;

  return (
    <Screen
      header={<KalTopBar kal={kal} showsName={isCompact} />}
      footer={
        section === 'progress' &&
        (readOnlyNotice ? (
          <>
            {readOnlyNotice}
            <UnpostedMilestone kalId={kal.id} />
          </>
        ) : (
          <PostMilestoneButton
            kal={kal}
            onFinished={() => setIsCelebrating(true)}
          />
        ))
      }
    >
      <Column className="gap-3 px-4 pb-3">
        {!isCompact && <KalHeading kal={kal} />}
        <SegmentedControl
          label={t('KAL sections')}
          options={createSectionOptions(kal, section)}
          value={section}
          onChange={onChangeSection}
        />
      </Column>
      {section === 'progress' && (
        <ProgressSection kal={kal} showsTags={isCompact} />
      )}
      {section === 'chat' && <Divider />}
      {section === 'chat' && (
        <ChatView
          thread={thread}
          canDeleteAny={canEdit}
          readOnlyNotice={readOnlyNotice}
        />
      )}
      {section === 'finished' && <FinishedSection kal={kal} />}
      {isCelebrating && <Confetti onEnd={() => setIsCelebrating(false)} />}
    </Screen>
  );
}
