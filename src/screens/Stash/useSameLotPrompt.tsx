import type { StashYarn } from '@woolgather/domain/stash/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatSkeins } from '../../components/stash/stashText';
import { YarnRow } from '../../components/stash/YarnRow';
import { Button, Card, Sheet, Text } from '../../components/ui';
import { t } from '../../i18n';

type SameLotChoice = 'combine' | 'separate' | 'cancel';

interface Question {
  existingYarn: StashYarn;
  addedSkeins: number;
  resolve: (choice: SameLotChoice) => void;
}

interface SameLotPrompt {
  askAboutSameLot: (
    existingYarn: StashYarn,
    addedSkeins: number,
  ) => Promise<SameLotChoice>;
  /** Render it in the screen. */
  sameLotSheet: ReactElement | null;
}

/** Asks whether new skeins join the yarn of the same lot that is already in the stash. */
export function useSameLotPrompt(): SameLotPrompt {
  const [question, setQuestion] = useState<Question | null>(null);

  function handleChoice(choice: SameLotChoice): void {
    question?.resolve(choice);
    setQuestion(null);
  }

  return {
    askAboutSameLot: (existingYarn, addedSkeins) =>
      new Promise(resolve =>
        setQuestion({ existingYarn, addedSkeins, resolve }),
      ),
    sameLotSheet: question && (
      <Sheet
        visible
        title={t('Already in your stash')}
        onClose={() => handleChoice('cancel')}
      >
        <Text tone="soft">
          {question.existingYarn.dyeLot
            ? t('You have this yarn in the same dye lot, {{dyeLot}}.', {
                dyeLot: question.existingYarn.dyeLot,
              })
            : t('You have this yarn in the same color.')}
        </Text>
        <Card>
          <YarnRow yarn={question.existingYarn} />
        </Card>
        <View className="gap-2">
          <Button
            label={t('Add {{skeins}} to it', {
              skeins: formatSkeins(question.addedSkeins),
            })}
            onPress={() => handleChoice('combine')}
          />
          <Button
            label={t('Keep them separate')}
            variant="secondary"
            onPress={() => handleChoice('separate')}
          />
        </View>
      </Sheet>
    ),
  };
}
