import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { t } from '../../i18n';
import { useTheme } from '../../theme/ThemeProvider';

const SWATCH_HEIGHT = 160;

function LabeledSwatch({
  label,
  colors,
}: {
  label: string;
  colors: string[];
}): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      className="flex-1 gap-1.5"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <YarnSwatch color={colors} width={width} height={SWATCH_HEIGHT} />
      <Text
        variant="caption"
        weight="medium"
        tone="soft"
        className="text-center"
      >
        {label}
      </Text>
    </View>
  );
}

interface PaletteComparisonProps {
  designColors: string[];
  /** Null where a picked yarn has no color. */
  ownColors: (string | null)[];
}

export function PaletteComparison({
  designColors,
  ownColors,
}: PaletteComparisonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="flex-row gap-3">
      <LabeledSwatch label={t('The design')} colors={designColors} />
      <LabeledSwatch
        label={t('In your yarn')}
        colors={ownColors.map(color => color ?? colors.edge)}
      />
    </View>
  );
}
