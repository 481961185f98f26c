import {
  CATEGORY_LABELS,
  type Category,
} from '@woolgather/domain/projects/categories';
import type { UserProfile } from '@woolgather/domain/users/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProjectGrid } from '../../components/projects/ProjectGrid';
import { Chip, ChipRow, SectionLabel } from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { formatNumber, joinFacts, t } from '../../i18n';
import { cacheChanged, expireQueries } from '../../services/cache/changes';
import { queryProjects } from '../../services/projectEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { ProfileVideos } from '../Videos/ProfileVideos';

interface PortfolioProps {
  ownerId: string;
  categories?: UserProfile['categories'];
  header: ReactElement;
  empty: ReactElement;
}

export function Portfolio({
  ownerId,
  categories = [],
  header,
  empty,
}: PortfolioProps): ReactElement {
  const dispatch = useAppDispatch();
  const [selectedCategory, setSelectedCategory] = useState<Category>();
  const hasChoice = categories.length > 1;
  // The selection lapses when its last project is deleted.
  const category = hasChoice
    ? categories.find(entry => entry.category === selectedCategory)?.category
    : undefined;
  const list = usePagedList(
    queryProjects({
      ownerId,
      sort: 'newest',
      category: category && [category],
    }),
  );

  function refreshProfile(): void {
    dispatch(
      cacheChanged([expireQueries('user'), expireQueries('video', ownerId)]),
    );
    list.refresh();
  }

  return (
    <ProjectGrid
      list={{ ...list, refresh: refreshProfile }}
      header={
        <>
          {header}
          {list.items?.length !== 0 && (
            <SectionLabel className="pb-0.5 pt-1">{t('Projects')}</SectionLabel>
          )}
          {hasChoice && (
            <ChipRow>
              <Chip
                label={t('All')}
                selected={!category}
                onPress={() => setSelectedCategory(undefined)}
              />
              {categories.map(entry => (
                <Chip
                  key={entry.category}
                  label={joinFacts([
                    t(CATEGORY_LABELS[entry.category].plural),
                    formatNumber(entry.projectCount),
                  ])}
                  selected={entry.category === category}
                  onPress={() => setSelectedCategory(entry.category)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
      empty={empty}
      footer={
        <View className="px-1.5 pt-3">
          <ProfileVideos ownerId={ownerId} />
        </View>
      }
    />
  );
}
