import { useNavigation } from '@react-navigation/native';
import {
  getStepStartPercent,
  isStepReleased,
  withholdClue,
  withholdTargetProject,
} from '@woolgather/domain/kals/spoilers';
import { formatStepNumber } from '../../components/kals/stepText';
import { useActionMenu, type ListState } from '../../components/ui';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/types';
import type { JoinedKal, ShownKal } from './kalPermissions';

/** The host's KAL as a member sees it who starts step `previewStepId` on its day. Without such a step it is `kal`. */
export function createMemberPreview(
  kal: JoinedKal,
  previewStepId: string | undefined,
): JoinedKal {
  const index = kal.steps.findIndex(step => step.id === previewStepId);
  if (index === -1) {
    return kal;
  }
  const today = kal.steps[index].date;
  const preview: JoinedKal = {
    ...kal,
    previewStepId,
    today,
    status: 'active',
    membership: {
      ...kal.membership,
      progress: getStepStartPercent(kal.steps, index),
      completedAt: null,
      showsSpoilers: false,
    },
    steps: kal.steps.map((step, stepIndex) => ({
      ...(isStepReleased({ ...kal, today }, step) && !step.hidden
        ? step
        : withholdClue(step, stepIndex)),
      reachedCount: null,
    })),
  };
  return kal.mystery ? withholdTargetProject(preview) : preview;
}

/** The server withholds nothing from a host, so a preview applies `withhold` to the host's list. */
export function previewList<Item>(
  kal: JoinedKal,
  list: ListState<Item>,
  withhold: (item: Item) => Item,
): ListState<Item> {
  return kal.previewStepId
    ? { ...list, items: list.items?.map(withhold) }
    : list;
}

/** Returns a function that asks at which clue to view the KAL. */
export function usePreviewMenu(kal: ShownKal): () => void {
  const navigation = useNavigation<ScreenProps<'KalDetail'>['navigation']>();
  const openMenu = useActionMenu();
  return () =>
    openMenu({
      title: t('View as a member on'),
      actions: kal.steps.map(({ id, date }, index) => ({
        label: formatStepNumber(kal, index),
        description: formatDate(date),
        selected: id === kal.previewStepId,
        onPress: () => navigation.setParams({ previewStepId: id }),
      })),
    });
}
