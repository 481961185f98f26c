import type { Message } from '@woolgather/domain/chat/records';
import { withholdMessage } from '@woolgather/domain/chat/spoilers';
import { getChatPercent } from '@woolgather/domain/kals/spoilers';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ChatView } from '../../components/chat/ChatView';
import { Divider } from '../../components/ui';
import { useKalPermissions, type JoinedKal } from './kalPermissions';

export function ChatSection({
  kal,
  readOnlyNotice,
}: {
  kal: JoinedKal;
  readOnlyNotice: ReactNode;
}): ReactElement {
  const { canEdit, visiblePercent } = useKalPermissions(kal);
  const { id, hostId, mystery, today, steps } = kal;
  const { progress } = kal.membership;

  // A crowd changes the KAL's counts all the time, which must not render each message again.
  const { group, previewMessage } = useMemo(() => {
    const schedule = { mystery, today, steps };
    const isWithheld = (stepId: string | null) =>
      getChatPercent(schedule, stepId) > visiblePercent;
    return {
      group: {
        hostId,
        clues:
          mystery && steps.length > 0
            ? { schedule, progress, isWithheld }
            : undefined,
      },
      previewMessage: (message: Message) =>
        isWithheld(message.stepId) ? withholdMessage(message) : message,
    };
  }, [hostId, mystery, today, steps, progress, visiblePercent]);

  return (
    <>
      {!group.clues && <Divider />}
      <ChatView
        thread={{ kind: 'kal', id }}
        group={group}
        previewMessage={kal.previewStepId ? previewMessage : undefined}
        canDeleteAny={canEdit}
        readOnlyNotice={readOnlyNotice}
      />
    </>
  );
}
