import type { Icon as IconComponent, IconWeight } from 'phosphor-react-native';
import { memo, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorRole } from '../../theme/tokens';

export type { IconComponent };

/** Icons grow with the text, but only as far as their tiles and touch targets allow. */
const MAX_ICON_SCALE = 1.25;

export interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: ColorRole;
  weight?: IconWeight;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export const Icon = memo(function IconContent({
  icon: Glyph,
  size = 20,
  tone = 'ink',
  weight,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const scale = Math.min(
    Math.max(PixelRatio.getFontScale(), 1),
    MAX_ICON_SCALE,
  );
  return (
    <Glyph
      aria-hidden
      size={size * scale}
      color={colors[tone]}
      weight={weight}
    />
  );
});

/** An accent icon on a tinted square, for the start of a row. */
export function IconTile({
  icon,
  size = 40,
}: Pick<IconProps, 'icon' | 'size'>): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-md bg-tint"
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} size={size / 2} tone="accent" />
    </View>
  );
}
