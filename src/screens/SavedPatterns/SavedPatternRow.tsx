import { useNavigation } from '@react-navigation/native';
import type { PatternStatus } from '@woolgather/domain/saved-patterns/records';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  IconButton,
  Photo,
  ProgressBar,
  showErrorToast,
  Text,
  Touchable,
  useConfirm,
} from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { useDevice } from '../../contexts/DeviceContext';
import { hasUpdate } from '../../hooks/usePatternStatuses';
import { t } from '../../i18n';
import { getThumbnailPath } from '../../services/patternFiles';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProgress } from '../../store/patternReaderSlice';
import type { SavedPattern } from '../../store/savedPatternsSlice';
import { removePattern } from '../../store/savedPatternThunks';
import { formatCounter } from './CounterBar';
import { formatFileSize } from './formatFileSize';
import { useSavePattern } from './useSavePattern';

interface SavedPatternRowProps {
  pattern: SavedPattern;
  status?: PatternStatus;
}

function describeCopy({ pattern, status }: SavedPatternRowProps): string {
  if (pattern.copy) {
    return formatFileSize(pattern.copy.byteCount);
  }
  return status?.revision === null
    ? t('No longer published')
    : t('Not on this phone');
}

function ProgressSummary({
  projectId,
}: {
  projectId: string;
}): ReactElement | null {
  const { counters, selectedIndex } = useAppSelector(state =>
    selectProgress(state, projectId),
  );
  const counter = counters[selectedIndex];
  return counter.count > 0 ? (
    <Text variant="caption" weight="medium" tone="good" numberOfLines={1}>
      {formatCounter(counter)}
    </Text>
  ) : null;
}

export function SavedPatternRow({
  pattern,
  status,
}: SavedPatternRowProps): ReactElement {
  const { projectId, title, copy } = pattern;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { files } = useDevice();
  const { startSaving, percent } = useSavePattern(projectId);
  const canUpdate = hasUpdate(pattern, status) && percent === undefined;

  async function handleRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('Remove “{{title}}”?', { title }),
      message:
        status?.revision === null
          ? t(
              'It’s no longer published, so you won’t be able to save it again. Its row counts go too.',
            )
          : t('Its row counts and your place in it go too.'),
      confirmLabel: t('Remove'),
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(removePattern(projectId)).catch(showErrorToast);
    }
  }

  return (
    <View className="flex-row items-center pr-1">
      <Touchable
        pressedScale={0.99}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3"
        disabled={!copy && percent !== undefined}
        onPress={
          copy
            ? () => navigation.navigate('PatternReader', { projectId })
            : startSaving
        }
      >
        {copy ? (
          <Photo
            uri={files.getUri(getThumbnailPath(copy.directory, 0))}
            className="h-16 w-16 rounded-md"
          />
        ) : (
          <YarnSwatch color={pattern.palette} size={64} />
        )}
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="soft">
            {pattern.ownerUsername} · {describeCopy({ pattern, status })}
          </Text>
          <ProgressSummary projectId={projectId} />
          {canUpdate && (
            <Text variant="caption" weight="medium" tone="accent">
              {t('Update available')}
            </Text>
          )}
          {percent !== undefined && (
            <ProgressBar
              percent={percent}
              label={t('Saving')}
              className="mt-2"
            />
          )}
        </View>
      </Touchable>
      {canUpdate && (
        <IconButton
          icon={ArrowsClockwiseIcon}
          label={t('Update {{title}}', { title })}
          size={20}
          tone="accent"
          onPress={startSaving}
        />
      )}
      <IconButton
        icon={TrashIcon}
        label={t('Remove {{title}}', { title })}
        size={20}
        tone="soft"
        onPress={handleRemove}
      />
    </View>
  );
}
