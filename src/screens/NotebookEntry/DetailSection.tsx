import { useNavigation } from '@react-navigation/native';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { CATEGORY_LABELS } from '@woolgather/domain/projects/categories';
import { CRAFT_LABELS } from '@woolgather/domain/projects/crafts';
import { formatMillimeters } from '@woolgather/domain/projects/needles';
import type { ReactElement } from 'react';
import { KalCover } from '../../components/kals/KalCover';
import { SectionLink } from '../../components/notebook/SectionLink';
import { ListGroup, ListRow, Photo, Section } from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { joinFacts, t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { queryKal } from '../../services/kalEndpoints';

function listFacts(
  entry: NotebookEntry,
): [title: string, value: string | null][] {
  const { craft, category, needleMm, otherNeedlesMm, startedOn } = entry;
  const needles = [needleMm ?? [], otherNeedlesMm]
    .flat()
    .map(formatMillimeters)
    .join(', ');
  return [
    [
      t('Kind'),
      joinFacts([
        category && t(CATEGORY_LABELS[category].name),
        t(CRAFT_LABELS[craft]),
      ]),
    ],
    [craft === 'crochet' ? t('Hooks') : t('Needles'), needles],
    [t('Gauge'), entry.gauge],
    [t('Started'), startedOn && formatDate(startedOn)],
  ];
}

export function DetailSection({
  entry,
}: {
  entry: NotebookEntry;
}): ReactElement {
  const navigation = useNavigation();
  const { id: entryId, kalId, sourceProject } = entry;
  const { data: kal } = useQuery(kalId ? queryKal(kalId) : undefined);

  return (
    <Section
      title={t('Details')}
      trailing={
        <SectionLink
          label={t('Edit')}
          aria-label={t('Edit this entry')}
          onPress={() => navigation.navigate('EditEntry', { entryId })}
        />
      }
    >
      <ListGroup>
        {listFacts(entry).map(
          ([title, value]) =>
            value && <ListRow key={title} title={title} value={value} />,
        )}
        {kal && (
          <ListRow
            leading={<KalCover kal={kal} size={40} />}
            title={kal.name}
            subtitle={
              kal.craft === 'crochet' ? t('Crochet-along') : t('Knit-along')
            }
            onPress={() => navigation.navigate('KalDetail', { kalId: kal.id })}
          />
        )}
        {sourceProject && (
          <ListRow
            leading={
              <Photo
                uri={sourceProject.cover.thumbUrl}
                className="h-10 w-10 rounded-md"
              />
            }
            title={sourceProject.title}
            subtitle={t('Inspired by {{username}}', {
              username: sourceProject.owner.username,
            })}
            onPress={() =>
              navigation.navigate('ProjectDetail', {
                projectId: sourceProject.id,
              })
            }
          />
        )}
      </ListGroup>
    </Section>
  );
}
