import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Badge } from './Badge';
import { Icon, type IconProps } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { tone: 'ink', className: '' },
  outlined: { tone: 'ink', className: 'rounded-md border border-edge' },
  filled: { tone: 'page', className: 'rounded-full bg-ink' },
  /** Over a photo. */
  floating: { tone: 'ink', className: 'rounded-full bg-card/90' },
  /** Over a video or a black backdrop. */
  overlay: { tone: 'white', className: 'rounded-full bg-black/60' },
} as const;

export interface IconButtonProps
  extends IconProps, Omit<TouchableProps, 'children' | 'onPress'> {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = VARIANTS[variant].tone,
  size = variant === 'plain' ? 24 : 20,
  weight,
  badgeCount = 0,
  disabled,
  className = '',
  ...props
}: IconButtonProps): ReactElement {
  const variantClass =
    disabled && variant === 'filled'
      ? 'rounded-full bg-well'
      : VARIANTS[variant].className;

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
      className={`h-touch w-touch items-center justify-center ${variantClass} ${className}`}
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
