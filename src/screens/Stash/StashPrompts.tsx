import { useNavigation } from '@react-navigation/native';
import { lacksFiber } from '@woolgather/domain/stash/lines';
import { hasUnconfirmedColor } from '@woolgather/domain/stash/listing';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { EyedropperIcon } from 'phosphor-react-native/src/icons/Eyedropper';
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Chip,
  ChipGroup,
  EmptyState,
} from '../../components/ui';
import { t, tPlural } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectImportSession } from '../../store/stashImport';

/** What an import has left to do. */
export const PendingTaskChips = memo(({ yarns }: { yarns: StashYarn[] }) => {
  const navigation = useNavigation();
  const colorCount = yarns.filter(hasUnconfirmedColor).length;
  const needsFiber = yarns.some(lacksFiber);
  return colorCount === 0 && !needsFiber ? null : (
    <View className="pb-3">
      <ChipGroup>
        {needsFiber && (
          <Chip
            icon={TagIcon}
            label={t('Add fibers')}
            onPress={() => navigation.navigate('LineFibers')}
          />
        )}
        {colorCount > 0 && (
          <Chip
            icon={EyedropperIcon}
            label={tPlural(
              colorCount,
              'Confirm {{count}} color',
              'Confirm {{count}} colors',
            )}
            onPress={() => navigation.navigate('ConfirmColors')}
          />
        )}
      </ChipGroup>
    </View>
  );
});

export function UnfinishedImportBanner(): ReactElement | null {
  const navigation = useNavigation();
  const fileName = useAppSelector(
    state => selectImportSession(state)?.fileName,
  );
  return fileName === undefined ? null : (
    <Banner
      tone="accent"
      icon={FileArrowUpIcon}
      title={t('Finish your import')}
      message={fileName}
      action={{
        label: t('Continue'),
        onPress: () => navigation.navigate('StashImport'),
      }}
      className="mx-4 mb-3"
    />
  );
}

export function FirstYarnPrompt(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={YarnIcon}
      title={t('Log your first yarn')}
      message={t(
        'Tell us what’s on your shelves and we’ll find projects you can start tonight. Only you see your stash.',
      )}
      action={{
        label: t('Log a yarn'),
        onPress: () => navigation.navigate('AddStashYarn'),
      }}
    >
      <Button
        label={t('Import from Ravelry or a spreadsheet')}
        variant="link"
        size="small"
        onPress={() => navigation.navigate('StashImport')}
      />
      <Button
        label={t('Color Swapper')}
        variant="link"
        size="small"
        onPress={() => navigation.navigate('ColorSwapper', {})}
      />
    </EmptyState>
  );
}
