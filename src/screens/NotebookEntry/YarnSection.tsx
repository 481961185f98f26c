import { useNavigation } from '@react-navigation/native';
import type {
  EntryYarn,
  NotebookEntry,
} from '@woolgather/domain/notebook/records';
import type { EntryChange } from '@woolgather/domain/notebook/requests';
import {
  MAX_PROJECT_YARNS,
  type ProjectYarnInput,
} from '@woolgather/domain/projects/requests';
import { toProjectYarn } from '@woolgather/domain/stash/project-yarn';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { useState, type ReactElement } from 'react';
import { getEntryYarnTitle } from '../../components/notebook/entryText';
import { SectionLink } from '../../components/notebook/SectionLink';
import { StashYarnPicker } from '../../components/stash/StashYarnPicker';
import {
  Button,
  ListGroup,
  ListRow,
  Section,
  showUndoToast,
  useActionMenu,
} from '../../components/ui';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import { listChangedFields, pickFields } from '../../services/changedFields';
import { useAppDispatch } from '../../store/hooks';
import { changeNotebookEntry } from '../../store/notebook/entryThunks';
import { formDiscarded } from '../../store/savedFormsSlice';
import { YarnSheet } from '../Publish/YarnSheet';
import { EntryYarnRow } from './EntryYarnRow';
import { WeighSheet } from './WeighSheet';

/** `yarn` is absent while one is being added. */
type OpenSheet =
  | { name: 'weigh'; yarn: EntryYarn }
  | { name: 'pick'; yarn?: EntryYarn }
  | { name: 'edit'; yarn?: EntryYarn; values: Partial<ProjectYarnInput> };

export function YarnSection({ entry }: { entry: NotebookEntry }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showMenu = useActionMenu();
  const { yarns: stash } = useStash();
  const [sheet, setSheet] = useState<OpenSheet>();
  const { id: entryId, yarns } = entry;
  const isFinished = entry.status === 'finished';
  const canWeigh = ['active', 'paused'].includes(entry.status);
  const editedYarn = sheet?.yarn;
  const formKey = `entry-yarn:${editedYarn?.id ?? entryId}`;
  const findStashYarn = ({ stashYarnId }: EntryYarn): StashYarn | undefined =>
    stash?.find(({ id }) => id === stashYarnId);

  function closeSheet(): void {
    dispatch(formDiscarded(formKey));
    setSheet(undefined);
  }

  function applyChange(change: EntryChange): void {
    dispatch(changeNotebookEntry(entryId, change));
    closeSheet();
  }

  function handlePick(stashYarn: StashYarn): void {
    const values = toProjectYarn(stashYarn);
    if (editedYarn) {
      applyChange({
        editedYarns: [{ ...values, id: editedYarn.id, weighings: [] }],
      });
    } else {
      setSheet({ name: 'edit', values });
    }
  }

  function handleSave(values: ProjectYarnInput): void {
    applyChange(
      editedYarn
        ? {
            editedYarns: [
              {
                ...pickFields(values, listChangedFields(editedYarn, values)),
                id: editedYarn.id,
              },
            ],
          }
        : { addedYarns: [values] },
    );
  }

  function removeYarn(yarn: EntryYarn): void {
    applyChange({ removedYarnIds: [yarn.id] });
    showUndoToast(t('Yarn removed'), () => applyChange({ addedYarns: [yarn] }));
  }

  function showYarnMenu(yarn: EntryYarn): void {
    const stashYarn = findStashYarn(yarn);
    showMenu({
      title: getEntryYarnTitle(yarn),
      actions: [
        canWeigh && {
          label: t('Will I run out?'),
          description: t('Weigh what’s left for an estimate'),
          icon: ScalesIcon,
          onPress: () => setSheet({ name: 'weigh', yarn }),
        },
        {
          label: t('Edit or remove'),
          icon: PencilSimpleIcon,
          onPress: () =>
            setSheet({
              name: 'edit',
              yarn,
              values: { ...yarn, colorHex: yarn.colorHex ?? undefined },
            }),
        },
        {
          label: stashYarn
            ? t('Swap for another from my stash')
            : t('Use a yarn from my stash'),
          icon: ArrowsLeftRightIcon,
          onPress: () => setSheet({ name: 'pick', yarn }),
        },
        stashYarn && {
          label: t('Open in my stash'),
          icon: YarnIcon,
          onPress: () =>
            navigation.navigate('StashYarn', { yarnId: stashYarn.id }),
        },
      ],
    });
  }

  function handleWeigh(): void {
    const actions = yarns.map(yarn => ({
      label: getEntryYarnTitle(yarn),
      onPress: () => setSheet({ name: 'weigh', yarn }),
    }));
    return actions.length === 1
      ? actions[0].onPress()
      : showMenu({ title: t('Which yarn?'), actions });
  }

  const link = isFinished ? (
    <SectionLink
      label={t('Correct')}
      onPress={() => navigation.navigate('FinishEntry', { entryId })}
    />
  ) : (
    canWeigh && <SectionLink label={t('Weigh')} onPress={handleWeigh} />
  );

  return (
    <Section title={t('Yarn')} trailing={yarns.length > 0 && link}>
      <ListGroup>
        {yarns.map(yarn => (
          <EntryYarnRow
            key={yarn.id}
            entry={entry}
            yarn={yarn}
            onPress={() => showYarnMenu(yarn)}
          />
        ))}
        {yarns.length < MAX_PROJECT_YARNS && (
          <ListRow
            icon={PlusIcon}
            title={t('Add a yarn')}
            tone="soft"
            trailing={null}
            onPress={() =>
              setSheet(
                stash?.length ? { name: 'pick' } : { name: 'edit', values: {} },
              )
            }
          />
        )}
      </ListGroup>
      {sheet?.name === 'weigh' && (
        <WeighSheet
          entry={entry}
          yarn={sheet.yarn}
          stashYarn={findStashYarn(sheet.yarn)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'pick' && (
        <StashYarnPicker
          visible
          title={t('From my stash')}
          weight={editedYarn?.weight}
          targetHex={editedYarn?.colorHex ?? undefined}
          neededYards={editedYarn?.yardsNeeded}
          selectedIds={
            editedYarn?.stashYarnId ? [editedYarn.stashYarnId] : undefined
          }
          footer={
            editedYarn ? undefined : (
              <Button
                label={t('It isn’t in my stash')}
                variant="secondary"
                onPress={() => setSheet({ name: 'edit', values: {} })}
              />
            )
          }
          onSelect={handlePick}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'edit' && (
        <YarnSheet
          formKey={formKey}
          initialYarn={sheet.values}
          lengthLabel={isFinished ? undefined : t('Length needed')}
          onSave={handleSave}
          onRemove={editedYarn && (() => removeYarn(editedYarn))}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
