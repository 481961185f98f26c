import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useResponsive } from '../../hooks/useResponsive';
import { SCREEN_PADDING } from '../../theme/tokens';
import { PagedList, SkeletonGroup, type PagedListProps } from '../ui';
import { ProjectCard, ProjectCardSkeleton } from './ProjectCard';

/** Half of the gap between two cards. */
const CELL_PADDING = 6;
const SKELETON_ROW_COUNT = 3;

type GridProps<Item> = Pick<
  PagedListProps<Item>,
  'ref' | 'list' | 'header' | 'empty' | 'footer' | 'getItemType'
>;

interface CardGridProps<Item> extends GridProps<Item> {
  /** Must keep its reference between renders. */
  renderCard: (item: Item) => ReactElement;
}

function getItemId({ id }: { id: string }): string {
  return id;
}

const GridSkeleton = memo(function GridSkeletonContent({
  columnCount,
}: {
  columnCount: number;
}): ReactElement {
  return (
    <SkeletonGroup className="flex-row flex-wrap">
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View
          key={index}
          style={{ width: `${100 / columnCount}%`, padding: CELL_PADDING }}
        >
          <ProjectCardSkeleton />
        </View>
      ))}
    </SkeletonGroup>
  );
});

/** A paged grid that gains columns on a wide window. `header` gets the screen's horizontal padding. */
export function CardGrid<Item extends { id: string }>({
  renderCard,
  header,
  ...props
}: CardGridProps<Item>): ReactElement {
  const { gridColumnCount } = useResponsive();
  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <View className="grow" style={{ padding: CELL_PADDING }}>
        {renderCard(item)}
      </View>
    ),
    [renderCard],
  );

  return (
    <PagedList
      numColumns={gridColumnCount}
      horizontalPadding={SCREEN_PADDING - CELL_PADDING}
      header={
        header && (
          <View style={{ paddingHorizontal: CELL_PADDING }}>{header}</View>
        )
      }
      skeleton={<GridSkeleton columnCount={gridColumnCount} />}
      keyExtractor={getItemId}
      renderItem={renderItem}
      {...props}
    />
  );
}

function renderProjectCard(project: ProjectSummary): ReactElement {
  return <ProjectCard project={project} />;
}

export function ProjectGrid(props: GridProps<ProjectSummary>): ReactElement {
  return <CardGrid renderCard={renderProjectCard} {...props} />;
}
