import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  EmptyState,
  Header,
  ListGroupItem,
  PagedList,
  Screen,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import {
  queryProjects,
  queryRelatedProjects,
} from '../../services/projectEndpoints';
import { SamePatternRow } from './SamePatternRow';
import { SamePatternSummary } from './SamePatternSummary';

export function SamePatternScreen({
  route,
  navigation,
}: ScreenProps<'SamePattern'>): ReactElement {
  const { projectId } = route.params;
  const { data: related } = useQuery(queryRelatedProjects(projectId));
  const list = usePagedList(queryProjects({ samePatternAs: projectId }));

  return (
    <Screen header={<Header title={t('Others who made this')} />}>
      <PagedList
        list={list}
        keyExtractor={project => project.id}
        header={
          related?.samePattern.projectCount ? (
            <View className="pb-3">
              <SamePatternSummary {...related.samePattern} />
            </View>
          ) : null
        }
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index + 1 === list.items?.length}
          >
            <SamePatternRow project={item} />
          </ListGroupItem>
        )}
        empty={
          <EmptyState
            icon={YarnIcon}
            title={t('No one else has made this yet')}
            action={{
              label: t('Back to the project'),
              variant: 'secondary',
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </Screen>
  );
}
