import type { StashYarn } from '@woolgather/domain/stash/records';
import type { SuggestionMode } from '@woolgather/domain/suggestions/requests';
import {
  listAllSupplies,
  type Inventory,
} from '@woolgather/domain/suggestions/supplies';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { getYarnTitle } from '../../components/stash/stashText';
import { Button, EmptyState } from '../../components/ui';
import { t } from '../../i18n';
import { MODE_LABELS, MODE_TEXTS } from './modes';

interface NoSuggestionsProps {
  mode: SuggestionMode;
  inventory: Inventory<StashYarn>;
  isFiltered: boolean;
  onModeChange: (mode: SuggestionMode) => void;
  onClearFilters: () => void;
}

function getReason({
  mode,
  inventory,
  isFiltered,
}: NoSuggestionsProps): string {
  const { requiredSupply } = inventory;
  const supplies = requiredSupply
    ? [requiredSupply]
    : listAllSupplies(inventory);
  if (supplies.every(({ centiyards }) => centiyards === 0)) {
    return requiredSupply
      ? t('All of this yarn is set aside in your notebook.')
      : t('All of your yarn is set aside in your notebook.');
  }
  if (mode !== 'any_color' && supplies.every(({ lab }) => lab === null)) {
    return t('Yarn with no color can’t be matched. Give it one in your stash.');
  }
  if (isFiltered) {
    return t('No project fits both your stash and these filters.');
  }
  return requiredSupply
    ? t(MODE_TEXTS[mode].emptyReasonForYarn, {
        name: getYarnTitle(requiredSupply.yarn),
      })
    : t(MODE_TEXTS[mode].emptyReason);
}

export function NoSuggestions(props: NoSuggestionsProps): ReactElement {
  const navigation = useNavigation();
  const { emptyTitle, nextMode } = MODE_TEXTS[props.mode];
  const action = nextMode
    ? {
        label: t('Try “{{mode}}”', { mode: t(MODE_LABELS[nextMode]) }),
        onPress: () => props.onModeChange(nextMode),
      }
    : {
        label: t('Log a yarn'),
        onPress: () => navigation.navigate('AddStashYarn'),
      };

  return (
    <EmptyState
      icon={SparkleIcon}
      title={t(emptyTitle)}
      message={getReason(props)}
      action={action}
    >
      {props.isFiltered && (
        <Button
          label={t('Clear filters')}
          variant="link"
          onPress={props.onClearFilters}
        />
      )}
    </EmptyState>
  );
}
