import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { addOpacity, createThemedStyles } from '../../theme/themedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { Badge } from './Badge';
import { Icon, type IconProps } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  plain: 'ink',
  outlined: 'ink',
  filled: 'page',
  /** Over a photo. */
  floating: 'ink',
  /** Over a video or a black backdrop. */
  overlay: 'white',
} as const;

export interface IconButtonProps
  extends IconProps, Omit<TouchableProps, 'children' | 'onPress' | 'style'> {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = TONES[variant],
  size = variant === 'plain' ? 24 : 20,
  weight,
  badgeCount = 0,
  disabled,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isMuted = disabled && variant === 'filled';

  return (
    <Touchable
      aria-label={
        badgeCount > 0
          ? t('{{label}}, {{badgeCount}} unread', { label, badgeCount })
          : label
      }
      pressedScale={0.9}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isMuted && styles.muted]}
      {...props}
    >
      <Icon
        icon={icon}
        size={size}
        weight={weight}
        tone={disabled ? 'edge' : tone}
      />
      <Badge count={badgeCount} className="absolute right-0.5 top-1" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  outlined: {
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  filled: { borderRadius: RADII.full, backgroundColor: colors.ink },
  floating: {
    borderRadius: RADII.full,
    backgroundColor: addOpacity(colors.card, 0.9),
  },
  overlay: {
    borderRadius: RADII.full,
    backgroundColor: addOpacity(colors.black, 0.6),
  },
  muted: { backgroundColor: colors.well },
}));
