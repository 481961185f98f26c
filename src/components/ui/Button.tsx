import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme/themedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const TONES = {
  primary: 'page',
  secondary: 'ink',
  danger: 'page',
  ghost: 'ink',
  link: 'accent',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<
  TouchableProps,
  'children' | 'onPress' | 'style'
> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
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
  ...props
}: ButtonProps): ReactElement {
  const isGuarded = useDoubleTapGuard(subjectId);
  const styles = useStyles();
  const disabledStyles = useDisabledStyles();
  const tone = disabled ? 'soft' : TONES[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading || isGuarded}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        icon && size === 'regular' && styles.regularWithIcon,
        styles[variant],
        disabled && disabledStyles[variant],
      ]}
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
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADII.md,
    paddingVertical: 8,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
  regular: { minHeight: 48, paddingHorizontal: 16 },
  regularWithIcon: { paddingHorizontal: 10 },
  primary: { backgroundColor: colors.ink },
  secondary: { borderWidth: 1, borderColor: colors.edge },
  danger: { backgroundColor: colors.danger },
  ghost: {},
  link: {},
  label: { flexShrink: 1, textAlign: 'center' },
}));

const useDisabledStyles = createThemedStyles(colors => ({
  primary: { backgroundColor: colors.well },
  secondary: { borderColor: colors.line },
  danger: { backgroundColor: colors.well },
  ghost: {},
  link: {},
}));
