import type { KalSummary } from '@woolgather/domain/kals/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KalCover } from '../../components/kals/KalCover';
import { KalTags } from '../../components/kals/KalTags';
import { formatKalFacts } from '../../components/kals/kalText';
import { Text } from '../../components/ui';

const MAX_LARGE_NAME_LENGTH = 22;

export function KalHeading({ kal }: { kal: KalSummary }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <KalCover kal={kal} size={76} />
      <View className="flex-1">
        <Text
          role="heading"
          variant={
            kal.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'
          }
        >
          {kal.name}
        </Text>
        <Text variant="caption" tone="soft" className="mb-1.5 mt-0.5">
          {formatKalFacts(kal)}
        </Text>
        <KalTags kal={kal} />
      </View>
    </View>
  );
}
