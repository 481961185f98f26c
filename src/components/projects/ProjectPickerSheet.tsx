import { MAX_SEARCH_LENGTH } from '@woolgather/domain/projects/filter-names';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedList } from '../../hooks/usePagedList';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { queryProjects } from '../../services/projectEndpoints';
import {
  Chip,
  EmptyState,
  ListGroupItem,
  PagedList,
  SearchField,
  Sheet,
} from '../ui';
import { ProjectRow } from './ProjectRow';

interface ProjectSearchProps {
  /** Limits the choice to the viewer's portfolio. */
  isPortfolioOnly?: boolean;
  /** The caller closes the sheet. */
  onSelect: (project: ProjectSummary) => void;
}

function ProjectSearch({
  isPortfolioOnly = false,
  onSelect,
}: ProjectSearchProps): ReactElement {
  const viewer = useViewer();
  const [searchText, setSearchText] = useState('');
  const [isOwnOnly, setIsOwnOnly] = useState(isPortfolioOnly);
  const list = usePagedList(
    queryProjects({
      q: useDebouncedValue(searchText).trim() || undefined,
      ...(isOwnOnly && { ownerId: viewer.id, sort: 'newest' }),
    }),
  );

  return (
    <>
      <View className="flex-row items-center gap-2 px-4 pb-3 pt-1">
        <SearchField
          placeholder={t('Search projects')}
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
          className="flex-1"
        />
        {!isPortfolioOnly && (
          <Chip
            label={t('Mine')}
            selected={isOwnOnly}
            onPress={() => setIsOwnOnly(!isOwnOnly)}
          />
        )}
      </View>
      <PagedList
        list={list}
        keyExtractor={project => project.id}
        empty={
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={t('No projects found')}
            message={t('Try another word, or publish the project first.')}
          />
        }
        renderItem={({ item: project, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={project === list.items?.at(-1)}
          >
            <ProjectRow
              project={project}
              trailing={null}
              onPress={() => onSelect(project)}
            />
          </ListGroupItem>
        )}
      />
    </>
  );
}

export function ProjectPickerSheet({
  onClose,
  ...props
}: ProjectSearchProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet visible fullHeight title={t('Choose a project')} onClose={onClose}>
      <ProjectSearch {...props} />
    </Sheet>
  );
}
