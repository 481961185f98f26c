import type { ReportGroup } from '@woolgather/domain/moderation/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui';
import { t } from '../../i18n';
import { useDecisions } from './useDecisions';

export interface DecisionProps {
  group: ReportGroup;
  onHidden?: (group: ReportGroup) => void;
}

/** A decided report offers only Suspend, and only after a removal. */
export function DecisionButtons({
  group,
  onHidden,
}: DecisionProps): ReactElement | null {
  const { sendDecision, isSending } = useDecisions(group);
  const isOpen = group.status === 'open';
  const canHide =
    isOpen && group.targetType !== 'user' && group.content !== null;
  const canSuspend =
    group.owner !== null &&
    (isOpen || (group.status === 'actioned' && !group.ownerSuspended));
  const buttonProps = {
    size: 'small',
    className: 'grow',
    disabled: isSending,
  } as const;

  async function handleHide(): Promise<void> {
    if (await sendDecision('hide')) {
      onHidden?.(group);
    }
  }

  return isOpen || canSuspend ? (
    <View className="flex-row flex-wrap gap-2">
      {isOpen && (
        <Button
          label={t('Dismiss')}
          variant="secondary"
          onPress={() => sendDecision('dismiss')}
          {...buttonProps}
        />
      )}
      {canHide && (
        <Button
          label={group.hidden ? t('Keep hidden') : t('Hide')}
          onPress={handleHide}
          {...buttonProps}
        />
      )}
      {canSuspend && (
        <Button
          label={t('Suspend')}
          variant="danger"
          onPress={() => sendDecision('suspend')}
          {...buttonProps}
        />
      )}
    </View>
  ) : null;
}
