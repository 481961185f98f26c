import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/errors';
import { getWriteDefinition, type Write } from '../../services/writes';
import { useAppDispatch } from '../../store/hooks';
import { writeRemoved, writeRetried } from '../../store/outbox/outboxSlice';
import { Button, Card, Icon, Text, useConfirm } from '../ui';

function describeStatus({ status, failure }: Write, isOnline: boolean): string {
  if (status === 'sending') {
    return isOnline ? t('Sending…') : t('Will be sent when you’re back online');
  }
  return failure
    ? t('Not sent: {{reason}}', { reason: getErrorMessage(failure) })
    : t('Not sent');
}

/** Something that the user typed and the server does not have yet. */
export function UnsentWriteCard({ write }: { write: Write }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { title, text } =
    getWriteDefinition(write.kind).describe?.(write.payload) ?? {};
  const isFailed = write.status === 'failed';
  const tone = isFailed ? 'danger' : 'soft';

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('Delete what you wrote?'),
      message: t('It hasn’t been sent.'),
      confirmLabel: t('Delete'),
      destructive: true,
    });
    if (isConfirmed) {
      dispatch(writeRemoved(write.id));
    }
  }

  return (
    <Card className="gap-1 p-3">
      <Text variant="label" weight="semibold">
        {title}
      </Text>
      {text ? <Text selectable>{text}</Text> : null}
      <View className="flex-row items-center gap-1">
        <Icon
          icon={isFailed ? WarningCircleIcon : ClockIcon}
          size={14}
          tone={tone}
        />
        <Text variant="caption" tone={tone} className="shrink">
          {describeStatus(write, isOnline)}
        </Text>
      </View>
      {isFailed && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          <Button
            label={t('Try again')}
            variant="secondary"
            size="small"
            onPress={() => dispatch(writeRetried(write))}
          />
          <Button
            label={t('Delete')}
            variant="link"
            size="small"
            onPress={handleDelete}
          />
        </View>
      )}
    </Card>
  );
}
