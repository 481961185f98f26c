import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PercentBar } from '../../components/kals/PercentBar';
import { EntryPicture } from '../../components/notebook/EntryPicture';
import {
  describePlan,
  describeStatus,
} from '../../components/notebook/entryText';
import { Text, Touchable } from '../../components/ui';
import { useResponsive } from '../../hooks/useResponsive';
import { joinFacts, t } from '../../i18n';
import { ProgressSheet } from './ProgressSheet';

export function EntryHeading({
  entry,
}: {
  entry: NotebookEntry;
}): ReactElement {
  const { hasLargeText } = useResponsive();
  const [isEditing, setIsEditing] = useState(false);
  const { title, size, status, progress } = entry;

  return (
    <View className={`gap-3 ${hasLargeText ? '' : 'flex-row items-center'}`}>
      <EntryPicture entry={entry} width={96} />
      <View className={hasLargeText ? '' : 'flex-1'}>
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" tone="soft">
          {joinFacts([
            describeStatus(entry),
            size && t('size {{size}}', { size }),
            describePlan(entry),
          ])}
        </Text>
        {['active', 'paused'].includes(status) && (
          <Touchable
            aria-label={t('Change progress, {{progress}}%', { progress })}
            pressedScale={0.99}
            className="-mb-3 -mt-1.5 min-h-touch flex-row items-center"
            onPress={() => setIsEditing(true)}
          >
            <PercentBar percent={progress} label={t('Progress')} />
          </Touchable>
        )}
      </View>
      {isEditing && (
        <ProgressSheet entry={entry} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}
