import { normalizeHex } from '@woolgather/domain/color/hex';
import { getColorName } from '@woolgather/domain/color/names';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, {
  HueSlider,
  Panel1,
  type ColorPickerRef,
} from 'reanimated-color-picker';
import type { LocalFile } from '../../device/files';
import { t } from '../../i18n';
import { RADII } from '../../theme/tokens';
import { Button, ErrorText, Input, SegmentedControl, Sheet, Text } from '../ui';
import { SwatchPicker } from './SwatchPicker';
import { YarnSwatch } from './YarnSwatch';

const DEFAULT_PICKER_HEX = '#3F6A9B';

/** A further way to choose a color, shown as one more segment of the sheet. */
export interface ColorSource {
  label: string;
  render: (onPick: (hex: string, photo?: LocalFile) => void) => ReactNode;
}

interface ColorSheetProps {
  title: string;
  initialHex: string | null;
  extraSource?: ColorSource;
  /** `photo` is a new one on which the member picked a color. */
  onChoose: (hex: string, photo?: LocalFile) => void;
  onClose: () => void;
}

/** Chooses a color from the named swatches, a picker or a typed code. It is open while it is mounted. */
export function ColorSheet({
  title,
  initialHex,
  extraSource,
  onChoose,
  onClose,
}: ColorSheetProps): ReactElement {
  const [source, setSource] = useState('swatches');
  const [code, setCode] = useState(initialHex ?? '');
  const [pickerStartHex, setPickerStartHex] = useState(DEFAULT_PICKER_HEX);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [sampledPhoto, setSampledPhoto] = useState<LocalFile>();
  const pickerRef = useRef<ColorPickerRef>(null);
  const hex = normalizeHex(code);

  const sources = [
    { value: 'swatches', label: t('Swatches') },
    { value: 'picker', label: t('Picker') },
    ...(extraSource ? [{ value: 'extra', label: extraSource.label }] : []),
  ];

  function handleSourceChange(nextSource: string): void {
    setPickerStartHex(hex ?? DEFAULT_PICKER_HEX);
    setSource(nextSource);
  }

  function handleExtraPick(pickedHex: string, photo?: LocalFile): void {
    setCode(pickedHex);
    setSampledPhoto(photo);
  }

  function handleCodeChange(text: string): void {
    setCode(text);
    const typedHex = normalizeHex(text);
    if (typedHex) {
      pickerRef.current?.setColor(typedHex);
    }
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('Use this color')}
          onPress={() =>
            hex ? onChoose(hex, sampledPhoto) : setHasSubmitted(true)
          }
        />
      }
    >
      <SegmentedControl
        label={t('How to choose')}
        options={sources}
        value={source}
        onChange={handleSourceChange}
      />
      {source === 'swatches' && (
        <SwatchPicker selectedHexes={hex ? [hex] : []} onPress={setCode} />
      )}
      {source === 'picker' && (
        <ColorPicker
          ref={pickerRef}
          value={pickerStartHex}
          boundedThumb
          thumbSize={32}
          sliderThickness={44}
          onCompleteJS={color => setCode(color.hex.toUpperCase())}
        >
          <Panel1 style={styles.panel} />
          <HueSlider style={styles.slider} />
        </ColorPicker>
      )}
      {source === 'extra' && extraSource?.render(handleExtraPick)}
      <View className="gap-2">
        <View className="flex-row items-center gap-3">
          <YarnSwatch color={hex} size={46} />
          <Text
            weight="semibold"
            tone={hex ? 'ink' : 'soft'}
            aria-live="polite"
            className="flex-1"
          >
            {hex ? t(getColorName(hex)) : t('No color yet')}
          </Text>
          <Input
            aria-label={t('Color code')}
            placeholder={t('Code')}
            autoCapitalize="characters"
            autoCorrect={false}
            invalid={hasSubmitted && !hex}
            value={code}
            onChangeText={handleCodeChange}
            className="flex-1"
          />
        </View>
        {hasSubmitted && !hex && (
          <ErrorText
            message={t('Choose a color, or enter a code such as 1F4E79')}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: { height: 136, borderRadius: RADII.md },
  slider: { marginTop: 12, borderRadius: RADII.md },
});
