import { useNavigation } from '@react-navigation/native';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import type { RelatedProjects } from '@woolgather/domain/search/records';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ProjectCard } from '../../components/projects/ProjectCard';
import { Button, ListGroup, Section, SkeletonRows } from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { useQuery } from '../../hooks/useQuery';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import {
  queryProjects,
  queryRelatedProjects,
} from '../../services/projectEndpoints';
import { SamePatternRow } from './SamePatternRow';
import { SamePatternSummary } from './SamePatternSummary';

const SHOWN_VERSION_COUNT = 3;

interface SamePatternSectionProps {
  projectId: string;
  summary: RelatedProjects['samePattern'];
}

function SamePatternSection({
  projectId,
  summary,
}: SamePatternSectionProps): ReactElement {
  const navigation = useNavigation();
  const { items, isLoading } = usePagedList(
    queryProjects({ samePatternAs: projectId }),
  );
  const shownItems = items?.slice(0, SHOWN_VERSION_COUNT) ?? [];
  return (
    <Section title={t('Others who made this')}>
      <SamePatternSummary {...summary} />
      {isLoading && (
        <SkeletonRows
          count={Math.min(summary.projectCount, SHOWN_VERSION_COUNT)}
        />
      )}
      {shownItems.length > 0 && (
        <ListGroup>
          {shownItems.map(project => (
            <SamePatternRow key={project.id} project={project} />
          ))}
        </ListGroup>
      )}
      {!isLoading && summary.projectCount > shownItems.length && (
        <Button
          label={t('See everyone who made this')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('SamePattern', { projectId })}
        />
      )}
    </Section>
  );
}

function ProjectCarousel({
  title,
  projects,
}: {
  title: string;
  projects: ProjectSummary[];
}): ReactElement | null {
  const widthClass = useResponsive().hasLargeText ? 'w-64' : 'w-40';
  return projects.length === 0 ? null : (
    <Section title={title}>
      <View className="-mx-4">
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View className="flex-row gap-3 px-4">
            {projects.map(project => (
              <View key={project.id} className={widthClass}>
                <ProjectCard project={project} />
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
    </Section>
  );
}

/** Where a project leads. The page is complete without it, so it renders nothing until it has loaded. */
export function RelatedSections({
  project: { id, owner },
}: {
  project: ProjectSummary;
}): ReactElement | null {
  const { data: related } = useQuery(queryRelatedProjects(id));
  if (!related) {
    return null;
  }
  return (
    <>
      {related.samePattern.projectCount > 0 && (
        <SamePatternSection projectId={id} summary={related.samePattern} />
      )}
      <ProjectCarousel
        title={t('More by {{username}}', { username: owner.username })}
        projects={related.byMaker}
      />
      <ProjectCarousel title={t('More like it')} projects={related.similar} />
    </>
  );
}
