import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { IconComponent } from '../../components/ui';
import type { PremiumBenefit } from '../../hooks/usePremiumAction';
import { t } from '../../i18n';

export interface Benefit {
  id: PremiumBenefit;
  icon: IconComponent;
  title: string;
  description: string;
  /** Shown under the screen's title when a lock on this benefit opened it. */
  reason: string;
}

/** All five benefits, starting with `firstId`. */
export function listBenefits(firstId?: PremiumBenefit): Benefit[] {
  const benefits: Benefit[] = [
    {
      id: 'kals',
      icon: UsersThreeIcon,
      title: t('Premium KALs'),
      description: t('Join them, or host your own'),
      reason: t('Knit along in circles just for Premium members.'),
    },
    {
      id: 'offline',
      icon: DownloadSimpleIcon,
      title: t('Patterns offline'),
      description: t('Notes, photos and a row counter, anywhere'),
      reason: t('Take your patterns where there’s no signal.'),
    },
    {
      id: 'filters',
      icon: SlidersHorizontalIcon,
      title: t('Advanced filters'),
      description: t('Fiber, yardage, needle or hook size'),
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
  ];
}
