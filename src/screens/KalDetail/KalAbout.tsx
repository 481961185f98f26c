import { useNavigation } from '@react-navigation/native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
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
import { formatDate } from '../../i18n/dates';
import type { ShownKal } from './kalPermissions';
import { SuppliesSection } from './SuppliesSection';

export function KalAbout({ kal }: { kal: ShownKal }): ReactElement {
  const navigation = useNavigation();
  const openProject = useOpenProject();
  const { host, project } = kal;

  return (
    <>
      {kal.description !== '' && <LinkedText>{kal.description}</LinkedText>}
      {project && (
        <Section
          title={t('We’re making')}
          trailing={<StashCoverageLabel kal={kal} />}
        >
          <Card>
            <ProjectRow
              project={project}
              onPress={() => openProject(project)}
            />
          </Card>
        </Section>
      )}
      <SuppliesSection kal={kal} />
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
        {kal.finishByDate !== null && (
          <ListRow
            leading={<IconTile icon={GiftIcon} />}
            title={t('Prize draw')}
            subtitle={t('Finish by {{date}} to enter', {
              date: formatDate(kal.finishByDate),
            })}
          />
        )}
        {kal.mystery && (
          <ListRow
            leading={<IconTile icon={QuestionIcon} />}
            title={t('No spoilers')}
            subtitle={t(
              'Clues unlock on their day. Photos and chat from further ahead stay covered until you tap them.',
            )}
          />
        )}
      </ListGroup>
    </>
  );
}
