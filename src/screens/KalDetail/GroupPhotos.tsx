import { useNavigation } from '@react-navigation/native';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import { useState, type ReactElement } from 'react';
import { ChipRow, Photo, Section, Text, Touchable } from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { queryMilestonePhotos } from '../../services/milestoneEndpoints';
import { useKalPermissions, type JoinedKal } from './kalPermissions';

/** The latest milestone photos that are no spoiler for the viewer. Renders nothing without any. */
export function GroupPhotos({ kal }: { kal: JoinedKal }): ReactElement | null {
  const navigation = useNavigation();
  const maxPercent = Math.min(
    useKalPermissions(kal).visiblePercent,
    COMPLETE_PERCENT,
  );
  const { data } = useQuery(queryMilestonePhotos(kal.id, maxPercent));
  // A milestone changes the query, and the row must not collapse while the next one loads.
  const [page, setPage] = useState(data);
  if (data && data !== page) {
    setPage(data);
  }
  const milestones =
    page?.items.filter(
      ({ photoUrl, percent }) => photoUrl && percent <= maxPercent,
    ) ?? [];
  const uris = milestones.map(milestone => milestone.photoUrl!);

  return milestones.length === 0 ? null : (
    <Section title={t('From the group')}>
      <ChipRow>
        {milestones.map(
          ({ id, thumbUrl, user: { username } }, initialIndex) => (
            <Touchable
              key={id}
              aria-label={t('Photo by {{username}}', { username })}
              pressedScale={0.98}
              className="w-32 gap-1"
              onPress={() =>
                navigation.navigate('PhotoViewer', { uris, initialIndex })
              }
            >
              <Photo uri={thumbUrl!} className="h-32 rounded-lg" />
              <Text variant="caption" tone="soft" numberOfLines={1}>
                {username}
              </Text>
            </Touchable>
          ),
        )}
      </ChipRow>
    </Section>
  );
}
