import type { NamedColor } from '@woolgather/domain/color/names';
import { findNearestNamedColors } from '@woolgather/domain/color/swaps';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { EyedropperIcon } from 'phosphor-react-native/src/icons/Eyedropper';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ColorChoices } from '../../components/color/ColorChoices';
import { createPhotoColorSource } from '../../components/color/photoColorSource';
import { usePhotoUpload } from '../../components/hooks/usePhotoUpload';
import {
  formatWeight,
  getProductName,
  getYarnTitle,
} from '../../components/stash/stashText';
import {
  Button,
  Section,
  Sheet,
  showErrorToast,
  Text,
} from '../../components/ui';
import { ColorSheet } from '../../components/yarn/ColorSheet';
import { SwatchPicker } from '../../components/yarn/SwatchPicker';
import type { LocalFile } from '../../device/files';
import { joinFacts, t } from '../../i18n';
import { useUpdateStashYarnMutation } from '../../services/stashEndpoints';
import { YarnPicture } from './YarnPicture';

const ALTERNATIVE_COUNT = 9;

function listShades(hex: string, isGuessed: boolean): NamedColor[] {
  const alternatives = findNearestNamedColors(hex)
    .filter(({ item }) => item.hex !== hex)
    .slice(0, ALTERNATIVE_COUNT)
    .map(({ item }) => ({ name: t(item.name), hex: item.hex }));
  return [
    { name: isGuessed ? t('Our guess') : t('Your pick'), hex },
    ...alternatives,
  ];
}

interface ShadeSheetProps {
  yarn: StashYarn;
  onClose: () => void;
}

/** Confirms or corrects the color of one yarn. */
export function ShadeSheet({ yarn, onClose }: ShadeSheetProps): ReactElement {
  const [updateYarn, { isLoading }] = useUpdateStashYarnMutation();
  const [colorHex, setColorHex] = useState(yarn.colorHex);
  const [newPhotoUrl, setNewPhotoUrl] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const upload = usePhotoUpload(({ url }) => setNewPhotoUrl(url));
  const photoUrl = newPhotoUrl ?? yarn.photoUrl;

  function handleChoose(hex: string, photo?: LocalFile): void {
    setIsChoosing(false);
    setColorHex(hex);
    if (photo) {
      upload.uploadPhoto(photo);
    }
  }

  function saveColor(hex: string): void {
    const colorName = getYarnTitle({ ...yarn, colorHex: hex });
    updateYarn({
      id: yarn.id,
      changes: { colorHex: hex, colorName, photoUrl: newPhotoUrl },
    })
      .unwrap()
      .then(onClose, showErrorToast);
  }

  return (
    <Sheet
      visible
      title={getYarnTitle(yarn)}
      onClose={onClose}
      footer={
        <Button
          label={t('Looks right')}
          disabled={!colorHex}
          loading={isLoading || upload.isUploading}
          onPress={() => colorHex && saveColor(colorHex)}
        />
      }
    >
      <View className="gap-2">
        <YarnPicture yarn={{ ...yarn, colorHex, photoUrl }} />
        <Text tone="soft">
          {joinFacts([getProductName(yarn), formatWeight(yarn), yarn.location])}
        </Text>
      </View>
      {yarn.colorHex ? (
        <Section title={t('Which is closest?')}>
          <ColorChoices
            label={t('Shade')}
            colors={listShades(yarn.colorHex, yarn.colorGuessed)}
            selectedHex={colorHex}
            onSelect={setColorHex}
          />
        </Section>
      ) : (
        <Section title={t('What color is it?')}>
          <SwatchPicker
            selectedHexes={colorHex ? [colorHex] : []}
            onPress={setColorHex}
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
          title={t('Color')}
          initialHex={colorHex}
          extraSource={createPhotoColorSource(photoUrl)}
          onChoose={handleChoose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Sheet>
  );
}
