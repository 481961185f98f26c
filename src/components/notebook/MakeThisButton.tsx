import { useNavigation } from '@react-navigation/native';
import { getSourceFields } from '@woolgather/domain/notebook/source';
import type { Project } from '@woolgather/domain/projects/records';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { useOpenEntry } from '../../hooks/useNotebook';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import { Button } from '../ui';
import { describeStatus } from './entryText';
import { useStartEntry } from './useStartEntry';

interface MakeThisButtonProps {
  /** Undefined while it loads. */
  project: Project | undefined;
  className?: string;
}

export function MakeThisButton({
  project,
  className,
}: MakeThisButtonProps): ReactElement {
  const navigation = useNavigation();
  const startEntry = useStartEntry();
  const hasStash = Boolean(useStash().yarns?.length);
  const entry = useOpenEntry(
    ({ sourceProjectId }) => sourceProjectId === project?.id,
  );

  function handlePress(source: Project): void {
    startEntry(getSourceFields(source), {
      moreActions: [
        hasStash && {
          label: t('Choose yarn first'),
          description: t('Match it to your stash, and set that yarn aside'),
          icon: YarnIcon,
          onPress: () =>
            navigation.navigate('MakeFromStash', { projectId: source.id }),
        },
        entry && {
          label: t('Open “{{title}}”', { title: entry.title }),
          description: describeStatus(entry),
          icon: NotebookIcon,
          onPress: () =>
            navigation.navigate('NotebookEntry', { entryId: entry.id }),
        },
      ],
    });
  }

  return (
    <Button
      label={t('Make this')}
      disabled={!project}
      className={className}
      onPress={() => project && handlePress(project)}
    />
  );
}
