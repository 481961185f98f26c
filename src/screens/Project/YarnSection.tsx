import { useNavigation } from '@react-navigation/native';
import type { Project } from '@woolgather/domain/projects/records';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { pairYarns } from '@woolgather/domain/suggestions/pairing';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProjectYarnRow } from '../../components/projects/ProjectYarnRow';
import { SharedYarnNote } from '../../components/stash/SharedYarnNote';
import { getColorCaveat, getYarnTitle } from '../../components/stash/stashText';
import { Button, Icon, ListGroup, Section, Text } from '../../components/ui';
import { useInventory } from '../../hooks/useInventory';
import { t } from '../../i18n';

function InStashMark({ stashYarn }: { stashYarn: StashYarn }): ReactElement {
  const caveat = getColorCaveat(stashYarn);
  return (
    <View className="items-end">
      <View className="flex-row items-center gap-1">
        <Icon icon={CheckCircleIcon} size={14} tone="good" weight="fill" />
        <Text variant="caption" tone="good" className="shrink">
          {t('In stash')}
        </Text>
      </View>
      {caveat ? (
        <Text variant="micro" tone="soft">
          {caveat}
        </Text>
      ) : null}
    </View>
  );
}

/** A project's yarns, each marked if the viewer's stash covers it. */
export function YarnSection({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const { inventory } = useInventory();
  const pairing = useMemo(
    () => inventory && pairYarns(inventory, project.yarns),
    [inventory, project.yarns],
  );

  return (
    <Section title={t('Yarn')}>
      <ListGroup>
        {project.yarns.map((yarn, index) => {
          const stashYarn = pairing?.stashYarns[index];
          const swapButton = (
            <Button
              label={t('Swap')}
              aria-label={t('Swap {{color}}', {
                color: getYarnTitle(yarn),
              })}
              variant="link"
              size="small"
              className="-mx-3"
              onPress={() =>
                navigation.navigate('ColorSwapper', {
                  projectId: project.id,
                  colorHex: yarn.colorHex,
                })
              }
            />
          );
          return (
            <ProjectYarnRow
              key={index}
              yarn={yarn}
              accessory={
                stashYarn ? (
                  <InStashMark stashYarn={stashYarn} />
                ) : (
                  pairing && swapButton
                )
              }
            />
          );
        })}
        {pairing?.sharedYarns.map(shared => (
          <SharedYarnNote key={shared.yarn.id} shared={shared} />
        ))}
      </ListGroup>
      <Button
        label={t('Make it from my stash')}
        icon={YarnIcon}
        variant="secondary"
        onPress={() =>
          navigation.navigate('MakeFromStash', { projectId: project.id })
        }
      />
    </Section>
  );
}
