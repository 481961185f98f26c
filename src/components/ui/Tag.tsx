import type { ReactElement } from 'react';
import { addOpacity, createThemedStyles } from '../../theme/themedStyles';
import { RADII } from '../../theme/tokens';
import { Box } from './Box';
import { Icon, type IconComponent } from './Icon';
import { Text, type Tone } from './Text';

interface TagProps {
  label: string;
  icon?: IconComponent;
  tone?: Tone;
  /** `overlay` is for a tag drawn over a photo. */
  variant?: 'outlined' | 'overlay';
  className?: string;
}

/** A short fact that is not pressable. */
export function Tag({
  label,
  icon,
  variant = 'outlined',
  tone = variant === 'overlay' ? 'white' : 'soft',
  className,
}: TagProps): ReactElement {
  const styles = useStyles();
  return (
    <Box className={className} style={[styles.tag, styles[variant]]}>
      {icon && <Icon icon={icon} size={12} tone={tone} weight="fill" />}
      <Text variant="micro" weight="medium" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
}

const useStyles = createThemedStyles(colors => ({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADII.sm,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  outlined: { borderWidth: 1, borderColor: colors.edge },
  overlay: { backgroundColor: addOpacity(colors.black, 0.7) },
  label: { flexShrink: 1 },
}));
