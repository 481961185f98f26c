import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import {
  getErrorMessage,
  getErrorStatus,
  isConnectionError,
} from '../../services/errors';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconComponent } from './Icon';
import { KnittedIcon } from './KnittedIcon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  /** The one next step. */
  action?: Pick<
    ButtonProps,
    'label' | 'onPress' | 'icon' | 'variant' | 'loading'
  >;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { hasLargeText } = useResponsive();
  return (
    <View className="w-full max-w-[360px] grow items-center justify-center gap-4 self-center px-4 pb-12 pt-6">
      {hasLargeText ? (
        <IconTile icon={icon} size={56} />
      ) : (
        <KnittedIcon icon={icon} />
      )}
      <View className="gap-1 self-stretch">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="label" tone="soft" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button className="min-w-56 max-w-full" {...action} />}
      {children}
    </View>
  );
}

function describeError(error: unknown): EmptyStateProps {
  if (isConnectionError(error)) {
    return {
      icon: WifiSlashIcon,
      title: getErrorMessage(error),
      message: t('Check your signal or Wi-Fi, then try again.'),
    };
  }
  const isRefusal = (getErrorStatus(error) ?? 500) < 500;
  return isRefusal
    ? { icon: WarningCircleIcon, title: getErrorMessage(error) }
    : {
        icon: WarningCircleIcon,
        title: t('Something went wrong'),
        message: t('We dropped a stitch, and this didn’t load.'),
      };
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** The state of a screen whose request failed, whether offline or refused. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      {...describeError(error)}
      action={{ label: t('Try again'), variant: 'secondary', onPress: onRetry }}
    />
  );
}
