import type { NamedColor } from '@woolgather/domain/color/names';
import { findNearestNamedColors } from '@woolgather/domain/color/swaps';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { EyedropperIcon } from 'phosphor-react-native/src/icons/Eyedropper';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ColorChoices } from '../../components/color/ColorChoices';
import { createPhotoColorSource } from '../../components/color/photoColorSource';
import { getProductName, getYarnTitle } from '../../components/stash/stashText';
import { Button, Section, Text } from '../../components/ui';
import { ColorSheet } from '../../components/yarn/ColorSheet';
import { SwatchPicker } from '../../components/yarn/SwatchPicker';
import { joinFacts, t } from '../../i18n';
import { YarnPicture } from './YarnPicture';

const ALTERNATIVE_COUNT = 9;

function listShades(guessedHex: string): NamedColor[] {
  const alternatives = findNearestNamedColors(guessedHex)
    .filter(({ item }) => item.hex !== guessedHex)
    .slice(0, ALTERNATIVE_COUNT)
    .map(({ item }) => ({ name: t(item.name), hex: item.hex }));
  return [{ name: t('Our guess'), hex: guessedHex }, ...alternatives];
}

interface ColorQuestionProps {
  yarn: StashYarn;
  /** The current answer. */
  colorHex: string | null;
  onChange: (hex: string) => void;
}

export function ColorQuestion({
  yarn,
  colorHex,
  onChange,
}: ColorQuestionProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <View className="gap-3">
        <YarnPicture colorHex={colorHex} photoUrl={yarn.photoUrl} />
        <View aria-live="polite">
          <Text role="heading" variant="title">
            {getYarnTitle(yarn)}
          </Text>
          <Text tone="soft">
            {joinFacts([
              getProductName(yarn),
              t(YARN_WEIGHT_LABELS[yarn.weight].name),
              yarn.location,
            ])}
          </Text>
        </View>
      </View>
      {yarn.colorHex ? (
        <Section title={t('Which is closest?')}>
          <ColorChoices
            label={t('Shade')}
            colors={listShades(yarn.colorHex)}
            selectedHex={colorHex}
            onSelect={onChange}
          />
        </Section>
      ) : (
        <Section title={t('What color is it?')}>
          <SwatchPicker
            selectedHexes={colorHex ? [colorHex] : []}
            onPress={onChange}
          />
        </Section>
      )}
      <Button
        label={t('Choose another color')}
        icon={EyedropperIcon}
        variant="secondary"
        size="small"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ColorSheet
          title={getYarnTitle(yarn)}
          initialHex={colorHex}
          extraSource={createPhotoColorSource(yarn.photoUrl)}
          onChoose={hex => {
            setIsChoosing(false);
            onChange(hex);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
