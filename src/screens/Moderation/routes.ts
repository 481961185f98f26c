import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { t } from '../../i18n';
import type { TabRoute } from '../../navigation/types';
import { ModerationScreen } from './ModerationScreen';

export const moderationTab: TabRoute = {
  name: 'Moderation',
  component: ModerationScreen,
  path: 'moderation',
  icon: ShieldCheckIcon,
  getLabel: () => t('Moderation'),
  isModeratorOnly: true,
};
