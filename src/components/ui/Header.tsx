import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { Box } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** `root` is a tab's large title. `back` and `close` lead with that button. */
  variant?: 'root' | 'back' | 'close';
  /** Replaces `navigation.goBack`. */
  onBack?: () => void;
  /** Icon buttons or a short status at the end. */
  actions?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  variant = 'back',
  onBack,
  actions,
  children,
}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const isRoot = variant === 'root';

  return (
    <Box style={[styles.bar, isRoot && styles.rootBar]}>
      {!isRoot && (
        <IconButton
          icon={variant === 'close' ? XIcon : CaretLeftIcon}
          label={variant === 'close' ? t('Close') : t('Back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <Box style={styles.title}>
        {children}
        {title ? (
          <Text
            role="heading"
            variant={isRoot ? 'title' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="micro"
            tone="soft"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Box>
      <Box style={styles.actions}>{actions}</Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 6,
  },
  rootBar: { paddingLeft: 16 },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
