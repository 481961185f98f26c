import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectDownloadPercent } from '../../store/savedPatternsSlice';
import { Card, Text, Touchable, type Tone } from '../ui';
import { formatFileSize } from './formatFileSize';

export interface CardStatus {
  label: string;
  tone: Tone;
}

export function describeCopy({ byteCount }: { byteCount: number }): CardStatus {
  return {
    label: t('Offline · {{size}}', { size: formatFileSize(byteCount) }),
    tone: 'good',
  };
}

interface LibraryCardProps {
  /** Of the project or the file. */
  id: string;
  cover: ReactNode;
  title: string;
  subtitle: string;
  status: CardStatus;
  menuButton: ReactNode;
  onPress: () => void;
}

export function LibraryCard({
  id,
  cover,
  title,
  subtitle,
  status,
  menuButton,
  onPress,
}: LibraryCardProps): ReactElement {
  const percent = useAppSelector(state => selectDownloadPercent(state, id));
  const { label, tone }: CardStatus =
    percent === undefined
      ? status
      : { label: t('Saving {{percent}}%', { percent }), tone: 'soft' };

  return (
    <Card className="grow">
      <Touchable
        aria-label={[title, subtitle, label].join(', ')}
        pressedScale={1}
        className="grow"
        onPress={onPress}
      >
        {cover}
        <View className="grow border-t border-line px-2.5 pt-2.5">
          <Text variant="label" weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="soft" numberOfLines={1}>
            {subtitle}
          </Text>
          <View className="mr-8 mt-auto min-h-[38px] justify-center">
            <Text variant="caption" weight="medium" tone={tone}>
              {label}
            </Text>
          </View>
        </View>
      </Touchable>
      {/* A sibling of the card's button, because a screen reader can't reach a control inside another. */}
      <View className="absolute -bottom-[3px] right-0">{menuButton}</View>
    </Card>
  );
}
