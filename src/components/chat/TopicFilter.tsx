import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Chip, ChipRow, Column } from '../ui';
import { getTopicLabel, listTopics, type ChatClues } from './chatTopics';

interface TopicFilterProps {
  clues: ChatClues;
  /** Undefined shows every message, and null the general ones. */
  value: string | null | undefined;
  onChange: (stepId: string | null | undefined) => void;
}

export function TopicFilter({
  clues,
  value,
  onChange,
}: TopicFilterProps): ReactElement {
  return (
    <Column
      role="radiogroup"
      aria-label={t('Messages to show')}
      className="-mt-1 px-4 pb-1"
    >
      <ChipRow>
        <Chip
          role="radio"
          label={t('All')}
          selected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {listTopics(clues).map(stepId => (
          <Chip
            key={stepId}
            role="radio"
            label={getTopicLabel(clues, stepId)}
            icon={clues.isWithheld(stepId) ? EyeSlashIcon : undefined}
            selected={value === stepId}
            onPress={() => onChange(stepId)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
