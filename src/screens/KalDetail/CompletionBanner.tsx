import { useNavigation } from '@react-navigation/native';
import { isGalleryOpen } from '@woolgather/domain/kals/spoilers';
import { ConfettiIcon } from 'phosphor-react-native/src/icons/Confetti';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKalEntry } from '../../components/kals/kalEntry';
import { ProjectPickerSheet } from '../../components/projects/ProjectPickerSheet';
import { Button, Card, Icon, showUndoToast, Text } from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { queryClosedEntries } from '../../services/notebookEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { queueWrite } from '../../store/outbox/outboxThunks';
import { useKalPermissions, type JoinedKal } from './kalPermissions';
import { usePublishFinishedProject } from './usePublishFinishedProject';

function getGalleryMessage(kal: JoinedKal): string {
  if (!isGalleryOpen(kal)) {
    return t(
      'Keep the secret a little longer. You can publish your project when the KAL closes.',
    );
  }
  return kal.membership.finishedProjectId
    ? t('Your project is in the Finished gallery.')
    : t('Show what you made in the Finished gallery.');
}

/** A member with a notebook entry publishes from it, as a separate draft would deduct the same yarn again. */
function PublishButton({
  kal,
  onAdd,
}: {
  kal: JoinedKal;
  onAdd: (projectId: string) => void;
}): ReactElement {
  const navigation = useNavigation();
  const { isLoading, openPublish } = usePublishFinishedProject(kal);
  const { data: finishedEntries } = useQuery(queryClosedEntries('finished'));
  const entry =
    useKalEntry(kal) ??
    finishedEntries?.items.find(({ kalId }) => kalId === kal.id);
  const projectId = entry?.publishedProjectId;
  const buttonProps = { size: 'small', className: 'grow' } as const;

  if (projectId) {
    return (
      <Button
        label={t('Add my project')}
        onPress={() => onAdd(projectId)}
        {...buttonProps}
      />
    );
  }
  return entry ? (
    <Button
      label={
        entry.status === 'finished'
          ? t('Publish my entry')
          : t('Finish my entry')
      }
      onPress={() =>
        navigation.navigate('NotebookEntry', { entryId: entry.id })
      }
      {...buttonProps}
    />
  ) : (
    <Button
      label={t('Publish project')}
      loading={isLoading}
      onPress={openPublish}
      {...buttonProps}
    />
  );
}

function GalleryActions({
  kal,
  showsRemove,
}: CompletionBannerProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { finishedProjectId } = kal.membership;

  function setProject(projectId: string | null): void {
    setIsPickerOpen(false);
    dispatch(queueWrite('finishedProject', { kalId: kal.id, projectId }));
  }

  function handleRemove(): void {
    setProject(null);
    showUndoToast(t('Removed from the gallery'), () =>
      setProject(finishedProjectId),
    );
  }

  if (finishedProjectId) {
    return showsRemove ? (
      <Button
        label={t('Remove from the gallery')}
        variant="secondary"
        size="small"
        onPress={handleRemove}
      />
    ) : null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <PublishButton kal={kal} onAdd={setProject} />
      <Button
        label={t('Pick from portfolio')}
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ProjectPickerSheet
          isPortfolioOnly
          onSelect={({ id }) => setProject(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

interface CompletionBannerProps {
  kal: JoinedKal;
  /** Offers to take the viewer's project out of the gallery. */
  showsRemove?: boolean;
}

/** Renders nothing until the viewer has finished. */
export function CompletionBanner({
  kal,
  showsRemove,
}: CompletionBannerProps): ReactElement | null {
  const { canWrite } = useKalPermissions(kal);
  if (!kal.membership.completedAt) {
    return null;
  }
  const canChangeGallery =
    isGalleryOpen(kal) && (canWrite || kal.status === 'closed');
  return (
    <Card variant="tinted" className="gap-3 p-3">
      <View aria-live="polite" className="flex-row items-center gap-3">
        <Icon icon={ConfettiIcon} size={32} tone="accent" weight="fill" />
        <View className="flex-1">
          <Text variant="lead">{t('Congratulations, you finished!')}</Text>
          <Text variant="caption" tone="soft">
            {getGalleryMessage(kal)}
          </Text>
        </View>
      </View>
      {canChangeGallery && (
        <GalleryActions kal={kal} showsRemove={showsRemove} />
      )}
    </Card>
  );
}
