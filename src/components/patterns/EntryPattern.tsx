import { useNavigation } from '@react-navigation/native';
import type { KalDetail, KalStep } from '@woolgather/domain/kals/records';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { FilePlusIcon } from 'phosphor-react-native/src/icons/FilePlus';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { queryKal } from '../../services/kalEndpoints';
import { queryReading } from '../../services/readingEndpoints';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeNotebookEntry } from '../../store/notebook/entryThunks';
import { selectVisiblePatterns } from '../../store/savedPatternsSlice';
import { StepFileRow } from '../kals/StepFileRow';
import { IconButton, IconTile, ListGroup, ListRow, useActionMenu } from '../ui';
import { PatternFileRow } from './PatternFileRow';
import { PatternPickerSheet } from './PatternPickerSheet';

/** Of the steps with a file, the first that the member has not finished, or else the last. */
function findCurrentStep({
  steps,
  membership,
}: KalDetail): KalStep | undefined {
  const fileSteps = steps.filter(step => step.patternFileId);
  const progress = membership?.progress ?? 0;
  return (
    fileSteps.find(step => step.targetPercent > progress) ?? fileSteps.at(-1)
  );
}

/** The rows of an entry's screen that open its KAL's current step, its file and its saved project. */
export function EntryPattern({
  entry,
}: {
  entry: NotebookEntry;
}): ReactElement {
  const { id: entryId, patternFileId: fileId } = entry;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showMenu = useActionMenu();
  const [isPicking, setIsPicking] = useState(false);
  const { data: reading } = useQuery(
    fileId ? queryReading({ documentId: fileId, entryId }) : undefined,
  );
  const savedProject = useAppSelector(selectVisiblePatterns).find(
    ({ projectId, copy }) => copy && projectId === entry.sourceProjectId,
  );
  const { data: kal } = useQuery(
    entry.kalId ? queryKal(entry.kalId) : undefined,
  );
  const step = kal && findCurrentStep(kal);
  const page = reading?.position?.page;

  function setFileId(patternFileId: string | null): void {
    dispatch(changeNotebookEntry(entryId, { patternFileId }));
  }

  function openMenu(): void {
    showMenu({
      title: t('Pattern'),
      actions: [
        {
          label: t('Choose another'),
          icon: ArrowsLeftRightIcon,
          onPress: () => setIsPicking(true),
        },
        {
          label: t('Remove from this entry'),
          description: t('It stays in your library'),
          icon: LinkBreakIcon,
          onPress: () => setFileId(null),
        },
      ],
    });
  }

  return (
    <>
      <ListGroup>
        {step && <StepFileRow kalId={kal.id} step={step} label={step.title} />}
        {fileId ? (
          <View className="flex-row items-center pr-1.5">
            <View className="flex-1">
              <PatternFileRow
                fileId={fileId}
                subtitle={
                  page ? t('Carry on at page {{page}}', { page }) : undefined
                }
                trailing={null}
                onPress={() =>
                  navigation.navigate('PatternReader', { fileId, entryId })
                }
              />
            </View>
            <IconButton
              icon={DotsThreeIcon}
              label={t('Pattern options')}
              onPress={openMenu}
            />
          </View>
        ) : (
          <ListRow
            leading={<IconTile icon={FilePlusIcon} />}
            title={step ? t('Add another pattern') : t('Add the pattern')}
            subtitle={t('A PDF, or photos of a paper one')}
            onPress={() => setIsPicking(true)}
          />
        )}
        {savedProject && (
          <ListRow
            leading={<IconTile icon={BookOpenTextIcon} />}
            title={t('{{username}}’s notes', {
              username: savedProject.ownerUsername,
            })}
            subtitle={t('Saved offline')}
            onPress={() =>
              navigation.navigate('PatternReader', {
                projectId: savedProject.projectId,
                entryId,
              })
            }
          />
        )}
      </ListGroup>
      {isPicking && (
        <PatternPickerSheet
          onSelect={file => setFileId(file.id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
