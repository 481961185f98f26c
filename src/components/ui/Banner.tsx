import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { isConnectionError } from '../../services/errors';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  neutral: { iconTone: 'soft', className: 'border-line bg-well' },
  accent: { iconTone: 'accent', className: 'border-line bg-tint' },
  good: { iconTone: 'good', className: 'border-line bg-card' },
  danger: { iconTone: 'danger', className: 'border-danger bg-card' },
} as const;

interface BannerProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: keyof typeof TONES;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'loading'>;
  className?: string;
}

/** A notice that stays in the page. */
export function Banner({
  title,
  message,
  icon,
  tone = 'neutral',
  action,
  className = '',
}: BannerProps): ReactElement {
  // The action wraps under the text when the text would get less than this.
  const widthClass = useResponsive().hasLargeText ? 'basis-full' : 'basis-40';
  useAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row items-center gap-3 rounded-lg border px-3 ${TONES[tone].className} ${className}`}
    >
      {icon && (
        <Icon
          icon={icon}
          tone={TONES[tone].iconTone}
          weight={tone === 'neutral' ? 'regular' : 'fill'}
        />
      )}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2.5">
        <View className={`grow ${widthClass}`}>
          <Text variant="label" weight="semibold">
            {title}
          </Text>
          {message ? (
            <Text variant="caption" tone="soft">
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <Button
            variant="link"
            size="small"
            className="-mx-3 -my-2.5"
            {...action}
          />
        )}
      </View>
    </View>
  );
}

interface RefreshFailureBannerProps extends Pick<BannerProps, 'className'> {
  error: unknown;
  onRetry: () => void;
}

/** For a screen that shows an earlier result after the server failed. A lost connection is `OfflineBanner`'s to show. */
export function RefreshFailureBanner({
  error,
  onRetry,
  className,
}: RefreshFailureBannerProps): ReactElement | null {
  return !error || isConnectionError(error) ? null : (
    <Banner
      icon={WarningCircleIcon}
      title={t('Couldn’t refresh')}
      message={t('This is what you last loaded.')}
      action={{ label: t('Try again'), onPress: onRetry }}
      className={className}
    />
  );
}

interface OfflineBannerProps extends Pick<
  BannerProps,
  'message' | 'action' | 'className'
> {
  /** Shows the banner although the device has a network, as when a request got no answer. */
  isUnreachable?: boolean;
}

/** Renders nothing while the app is online. */
export function OfflineBanner({
  isUnreachable = false,
  ...props
}: OfflineBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  return isOnline && !isUnreachable ? null : (
    <Banner icon={WifiSlashIcon} title={t('Offline')} {...props} />
  );
}
