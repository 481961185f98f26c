import { getHexDeltaE } from '@woolgather/domain/color/distance';
import type { ProjectYarn } from '@woolgather/domain/projects/records';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { getLabelKeys } from '@woolgather/domain/suggestions/labels';
import {
  isUsable,
  listYarnOptions,
  type OptionFit,
  type YarnOption,
} from '@woolgather/domain/suggestions/options';
import type { Inventory } from '@woolgather/domain/suggestions/supplies';
import { formatFiber } from '@woolgather/domain/yarn/fiber';
import { useNavigation } from '@react-navigation/native';
import { ShoppingBagIcon } from 'phosphor-react-native/src/icons/ShoppingBag';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ColorMatchLabel } from '../../components/stash/ColorMatchLabel';
import { getYarnTitle } from '../../components/stash/stashText';
import { YarnRow } from '../../components/stash/YarnRow';
import { YarnSearchList } from '../../components/stash/YarnSearchList';
import { Button, Sheet, Text } from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { joinFacts, t } from '../../i18n';

const SECTION_TITLES: Record<OptionFit, string> = {
  enough: 'Right weight and length',
  mixed_lots: 'Enough with another dye lot',
  held_double: 'Two strands held together',
  short: 'Not enough',
  other_weight: 'Other weights',
};

interface OptionRowProps {
  option: YarnOption<StashYarn>;
  targetHex: string;
  selected: boolean;
  onPress: () => void;
}

function OptionRow({
  option,
  targetHex,
  ...rowProps
}: OptionRowProps): ReactElement {
  const formatLength = useFormatLength();
  const { yarn, fit, entryCount, lotYards, neededYards, strandCount } = option;
  const note = joinFacts([
    formatFiber(yarn.fiber),
    yarn.dyeLot && t('Lot {{lot}}', { lot: yarn.dyeLot }),
    entryCount > 1 && t('{{entryCount}} entries added up', { entryCount }),
    strandCount === 2 &&
      t('Held double, takes {{length}}', { length: formatLength(neededYards) }),
  ]);
  const status =
    fit === 'short' ? (
      <Text variant="caption" tone="danger">
        {t('{{length}} short', {
          length: formatLength(neededYards - lotYards),
        })}
      </Text>
    ) : (
      isUsable(option) &&
      yarn.colorHex !== null && (
        <ColorMatchLabel deltaE={getHexDeltaE(targetHex, yarn.colorHex)} />
      )
    );

  return (
    <YarnRow
      yarn={{ ...yarn, skeins: lotYards / yarn.yardsPerSkein }}
      status={status}
      note={
        note ? (
          <Text variant="caption" tone="soft">
            {note}
          </Text>
        ) : null
      }
      {...rowProps}
    />
  );
}

interface SubstitutePickerProps {
  inventory: Inventory<StashYarn>;
  projectYarn: ProjectYarn;
  pick: StashYarn | null;
  /** Null means that the member will buy the yarn. */
  onSelect: (yarn: StashYarn | null) => void;
  onClose: () => void;
}

export function SubstitutePicker({
  inventory,
  projectYarn,
  pick,
  onSelect,
  onClose,
}: SubstitutePickerProps): ReactElement {
  const navigation = useNavigation();
  const { yarns, optionsById } = useMemo(() => {
    const options = listYarnOptions(inventory, projectYarn);
    return {
      yarns: options.map(option => option.yarn),
      optionsById: Object.fromEntries(
        options.map(option => [option.yarn.id, option]),
      ),
    };
  }, [inventory, projectYarn]);

  function openYarn(yarnId: string): void {
    onClose();
    navigation.navigate('StashYarn', { yarnId });
  }

  return (
    <Sheet
      visible
      fullHeight
      title={t('Yarn for {{color}}', { color: getYarnTitle(projectYarn) })}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {pick && (
            <Button
              label={t('Open my yarn')}
              variant="secondary"
              className="grow"
              onPress={() => openYarn(pick.id)}
            />
          )}
          <Button
            label={t('I’ll buy this one')}
            icon={ShoppingBagIcon}
            variant="secondary"
            className="grow"
            onPress={() => onSelect(null)}
          />
        </View>
      }
    >
      <YarnSearchList
        yarns={yarns}
        getSectionTitle={yarn => t(SECTION_TITLES[optionsById[yarn.id].fit])}
        renderYarn={yarn => (
          <OptionRow
            option={optionsById[yarn.id]}
            targetHex={projectYarn.colorHex}
            selected={
              pick !== null && getLabelKeys(pick).lot === getLabelKeys(yarn).lot
            }
            onPress={() => onSelect(yarn)}
          />
        )}
      />
    </Sheet>
  );
}
