import type { ReportDecision } from '@woolgather/domain/moderation/actions';
import type { ReportGroup } from '@woolgather/domain/moderation/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, useConfirm } from '../../components/ui';
import { t } from '../../i18n';
import { useResolveReportMutation } from '../../services/moderationEndpoints';
import { useActionFeedback } from './useActionFeedback';

export function DecisionButtons({
  group,
}: {
  group: ReportGroup;
}): ReactElement {
  const confirm = useConfirm();
  const showFeedback = useActionFeedback();
  const [resolveReport, { isLoading }] = useResolveReportMutation();
  const { owner } = group;
  const canHide = group.targetType !== 'user' && group.content !== null;
  const buttonProps = {
    size: 'small',
    className: 'grow',
    disabled: isLoading,
  } as const;

  function sendDecision(action: ReportDecision): void {
    showFeedback(resolveReport({ reportId: group.id, action }));
  }

  async function confirmSuspension(username: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('Suspend {{username}}?', { username }),
      message: t(
        'They’ll be signed out, and everything they posted will be hidden. You can undo this in the action log.',
      ),
      confirmLabel: t('Suspend member'),
      destructive: true,
    });
    if (isConfirmed) {
      sendDecision('suspend');
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('Dismiss')}
        variant="secondary"
        onPress={() => sendDecision('dismiss')}
        {...buttonProps}
      />
      {canHide && (
        <Button
          label={group.hidden ? t('Keep hidden') : t('Hide')}
          onPress={() => sendDecision('hide')}
          {...buttonProps}
        />
      )}
      {owner && (
        <Button
          label={t('Suspend')}
          variant="danger"
          onPress={() => confirmSuspension(owner.username)}
          {...buttonProps}
        />
      )}
    </View>
  );
}
