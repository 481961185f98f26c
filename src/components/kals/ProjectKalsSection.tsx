import { useNavigation } from '@react-navigation/native';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';
import { usePagedList } from '../../hooks/usePagedList';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t } from '../../i18n';
import { queryKals } from '../../services/kalEndpoints';
import { Banner, Button, Card, IconTile, ListRow, Section } from '../ui';
import { KalCard } from './KalCard';

const PAGE_SIZE = 3;

/** The open KALs that make `project`, and a way to start one. */
export function ProjectKalsSection({
  project,
}: {
  project: ProjectSummary;
}): ReactElement {
  const navigation = useNavigation();
  const runVerified = useVerifiedAction();
  const list = usePagedList(
    queryKals({ projectId: project.id, limit: PAGE_SIZE }),
  );

  return (
    <Section title={t('KALs')}>
      {list.items?.map(kal => (
        <KalCard key={kal.id} kal={kal} />
      ))}
      {list.hasMore && (
        <Button
          label={t('Show more KALs')}
          variant="secondary"
          size="small"
          loading={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
      {list.error !== undefined && (
        <Banner
          title={t('KALs couldn’t be loaded')}
          action={{ label: t('Try again'), onPress: list.refresh }}
        />
      )}
      <Card>
        <ListRow
          leading={<IconTile icon={UsersThreeIcon} />}
          title={t('Start a KAL')}
          subtitle={t('Invite others to make this with you')}
          onPress={() =>
            runVerified(() => navigation.navigate('CreateKal', { project }))
          }
        />
      </Card>
    </Section>
  );
}
