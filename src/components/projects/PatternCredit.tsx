import type { Project } from '@woolgather/domain/projects/records';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { joinFacts, t } from '../../i18n';
import { Card, Icon, IconTile, ListRow, Section, showErrorToast } from '../ui';
import { getHostname } from './getHostname';

export function PatternCredit({
  project: { patternName, patternDesigner, patternUrl },
}: {
  project: Pick<Project, 'patternName' | 'patternDesigner' | 'patternUrl'>;
}): ReactElement | null {
  // The host is shown so that a member knows where the link leads before opening it.
  const [title, ...details] = [
    patternName,
    patternDesigner && t('By {{patternDesigner}}', { patternDesigner }),
    patternUrl && getHostname(patternUrl),
  ].filter(Boolean);
  if (!title) {
    return null;
  }

  return (
    <Section title={t('Pattern')}>
      <Card>
        <ListRow
          role="link"
          leading={<IconTile icon={BookOpenTextIcon} />}
          title={title}
          subtitle={joinFacts(details)}
          trailing={
            patternUrl ? (
              <Icon icon={ArrowSquareOutIcon} size={18} tone="soft" />
            ) : null
          }
          onPress={
            patternUrl
              ? () => Linking.openURL(patternUrl).catch(showErrorToast)
              : undefined
          }
        />
      </Card>
    </Section>
  );
}
