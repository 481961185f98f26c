import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  ListGroup,
  Sheet,
  showErrorToast,
  showToast,
  Text,
  ToggleRow,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { createSharedLink } from '../../navigation/links';

interface ShareProjectSheetProps {
  project: ProjectSummary;
  onClose: () => void;
}

/** The link's own page shows nothing of the project, so the member can send a picture of it along. */
export function ShareProjectSheet({
  project,
  onClose,
}: ShareProjectSheetProps): ReactElement {
  const { RemoteImage, serverUrl, sharing, viewCapture } = useDevice();
  const pictureRef = useRef<View>(null);
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);
  const [attachesPicture, setAttachesPicture] = useState(true);
  const { username } = project.owner;
  const title = t('{{title}} by {{username}}', {
    title: project.title,
    username,
  });
  const url = createSharedLink(serverUrl, `projects/${project.id}`);
  const hasPicture = attachesPicture && isPhotoLoaded;

  async function shareProject(): Promise<void> {
    const picture = hasPicture ? pictureRef.current : null;
    const imageUri = picture
      ? await viewCapture.captureImage(picture)
      : undefined;
    await sharing.shareLink({ title, url, imageUri });
    onClose();
  }

  function copyLink(): void {
    sharing.copyText(url);
    showToast(t('Link copied'));
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('Share this project')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('Copy link')}
            variant="secondary"
            className="grow"
            onPress={copyLink}
          />
          <Button
            label={t('Share')}
            className="grow"
            onPress={() => shareProject().catch(showErrorToast)}
          />
        </View>
      }
    >
      <Card className="w-[272px] self-center">
        <View ref={pictureRef} collapsable={false} className="bg-card">
          <View className="aspect-square bg-well">
            <RemoteImage
              uri={project.cover.url}
              resizeMode="cover"
              style={StyleSheet.absoluteFill}
              onLoad={() => setIsPhotoLoaded(true)}
            />
          </View>
          <View className="p-3">
            <Text variant="lead" numberOfLines={2}>
              {project.title}
            </Text>
            <Text variant="caption" tone="soft">
              {t('Made by {{username}} · Woolgather', { username })}
            </Text>
          </View>
        </View>
      </Card>
      <ListGroup>
        <ToggleRow
          title={t('Attach this picture')}
          checked={hasPicture}
          disabled={!isPhotoLoaded}
          onChange={setAttachesPicture}
        />
      </ListGroup>
    </Sheet>
  );
}
