import { useNavigation } from '@react-navigation/native';
import type { Project } from '@woolgather/domain/projects/records';
import type { StashYarn } from '@woolgather/domain/stash/records';
import type { Substitute } from '@woolgather/domain/suggestions/plan';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProjectYarnRow } from '../../components/projects/ProjectYarnRow';
import { PairingWarnings } from '../../components/stash/PairingWarnings';
import { ReservedYarnToggle } from '../../components/stash/ReservedYarnToggle';
import { StashSwatch } from '../../components/stash/StashSwatch';
import {
  formatFiberNames,
  getColorCaveat,
  getProductName,
  getYarnTitle,
} from '../../components/stash/stashText';
import {
  Button,
  Icon,
  ListGroup,
  Section,
  Text,
  Touchable,
} from '../../components/ui';
import { useInventory } from '../../hooks/useInventory';
import { useYarnPlan } from '../../hooks/useYarnPlan';
import { joinFacts, t } from '../../i18n';

function InStashRow({
  substitute,
}: {
  substitute: Substitute<StashYarn>;
}): ReactElement {
  const navigation = useNavigation();
  const { yarn, warnings } = substitute;
  const facts = joinFacts([
    getProductName(yarn),
    formatFiberNames(yarn.fiber),
    getColorCaveat(yarn),
  ]);
  return (
    <Touchable
      accessibilityHint={t('Opens this yarn')}
      pressedScale={0.99}
      className="mx-3 mb-2.5 min-h-touch flex-row items-center gap-2.5 rounded-md bg-page px-2 py-1.5"
      onPress={() => navigation.navigate('StashYarn', { yarnId: yarn.id })}
    >
      <StashSwatch yarn={yarn} size={28} />
      <View className="flex-1">
        <Text
          variant="caption"
          weight="semibold"
          tone={warnings.length > 0 ? 'ink' : 'good'}
        >
          {t('In stash: {{color}}', { color: getYarnTitle(yarn) })}
        </Text>
        {facts ? (
          <Text variant="caption" tone="soft">
            {facts}
          </Text>
        ) : null}
        <PairingWarnings substitute={substitute} />
      </View>
      <Icon icon={CaretRightIcon} size={16} tone="soft" />
    </Touchable>
  );
}

/** A project's yarns, each with the yarn in the viewer's stash that covers it. */
export function YarnSection({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const { inventory } = useInventory();
  const plan = useYarnPlan(inventory, project.yarns, 'ready');

  return (
    <Section title={t('Yarn')}>
      <ListGroup>
        {project.yarns.map((yarn, index) => {
          const substitute = plan[index];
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
                navigation.navigate('MakeFromStash', {
                  projectId: project.id,
                  mode: 'ready',
                  swapIndex: index,
                })
              }
            />
          );
          return (
            <View key={index}>
              <ProjectYarnRow
                yarn={yarn}
                accessory={substitute === null && swapButton}
              />
              {substitute && <InStashRow substitute={substitute} />}
            </View>
          );
        })}
      </ListGroup>
      <ReservedYarnToggle />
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
