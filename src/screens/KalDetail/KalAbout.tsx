import { useNavigation } from '@react-navigation/native';
import type { KalDetail } from '@woolgather/domain/kals/records';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import type { ReactElement } from 'react';
import {
  formatDateRange,
  getTimeZoneCity,
} from '../../components/kals/kalText';
import { StashCoverageLabel } from '../../components/kals/StashCoverageLabel';
import { LinkedText } from '../../components/LinkedText';
import { ProjectRow } from '../../components/projects/ProjectRow';
import {
  Avatar,
  Card,
  IconTile,
  ListGroup,
  ListRow,
  Section,
} from '../../components/ui';
import { useOpenProject } from '../../hooks/useOpenProject';
import { t } from '../../i18n';

export function KalAbout({ kal }: { kal: KalDetail }): ReactElement {
  const navigation = useNavigation();
  const openProject = useOpenProject();
  const { host, project } = kal;

  return (
    <>
      {kal.description !== '' && <LinkedText>{kal.description}</LinkedText>}
      {project && (
        <Section
          title={t('We’re making')}
          trailing={kal.coveredByStash && <StashCoverageLabel />}
        >
          <Card>
            <ProjectRow
              project={project}
              onPress={() => openProject(project)}
            />
          </Card>
        </Section>
      )}
      <ListGroup>
        {host && (
          <ListRow
            leading={<Avatar user={host} size={40} />}
            title={host.username}
            subtitle={t('Host')}
            onPress={() =>
              navigation.navigate('Profile', { username: host.username })
            }
          />
        )}
        <ListRow
          leading={<IconTile icon={CalendarBlankIcon} />}
          title={formatDateRange(kal)}
          subtitle={t('Days start at midnight, {{city}} time', {
            city: getTimeZoneCity(kal.timeZone),
          })}
        />
        {kal.mystery && (
          <ListRow
            leading={<IconTile icon={QuestionIcon} />}
            title={t('No spoilers')}
            subtitle={t(
              'Clues unlock on their day. Photos from further ahead stay covered until you tap them.',
            )}
          />
        )}
      </ListGroup>
    </>
  );
}
