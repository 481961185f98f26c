import { MAX_PREMIUM_FILES } from '@woolgather/domain/pattern-files/limits';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { IconComponent } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import type { PremiumBenefit } from '../../hooks/usePremiumAction';
import { formatNumber, t } from '../../i18n';

export interface Benefit {
  id: PremiumBenefit;
  icon: IconComponent;
  title: string;
  description: string;
  /** Shown under the screen's title when a lock on this benefit opened it. */
  reason: string;
}

/** The benefits that this build can deliver, starting with `firstId`. */
export function useBenefits(firstId: PremiumBenefit = 'offline'): Benefit[] {
  const { push } = useDevice();
  const benefits: Benefit[] = [
    {
      id: 'kals',
      icon: UsersThreeIcon,
      title: t('Premium KALs'),
      description: t('Join them, or host your own'),
      reason: t('Knit or crochet along in circles just for Premium members.'),
    },
    {
      id: 'offline',
      icon: DownloadSimpleIcon,
      title: t('Patterns offline'),
      description: t('Your PDFs anywhere, and a library of {{limit}}', {
        limit: formatNumber(MAX_PREMIUM_FILES),
      }),
      reason: t('Take your patterns where there’s no signal.'),
    },
    {
      id: 'filters',
      icon: SlidersHorizontalIcon,
      title: t('Advanced filters'),
      description: t('Fiber, yarn length, needle or hook size'),
      reason: t('Find what fits the yarn, needles and hooks you have.'),
    },
    {
      id: 'notifications',
      icon: BellRingingIcon,
      title: t('Priority notifications'),
      description: t('Hear the moment it happens'),
      reason: t('Get your news at once, not in a digest.'),
    },
    {
      id: 'ads',
      icon: EyeSlashIcon,
      title: t('No ads'),
      description: t('Only projects in your feed'),
      reason: t('Browse without a single ad.'),
    },
  ];
  return [
    ...benefits.filter(({ id }) => id === firstId),
    ...benefits.filter(({ id }) => id !== firstId),
  ].filter(({ id }) => id !== 'notifications' || push !== null);
}
