import { useNavigation } from '@react-navigation/native';
import { COLOR_PATTERN_LABELS } from '@woolgather/domain/stash/color-patterns';
import { getTotalYards, isUsedUp } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { formatFiber } from '@woolgather/domain/yarn/fiber';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { EyedropperIcon } from 'phosphor-react-native/src/icons/Eyedropper';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LinkedText } from '../../components/LinkedText';
import { YarnReservations } from '../../components/notebook/YarnReservations';
import {
  formatSkeins,
  getColorCaveat,
  getProductName,
  getYarnTitle,
} from '../../components/stash/stashText';
import { WeighLeftoverSheet } from '../../components/stash/WeighLeftoverSheet';
import {
  Banner,
  Button,
  Card,
  Header,
  IconButton,
  ListGroup,
  ListRow,
  ScrollScreen,
  Section,
  showErrorToast,
  Text,
} from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useStash } from '../../hooks/useStash';
import { formatNumber, joinFacts, t } from '../../i18n';
import { formatLongDate } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/types';
import { useUpdateStashYarnMutation } from '../../services/stashEndpoints';
import { ShadeSheet } from './ShadeSheet';
import { StashPlaceholder } from './StashPlaceholder';
import { useYarnMenu } from './useYarnMenu';
import { YarnPicture } from './YarnPicture';

function QuantityCard({ yarn }: { yarn: StashYarn }): ReactElement {
  const formatLength = useFormatLength();
  const [updateYarn] = useUpdateStashYarnMutation();
  const [isWeighing, setIsWeighing] = useState(false);

  return (
    <Card className="flex-row flex-wrap items-center justify-between gap-3 p-3">
      <View>
        <Text variant="title">{formatLength(getTotalYards(yarn))}</Text>
        <Text variant="caption" tone="soft">
          {formatSkeins(yarn.skeins)}
        </Text>
      </View>
      <Button
        label={t('Weigh a leftover')}
        icon={ScalesIcon}
        variant="secondary"
        size="small"
        onPress={() => setIsWeighing(true)}
      />
      {isWeighing && (
        <WeighLeftoverSheet
          yarnId={yarn.id}
          yardsPerSkein={yarn.yardsPerSkein}
          gramsPerSkein={yarn.gramsPerSkein}
          onSave={changes => updateYarn({ id: yarn.id, changes }).unwrap()}
          onClose={() => setIsWeighing(false)}
        />
      )}
    </Card>
  );
}

function GuessedWeightBanner({
  yarn: { id, weight },
}: {
  yarn: StashYarn;
}): ReactElement {
  const [updateYarn, { isLoading }] = useUpdateStashYarnMutation();
  return (
    <Banner
      tone="accent"
      icon={ScalesIcon}
      title={t('Weight guessed: {{name}}', {
        name: t(YARN_WEIGHT_LABELS[weight].name),
      })}
      action={{
        label: t('That’s right'),
        loading: isLoading,
        onPress: () =>
          updateYarn({ id, changes: { weight } })
            .unwrap()
            .catch(showErrorToast),
      }}
    />
  );
}

function FactList({ yarn }: { yarn: StashYarn }): ReactElement {
  const formatLength = useFormatLength();
  const { name, ply } = YARN_WEIGHT_LABELS[yarn.weight];
  const facts = [
    [t('Weight'), joinFacts([t(name), t(ply)])],
    [
      t('Coloring'),
      yarn.colorPattern === 'solid'
        ? ''
        : t(COLOR_PATTERN_LABELS[yarn.colorPattern]),
    ],
    [t('Fiber'), formatFiber(yarn.fiber)],
    [
      t('Per skein'),
      joinFacts([
        yarn.yardsPerSkein > 0 && formatLength(yarn.yardsPerSkein),
        yarn.gramsPerSkein !== null &&
          t('{{grams}} g', { grams: formatNumber(yarn.gramsPerSkein) }),
      ]),
    ],
    [t('Dye lot'), yarn.dyeLot],
    [t('Kept in'), yarn.location],
    [t('Price'), yarn.price],
    [t('Shop'), yarn.shop],
    [t('Bought on'), yarn.purchasedOn ? formatLongDate(yarn.purchasedOn) : ''],
    [t('Added'), formatLongDate(yarn.createdAt)],
  ].filter(([, value]) => value !== '');

  return (
    <ListGroup>
      {facts.map(([title, value]) => (
        <ListRow key={title} title={title} value={value} />
      ))}
    </ListGroup>
  );
}

function YarnDetails({ yarn }: { yarn: StashYarn }): ReactElement {
  const navigation = useNavigation();
  const showMenu = useYarnMenu(yarn);
  const [isChoosingShade, setIsChoosingShade] = useState(false);
  const productName = getProductName(yarn);
  const colorCaveat = getColorCaveat(yarn);
  const yarnId = yarn.id;

  const actions = (
    <>
      <IconButton
        icon={PencilSimpleIcon}
        label={t('Edit yarn')}
        onPress={() => navigation.navigate('EditStashYarn', { yarnId })}
      />
      <IconButton
        icon={DotsThreeIcon}
        label={t('Yarn options')}
        weight="bold"
        onPress={showMenu}
      />
    </>
  );
  const footer = isUsedUp(yarn) ? (
    <Button
      label={t('Add skeins')}
      onPress={() => navigation.navigate('EditStashYarn', { yarnId })}
    />
  ) : (
    <Button
      label={t('What can I make with this?')}
      icon={SparkleIcon}
      onPress={() => navigation.navigate('Suggestions', { yarnId })}
    />
  );

  return (
    <ScrollScreen header={<Header actions={actions} />} footer={footer}>
      <View className="gap-3">
        <YarnPicture yarn={yarn} />
        <View>
          <Text role="heading" variant="title">
            {getYarnTitle(yarn)}
          </Text>
          {productName ? <Text tone="soft">{productName}</Text> : null}
        </View>
        {colorCaveat ? (
          <Banner
            tone="accent"
            icon={EyedropperIcon}
            title={colorCaveat}
            action={{
              label: yarn.colorHex ? t('Confirm') : t('Choose'),
              onPress: () => setIsChoosingShade(true),
            }}
          />
        ) : null}
        {yarn.weightGuessed && <GuessedWeightBanner yarn={yarn} />}
        <QuantityCard yarn={yarn} />
      </View>
      <YarnReservations yarn={yarn} />
      <FactList yarn={yarn} />
      {yarn.notes ? (
        <Section title={t('Notes')}>
          <LinkedText>{yarn.notes}</LinkedText>
        </Section>
      ) : null}
      <Button
        label={t('Add another color of this yarn')}
        icon={PlusIcon}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('AddStashYarn', { template: yarn })}
      />
      {isChoosingShade && (
        <ShadeSheet yarn={yarn} onClose={() => setIsChoosingShade(false)} />
      )}
    </ScrollScreen>
  );
}

export function StashYarnScreen({
  route,
}: ScreenProps<'StashYarn'>): ReactElement {
  const stash = useStash();
  const yarn = stash.yarns?.find(({ id }) => id === route.params.yarnId);
  return yarn ? (
    <YarnDetails yarn={yarn} />
  ) : (
    <StashPlaceholder stash={stash} />
  );
}
