import type { Counter } from '@woolgather/domain/notebook/records';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Icon, Text, Touchable } from '../ui';
import { formatCount, formatGoal, formatRepeat } from './counterText';

const MAX_FONT_SCALE = 1.3;

interface CounterStepperProps {
  counter: Counter;
  /** Read by screen readers. */
  description: string;
  onStep: (step: 1 | -1) => void;
  onEdit: () => void;
}

/** Names the counter between its buttons, which are large enough for a hand that is holding needles. */
export function CounterStepper({
  counter,
  description,
  onStep,
  onEdit,
}: CounterStepperProps): ReactElement {
  const { name, count, goal } = counter;
  const isGoalReached = goal !== null && count >= goal;
  const caption = isGoalReached
    ? formatGoal(counter)
    : (formatRepeat(counter) ?? formatGoal(counter));

  return (
    <View className="min-h-20 flex-row gap-2">
      <Touchable
        aria-label={t('Subtract one from {{name}}', { name })}
        disabled={count === 0}
        className="w-14 items-center justify-center rounded-lg border border-edge"
        onPress={() => onStep(-1)}
      >
        <Icon icon={MinusIcon} size={22} tone={count === 0 ? 'edge' : 'ink'} />
      </Touchable>
      <Touchable
        aria-label={t('Edit {{description}}', { description })}
        className="flex-1 items-center justify-center"
        onPress={onEdit}
      >
        <View className="max-w-full flex-row items-center gap-1">
          <Text
            variant="caption"
            tone="soft"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="shrink"
          >
            {name}
          </Text>
          <Icon icon={PencilSimpleIcon} size={12} tone="soft" />
        </View>
        <Text variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatCount(counter)}
        </Text>
        {caption ? (
          <Text
            variant="micro"
            tone={isGoalReached ? 'good' : 'soft'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-center"
          >
            {caption}
          </Text>
        ) : null}
      </Touchable>
      <Touchable
        aria-label={t('Add one to {{name}}', { name })}
        className="w-1/3 items-center justify-center rounded-lg bg-ink"
        onPress={() => onStep(1)}
      >
        <Icon icon={PlusIcon} size={30} tone="page" />
      </Touchable>
    </View>
  );
}
