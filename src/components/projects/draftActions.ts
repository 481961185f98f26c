import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';
import { getDraftTimestamp, type Draft } from '../../store/draftsSlice';
import type { MenuAction } from '../ui';

export function getDraftTitle({ title }: Draft): string {
  return title.trim() || t('Untitled project');
}

/** One row of an action menu for each draft. */
export function createDraftActions(
  drafts: Draft[],
  onSelect: (draft: Draft) => void,
): MenuAction[] {
  return drafts.map(draft => ({
    label: getDraftTitle(draft),
    description: formatRelativeTime(getDraftTimestamp(draft)),
    icon: NotePencilIcon,
    onPress: () => onSelect(draft),
  }));
}
