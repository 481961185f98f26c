import { useNavigation } from '@react-navigation/native';
import { CONTRAST_LABELS, hasSupplies } from '@woolgather/domain/kals/supplies';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { NeedleIcon } from 'phosphor-react-native/src/icons/Needle';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ScissorsIcon } from 'phosphor-react-native/src/icons/Scissors';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { ColorLetterTile } from '../../components/kals/ColorLetterTile';
import {
  formatColorLabel,
  formatColorPair,
  getNeedlesLabel,
} from '../../components/kals/supplyText';
import {
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Section,
} from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { joinFacts, t } from '../../i18n';
import { useKalPermissions, type ShownKal } from './kalPermissions';

/** The yarn list. Without one, only the host sees anything. */
export function SuppliesSection({
  kal,
}: {
  kal: ShownKal;
}): ReactElement | null {
  const navigation = useNavigation();
  const formatLength = useFormatLength();
  const { canEdit } = useKalPermissions(kal);
  const { yarns, contrasts, needles, notions } = kal.supplies;
  const canPickKit =
    yarns.length > 0 &&
    (kal.membership !== null || (kal.status !== 'closed' && !kal.removed));

  if (!hasSupplies(kal.supplies) && !canEdit) {
    return null;
  }
  return (
    <Section title={t('What you’ll need')}>
      <ListGroup>
        {yarns.map(({ weight, yardsNeeded, note }, index) => (
          <ListRow
            key={index}
            leading={<ColorLetterTile index={index} />}
            title={joinFacts([
              t(YARN_WEIGHT_LABELS[weight].name),
              formatLength(yardsNeeded),
            ])}
            subtitle={joinFacts([formatColorLabel(index), note])}
          />
        ))}
        {contrasts.length > 0 && (
          <ListRow
            leading={<IconTile icon={CircleHalfIcon} />}
            title={t('Contrast')}
            subtitle={contrasts
              .map(contrast =>
                joinFacts([
                  formatColorPair(contrast),
                  t(CONTRAST_LABELS[contrast.level]),
                ]),
              )
              .join('\n')}
          />
        )}
        {needles !== '' && (
          <ListRow
            leading={<IconTile icon={NeedleIcon} />}
            title={getNeedlesLabel(kal.craft)}
            subtitle={needles}
          />
        )}
        {notions !== '' && (
          <ListRow
            leading={<IconTile icon={ScissorsIcon} />}
            title={t('Notions')}
            subtitle={notions}
          />
        )}
        {canEdit && (
          <ListRow
            leading={<IconTile icon={PencilSimpleIcon} />}
            title={
              hasSupplies(kal.supplies)
                ? t('Edit the yarn list')
                : t('Add a yarn list')
            }
            onPress={() =>
              navigation.navigate('EditKalSupplies', { kalId: kal.id })
            }
          />
        )}
      </ListGroup>
      {canPickKit && (
        <Button
          label={t('Pick my kit')}
          icon={YarnIcon}
          variant="secondary"
          onPress={() => navigation.navigate('KalKit', { kalId: kal.id })}
        />
      )}
    </Section>
  );
}
