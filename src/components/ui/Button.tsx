import type { ReactElement } from 'react';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const VARIANTS = {
  primary: { tone: 'page', enabledClass: 'bg-ink', disabledClass: 'bg-well' },
  secondary: {
    tone: 'ink',
    enabledClass: 'border border-edge',
    disabledClass: 'border border-line',
  },
  danger: { tone: 'page', enabledClass: 'bg-danger', disabledClass: 'bg-well' },
  ghost: { tone: 'ink', enabledClass: '', disabledClass: '' },
  link: { tone: 'accent', enabledClass: '', disabledClass: '' },
} satisfies Record<
  string,
  { tone: Tone; enabledClass: string; disabledClass: string }
>;

export interface ButtonProps extends Omit<
  TouchableProps,
  'children' | 'onPress'
> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** What a press acts on, if a press replaces it. A double tap then acts only on the one that was shown. */
  subjectId?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  subjectId,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const isGuarded = useDoubleTapGuard(subjectId);
  const { tone: enabledTone, enabledClass, disabledClass } = VARIANTS[variant];
  const tone = disabled ? 'soft' : enabledTone;
  const sizeClass =
    size === 'small'
      ? 'min-h-touch px-3'
      : `min-h-12 ${icon ? 'px-2.5' : 'px-4'}`;

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading || isGuarded}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-md py-2 ${sizeClass} ${disabled ? disabledClass : enabledClass} ${className}`}
      {...props}
    >
      {loading ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon icon={icon} size={18} tone={tone} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'body'}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
