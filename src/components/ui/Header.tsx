import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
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
    <View
      className={`min-h-14 flex-row items-center gap-1 py-1.5 pr-1.5 ${isRoot ? 'pl-4' : 'pl-1.5'}`}
    >
      {!isRoot && (
        <IconButton
          icon={variant === 'close' ? XIcon : CaretLeftIcon}
          label={variant === 'close' ? t('Close') : t('Back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View className="flex-1">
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
      </View>
      <View className="flex-row items-center">{actions}</View>
    </View>
  );
}
