import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  EmptyState,
  Header,
  ListGroupItem,
  PagedList,
  Screen,
  showErrorToast,
  showToast,
  ToggleRow,
  useConfirm,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useStash } from '../../hooks/useStash';
import { formatNumber, t, tPlural } from '../../i18n';
import { useImportStashYarnsMutation } from '../../services/stashEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { endImport, updateImport, type RowEdit } from '../../store/stashImport';
import { ChangedRow } from './ChangedRow';
import { FillValuesRow } from './FillValuesRow';
import { PreviewRow } from './PreviewRow';
import {
  buildImportRequest,
  groupRows,
  type ReviewedRow,
  type RowGroup,
} from './reviewRows';
import { listNonEmptyGroups, ReviewSummary } from './ReviewSummary';
import { RowSheet } from './RowSheet';
import type { StepProps } from './usePreview';

function getImportLabel(
  readyCount: number,
  updateCount: number,
  usedUpCount: number,
): string {
  if (updateCount > 0) {
    return readyCount > 0
      ? t('Import {{added}}, update {{updated}}', {
          added: formatNumber(readyCount),
          updated: formatNumber(updateCount),
        })
      : tPlural(updateCount, 'Update {{count}} yarn', 'Update {{count}} yarns');
  }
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

interface ReviewStepProps extends StepProps {
  onOpenColumns: () => void;
  onImported: () => void;
}

export function ReviewStep({
  onOpenColumns,
  onImported,
  ...props
}: ReviewStepProps): ReactElement {
  const {
    session: { fileName, editsByRowKey, keepsUsedUp, openRowKey },
    preview,
  } = props;
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const confirm = useConfirm();
  const stash = useStash();
  const [isImporting, setIsImporting] = useState(false);
  const [importYarns] = useImportStashYarnsMutation();
  const [chosenGroup, setChosenGroup] = useState<RowGroup>('ready');
  const groups = useMemo(
    () => groupRows(preview.rows, editsByRowKey),
    [preview, editsByRowKey],
  );
  const request = buildImportRequest(groups, keepsUsedUp);
  const openRow =
    openRowKey &&
    Object.values(groups)
      .flat()
      .find(row => row.key === openRowKey);

  // Fixing the last row of a group empties it.
  const group =
    groups[chosenGroup].length > 0
      ? chosenGroup
      : (listNonEmptyGroups(groups)[0] ?? 'ready');
  const rows = groups[group];

  function editRows(editedRows: ReviewedRow[], edit: RowEdit): void {
    const edits = editedRows.map(({ key }) => [
      key,
      { yarn: editsByRowKey[key]?.yarn, ...edit },
    ]);
    dispatch(
      updateImport({
        editsByRowKey: { ...editsByRowKey, ...Object.fromEntries(edits) },
      }),
    );
  }

  function setOpenRow(row: ReviewedRow | undefined): void {
    dispatch(updateImport({ openRowKey: row?.key }));
  }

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
    await importYarns(request).unwrap();
    // Otherwise the Stash tab would show its old contents for a moment.
    await stash.refetch();
    haptics.trigger('success');
    showToast(t('Your yarn is in your stash'), { tone: 'success' });
    onImported();
  }

  const groupControls: Partial<Record<RowGroup, ReactElement>> = {
    incomplete: <FillValuesRow {...props} />,
    changed: (
      <Card>
        <ToggleRow
          title={t('Update all of them')}
          checked={request.updates.length === rows.length}
          onChange={appliesUpdate => editRows(rows, { appliesUpdate })}
        />
      </Card>
    ),
    used_up: (
      <Card>
        <ToggleRow
          title={t('Keep them as a record')}
          subtitle={t('They go under Used up and count toward nothing.')}
          checked={keepsUsedUp}
          onChange={checked => dispatch(updateImport({ keepsUsedUp: checked }))}
        />
      </Card>
    ),
  };

  return (
    <Screen
      header={
        <Header
          title={t('Check your import')}
          subtitle={fileName}
          actions={
            <Button
              label={t('Columns')}
              variant="link"
              size="small"
              onPress={onOpenColumns}
            />
          }
        />
      }
      footer={
        <Button
          label={getImportLabel(
            groups.ready.length,
            request.updates.length,
            request.yarns.length - groups.ready.length,
          )}
          disabled={request.yarns.length + request.updates.length === 0}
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
        keyExtractor={row => row.key}
        header={
          <ReviewSummary
            preview={preview}
            groups={groups}
            selectedGroup={group}
            onSelectGroup={setChosenGroup}
          >
            {groupControls[group]}
          </ReviewSummary>
        }
        empty={
          <EmptyState
            icon={TableIcon}
            title={t('No yarns in this file')}
            message={t('It has a header but no rows under it.')}
            action={{
              label: t('Choose another file'),
              variant: 'secondary',
              onPress: () => dispatch(endImport()),
            }}
          />
        }
        renderItem={({ item: row, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          >
            {row.update ? (
              <ChangedRow
                row={row}
                update={row.update}
                onChange={appliesUpdate => editRows([row], { appliesUpdate })}
                onOpen={() => setOpenRow(row)}
              />
            ) : (
              <PreviewRow row={row} onPress={() => setOpenRow(row)} />
            )}
          </ListGroupItem>
        )}
      />
      {openRow && (
        <RowSheet
          row={openRow}
          onEdit={edit => editRows([openRow], edit)}
          onClose={() => setOpenRow(undefined)}
        />
      )}
    </Screen>
  );
}
