import Slider from '@react-native-community/slider';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import { isStepReleased } from '@woolgather/domain/kals/spoilers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../components/kals/kalText';
import {
  Chip,
  ChipGroup,
  NumberField,
  type NumberFieldProps,
} from '../../components/ui';
import { t } from '../../i18n';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { JoinedKal } from './kalPermissions';

const MAX_STEP_SHORTCUTS = 2;
const SLIDER_STEP = 5;

function listShortcuts(
  kal: JoinedKal,
): { id: string; title: string; targetPercent: number }[] {
  const nextSteps = kal.steps.filter(
    step =>
      isStepReleased(kal, step) &&
      step.targetPercent > kal.membership.progress &&
      step.targetPercent < COMPLETE_PERCENT,
  );
  return [
    ...nextSteps.slice(0, MAX_STEP_SHORTCUTS),
    { id: 'finished', title: t('Finished'), targetPercent: COMPLETE_PERCENT },
  ];
}

interface PercentFieldProps extends Pick<NumberFieldProps, 'ref'> {
  kal: JoinedKal;
  value: number | null;
  error?: string;
  onChange: (percent: number | null) => void;
}

/** One percent, which can be typed, dragged, or taken from the schedule. */
export function PercentField({
  ref,
  kal,
  value,
  error,
  onChange,
}: PercentFieldProps): ReactElement {
  const { colors } = useTheme();
  const sliderValue = Math.min(value || 0, COMPLETE_PERCENT);
  return (
    <View className="gap-1">
      <NumberField
        ref={ref}
        label={t('Progress')}
        hint={t('You’re at {{percent}}% now.', {
          percent: kal.membership.progress,
        })}
        suffix="%"
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        error={error}
        onChange={onChange}
      />
      <Slider
        aria-label={t('Adjust progress')}
        aria-valuemin={0}
        aria-valuemax={COMPLETE_PERCENT}
        aria-valuenow={sliderValue}
        maximumValue={COMPLETE_PERCENT}
        step={SLIDER_STEP}
        tapToSeek
        value={sliderValue}
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.edge}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <ChipGroup>
        {listShortcuts(kal).map(({ id, title, targetPercent }) => (
          <Chip
            key={id}
            label={`${title} · ${formatPercent(targetPercent)}`}
            selected={value === targetPercent}
            onPress={() => onChange(targetPercent)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
