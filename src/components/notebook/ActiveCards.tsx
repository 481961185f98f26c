import { useNavigation } from '@react-navigation/native';
import type { KalSummary } from '@woolgather/domain/kals/records';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCounters } from '../../hooks/useCounters';
import { useResponsive } from '../../hooks/useResponsive';
import { joinFacts, t } from '../../i18n';
import { describeCount, summarizeCount } from '../counters/counterText';
import { useCountAnnouncement } from '../counters/useCountAnnouncement';
import { KalCover } from '../kals/KalCover';
import { formatCountdown } from '../kals/kalText';
import { Card, Icon, ProgressBar, Text, Touchable } from '../ui';
import { EntryPicture } from './EntryPicture';
import { describeActivity } from './entryText';

const PICTURE_SIZE = 60;

interface ActiveCardProps {
  width: number;
  picture: ReactNode;
  title: string;
  caption: string;
  isUrgent?: boolean;
  percent: number;
  onOpen: () => void;
  button?: ReactNode;
}

function ActiveCard({
  width,
  picture,
  title,
  caption,
  isUrgent = false,
  percent,
  onOpen,
  button,
}: ActiveCardProps): ReactElement {
  const { hasLargeText } = useResponsive();
  return (
    <Card className="flex-row items-center pr-2" style={{ width }}>
      <Touchable
        aria-label={`${title}, ${caption}`}
        pressedScale={0.99}
        className="flex-1 flex-row items-center gap-2.5 p-2"
        onPress={onOpen}
      >
        {!hasLargeText && picture}
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text
            variant="caption"
            weight={isUrgent ? 'semibold' : 'regular'}
            tone={isUrgent ? 'accent' : 'soft'}
            numberOfLines={hasLargeText ? 2 : 1}
          >
            {caption}
          </Text>
          <ProgressBar
            percent={percent}
            label={t('Progress')}
            className="mt-1.5"
          />
        </View>
      </Touchable>
      {button}
    </Card>
  );
}

export function ActiveEntryCard({
  entry,
  width,
}: {
  entry: NotebookEntry;
  width: number;
}): ReactElement {
  const navigation = useNavigation();
  const { selected, reminders, stepSelected } = useCounters(entry.id);
  const requestAnnouncement = useCountAnnouncement(
    selected ? describeCount(selected, reminders) : '',
  );

  function handleCount(): void {
    requestAnnouncement();
    stepSelected(1);
  }

  return (
    <ActiveCard
      width={width}
      picture={<EntryPicture entry={entry} width={PICTURE_SIZE} />}
      title={entry.title}
      caption={
        selected
          ? summarizeCount(selected, reminders[0])
          : describeActivity(entry)
      }
      isUrgent={reminders[0]?.distance === 0}
      percent={entry.progress}
      onOpen={() => navigation.navigate('NotebookEntry', { entryId: entry.id })}
      button={
        selected && (
          <Touchable
            aria-label={t('Add one to {{name}} of {{title}}', {
              name: selected.name,
              title: entry.title,
            })}
            pressedScale={0.92}
            hitSlop={8}
            className="h-12 w-12 items-center justify-center rounded-lg bg-ink"
            onPress={handleCount}
          >
            <Icon icon={PlusIcon} size={22} tone="page" />
          </Touchable>
        )
      }
    />
  );
}

export function ActiveKalCard({
  kal,
  width,
}: {
  kal: KalSummary;
  width: number;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ActiveCard
      width={width}
      picture={<KalCover kal={kal} size={PICTURE_SIZE} />}
      title={kal.name}
      caption={joinFacts([t('KAL'), formatCountdown(kal)])}
      percent={kal.membership?.progress ?? 0}
      onOpen={() => navigation.navigate('KalDetail', { kalId: kal.id })}
    />
  );
}
