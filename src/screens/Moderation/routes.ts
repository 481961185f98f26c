import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { t } from '../../i18n';
import type { StackRoute, TabRoute } from '../../navigation/types';
import { CaseScreen } from './CaseScreen';
import { FilterTermsScreen } from './FilterTermsScreen';
import { ModerationScreen } from './ModerationScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    FilterTerms: undefined;
    ModerationCase: { reportId: string };
  }
}

export const moderationRoutes: StackRoute[] = [
  { name: 'FilterTerms', getComponent: () => FilterTermsScreen },
  { name: 'ModerationCase', getComponent: () => CaseScreen },
];

export const moderationTab: TabRoute = {
  name: 'Moderation',
  getComponent: () => ModerationScreen,
  path: 'moderation',
  icon: ShieldCheckIcon,
  getLabel: () => t('Moderation'),
  isModeratorOnly: true,
};
