import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { useState, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  Header,
  ListGroupItem,
  PagedList,
  Screen,
  showErrorToast,
  showToast,
  useConfirm,
  useDiscardGuard,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStash } from '../../hooks/useStash';
import { t, tPlural } from '../../i18n';
import { useImportStashYarnsMutation } from '../../services/stashEndpoints';
import type { PreviewedFile } from './ChooseFileStep';
import { PreviewRow } from './PreviewRow';
import { listNonEmptyGroups, ReviewSummary } from './ReviewSummary';
import { RowSheet } from './RowSheet';
import {
  useImportRows,
  type ReviewedRow,
  type RowGroup,
} from './useImportRows';

function getImportLabel(readyCount: number, usedUpCount: number): string {
  if (readyCount > 0) {
    return tPlural(
      readyCount,
      'Import {{count}} yarn',
      'Import {{count}} yarns',
    );
  }
  return usedUpCount > 0
    ? t('Import the used-up yarn')
    : t('Nothing to import');
}

export function ReviewStep({ file }: { file: PreviewedFile }): ReactElement {
  const { closeScreen } = useCloseScreen();
  const { haptics } = useDevice();
  const confirm = useConfirm();
  const stash = useStash();
  const [isImporting, setIsImporting] = useState(false);
  const [importYarns] = useImportStashYarnsMutation();
  const { groups, readyYarns, usedUpYarns, hasEdits, saveRow, skipRow } =
    useImportRows(file.rows);
  const allowLeaving = useDiscardGuard(hasEdits);
  const [chosenGroup, setChosenGroup] = useState<RowGroup>('ready');
  const [keepsUsedUp, setKeepsUsedUp] = useState(true);
  const [openRow, setOpenRow] = useState<ReviewedRow>();

  // Fixing the last row of a group empties it.
  const group =
    groups[chosenGroup].length > 0
      ? chosenGroup
      : (listNonEmptyGroups(groups)[0] ?? 'ready');
  const rows = groups[group];
  const keptUsedUpYarns = keepsUsedUp ? usedUpYarns : [];

  function confirmLeavingOut(rowCount: number): Promise<boolean> {
    return confirm({
      title: tPlural(
        rowCount,
        'Leave out {{count}} incomplete row?',
        'Leave out {{count}} incomplete rows?',
      ),
      message: t(
        'You can import this file again later. Yarns that you already have won’t be added twice.',
      ),
      confirmLabel: t('Import the rest'),
      cancelLabel: t('Fix first'),
    });
  }

  async function handleImport(): Promise<void> {
    const incompleteCount = groups.incomplete.length;
    if (incompleteCount > 0 && !(await confirmLeavingOut(incompleteCount))) {
      setChosenGroup('incomplete');
      return;
    }
    setIsImporting(true);
    await importYarns({ yarns: [...readyYarns, ...keptUsedUpYarns] }).unwrap();
    // Otherwise the Stash tab would show its old contents for a moment.
    await stash.refetch();
    haptics.trigger('success');
    showToast(t('Your yarn is in your stash'), { tone: 'success' });
    allowLeaving();
    closeScreen();
  }

  return (
    <Screen
      header={<Header title={t('Check your import')} subtitle={file.name} />}
      footer={
        <Button
          label={getImportLabel(readyYarns.length, keptUsedUpYarns.length)}
          disabled={readyYarns.length + keptUsedUpYarns.length === 0}
          loading={isImporting}
          onPress={() =>
            handleImport()
              .catch(showErrorToast)
              .finally(() => setIsImporting(false))
          }
        />
      }
    >
      <PagedList
        key={group}
        list={{ items: rows, refresh: () => {} }}
        refreshControl={undefined}
        keyExtractor={row => String(row.index)}
        header={
          <ReviewSummary
            file={file}
            groups={groups}
            selectedGroup={group}
            keepsUsedUp={keepsUsedUp}
            onSelectGroup={setChosenGroup}
            onKeepsUsedUpChange={setKeepsUsedUp}
          />
        }
        empty={
          <EmptyState
            icon={TableIcon}
            title={t('No yarns in this file')}
            message={t('It has a header but no rows under it.')}
            action={{
              label: t('Go back'),
              variant: 'secondary',
              onPress: closeScreen,
            }}
          />
        }
        renderItem={({ item: row, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          >
            <PreviewRow row={row} onPress={() => setOpenRow(row)} />
          </ListGroupItem>
        )}
      />
      {openRow && (
        <RowSheet
          row={openRow}
          onSave={yarn => saveRow(openRow, yarn)}
          onSkip={() => skipRow(openRow)}
          onClose={() => setOpenRow(undefined)}
        />
      )}
    </Screen>
  );
}
