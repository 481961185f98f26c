import {
  getChatPercent,
  resolveMessageStepId,
} from '@woolgather/domain/kals/spoilers';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { Chip, Text, useActionMenu } from '../ui';
import { getTopicLabel, listTopics, type ChatClues } from './chatTopics';

interface TopicPickerProps {
  clues: ChatClues;
  value: string | null;
  /** A reply cannot be about an earlier clue than its parent. */
  parentStepId: string | null | undefined;
  onChange: (stepId: string | null) => void;
}

/** Says which clue the message being written is about. */
export function TopicPicker({
  clues,
  value,
  parentStepId,
  onChange,
}: TopicPickerProps): ReactElement {
  const openMenu = useActionMenu();
  const { schedule, progress } = clues;
  const label = getTopicLabel(clues, value);
  const topics = listTopics(clues).filter(
    stepId =>
      resolveMessageStepId(schedule, progress, {
        stepId,
        parentStepId,
        hasPhoto: false,
      }) === stepId,
  );

  function openTopics(): void {
    openMenu({
      title: t('What is this about?'),
      actions: topics.map(stepId => ({
        label: getTopicLabel(clues, stepId),
        selected: stepId === value,
        onPress: () => onChange(stepId),
      })),
    });
  }

  return (
    <View className="-my-1 flex-row items-center gap-2">
      <Chip
        label={label}
        aria-label={t('Topic: {{label}}', { label })}
        trailingIcon={CaretDownIcon}
        onPress={openTopics}
      />
      <Text
        variant="micro"
        tone="soft"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="flex-1"
      >
        {getChatPercent(schedule, value) > 0
          ? t('Covered for makers who aren’t there yet')
          : t('Everyone sees this, so no spoilers')}
      </Text>
    </View>
  );
}
