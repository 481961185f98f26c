import { getColorName } from '@woolgather/domain/color/names';
import { extractPalette } from '@woolgather/domain/color/palette';
import { includeColor } from '@woolgather/domain/color/swaps';
import type { Project } from '@woolgather/domain/projects/records';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ColorChoices } from '../../components/color/ColorChoices';
import { createPhotoColorSource } from '../../components/color/photoColorSource';
import { PhotoSampler } from '../../components/color/PhotoSampler';
import { Button, IconButton, ScrollScreen, Text } from '../../components/ui';
import { ColorField } from '../../components/yarn/ColorField';
import { t } from '../../i18n';
import { SwapPreview } from './SwapPreview';
import {
  createColorReplacement,
  describeColor,
  SwapResults,
  type Replacement,
} from './SwapResults';
import { useSaveSwapNote } from './useSaveSwapNote';

interface SwapEditorProps {
  header: ReactNode;
  photoUris: string[];
  project?: Project;
  /** Replaces the colors extracted from the photo. */
  knownPalette?: string[];
  initialHex?: string;
}

export function SwapEditor({
  header,
  photoUris,
  project,
  knownPalette,
  initialHex,
}: SwapEditorProps): ReactElement {
  const saveSwapNote = useSaveSwapNote(project);
  const [photoIndex, setPhotoIndex] = useState(0);
  const [palette, setPalette] = useState(knownPalette ?? []);
  const [pickedHex, setPickedHex] = useState(initialHex);
  const [selectedHex, setSelectedHex] = useState(initialHex);
  const [chosenTargetHex, setChosenTargetHex] = useState<string>();
  const [replacement, setReplacement] = useState<Replacement>();
  const [appliedSwaps, setAppliedSwaps] = useState<Record<string, string>>({});

  const hexes = pickedHex ? includeColor(palette, pickedHex) : palette;
  const sourceHex: string | undefined =
    hexes.find(hex => hex === selectedHex) ?? hexes[0];
  // Until a target is chosen, the results match the photo's own color.
  const targetHex = chosenTargetHex ?? sourceHex;
  const swaps =
    sourceHex && replacement?.hex
      ? { ...appliedSwaps, [sourceHex]: replacement.hex }
      : appliedSwaps;

  function getSourceName(hex: string): string {
    const projectYarn = project?.yarns.find(yarn => yarn.colorHex === hex);
    return projectYarn?.colorName || t(getColorName(hex));
  }

  function selectTarget(hex: string | undefined): void {
    setChosenTargetHex(hex);
    setReplacement(hex ? createColorReplacement(hex) : undefined);
  }

  function selectSource(hex: string): void {
    setSelectedHex(hex);
    selectTarget(undefined);
  }

  function handlePhotoPick(hex: string): void {
    setPickedHex(hex);
    selectSource(hex);
  }

  function applySwap(): void {
    if (sourceHex && replacement) {
      setAppliedSwaps(swaps);
      saveSwapNote({
        source: describeColor(sourceHex, getSourceName(sourceHex)),
        replacement: replacement.name,
      });
    }
  }

  const swap =
    sourceHex && replacement
      ? t('{{source}} → {{replacement}}', {
          source: getSourceName(sourceHex),
          replacement: replacement.name,
        })
      : null;
  const footer = (
    <View className="flex-row items-center gap-3">
      {project && knownPalette && (
        <SwapPreview project={project} swaps={swaps} />
      )}
      <Text
        variant="label"
        weight={swap ? 'semibold' : 'regular'}
        tone={swap ? 'ink' : 'soft'}
        numberOfLines={3}
        aria-live="polite"
        className="flex-1"
      >
        {swap ?? t('Choose a new color or a yarn')}
      </Text>
      <Button
        label={t('Apply')}
        disabled={!swap}
        className="min-w-24"
        onPress={applySwap}
      />
    </View>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <View className="gap-2">
        <View>
          <PhotoSampler
            key={photoUris[photoIndex]}
            uri={photoUris[photoIndex]}
            onCapture={pixels =>
              setPalette(knownPalette ?? extractPalette(pixels))
            }
            onPick={handlePhotoPick}
          />
          {photoUris.length > 1 && (
            <IconButton
              icon={CaretRightIcon}
              label={t('Next photo')}
              variant="overlay"
              className="absolute bottom-2 right-2"
              onPress={() => setPhotoIndex((photoIndex + 1) % photoUris.length)}
            />
          )}
        </View>
        <Text variant="caption" tone="soft">
          {t('Tap a color to swap it, or tap the photo for any other.')}
        </Text>
        <ColorChoices
          label={t('Color to swap')}
          colors={hexes.map(hex => ({ hex, name: getSourceName(hex) }))}
          selectedHex={sourceHex}
          onSelect={selectSource}
        />
      </View>
      {sourceHex && targetHex ? (
        <>
          <ColorField
            label={t('Swap it for')}
            value={chosenTargetHex}
            extraSource={createPhotoColorSource()}
            onChange={selectTarget}
          />
          <SwapResults
            targetHex={targetHex}
            selectedId={replacement?.id}
            onSelect={setReplacement}
          />
        </>
      ) : null}
    </ScrollScreen>
  );
}
