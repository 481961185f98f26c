import { useNavigation } from '@react-navigation/native';
import type { JournalNote } from '@woolgather/domain/notebook/records';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getJournalPhotoUri } from '../../components/notebook/EntryPicture';
import {
  Banner,
  Button,
  Card,
  ListGroup,
  Photo,
  Section,
  SkeletonRows,
  Text,
  Touchable,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { formatRelativeDay } from '../../i18n/dates';
import { getErrorMessage } from '../../services/errors';
import { NoteSheet } from './NoteSheet';
import { useJournal } from './useJournal';

interface NoteRowProps {
  note: JournalNote;
  onOpenPhoto: () => void;
  onEdit: () => void;
}

function NoteRow({
  note: { body, photo, createdAt },
  onOpenPhoto,
  onEdit,
}: NoteRowProps): ReactElement {
  const { files } = useDevice();
  const date = formatRelativeDay(createdAt);
  return (
    <View className="flex-row">
      {photo && (
        <Touchable
          aria-label={t('Photo, {{date}}', { date })}
          className="self-start py-3 pl-3"
          onPress={onOpenPhoto}
        >
          <Photo
            uri={getJournalPhotoUri(files, photo, 'thumbUrl')}
            className="h-16 w-16 rounded-md"
          />
        </Touchable>
      )}
      <Touchable
        accessibilityHint={t('Edits the note')}
        pressedScale={0.99}
        className="flex-1 p-3"
        onPress={onEdit}
      >
        <Text variant="caption" tone="soft">
          {date}
        </Text>
        {body ? (
          <Text>{body}</Text>
        ) : (
          <Text tone="soft">{t('Add a caption')}</Text>
        )}
      </Touchable>
    </View>
  );
}

export const JournalSection = memo(function JournalSectionContent({
  entryId,
}: {
  entryId: string;
}): ReactElement {
  const navigation = useNavigation();
  const { files } = useDevice();
  const {
    items: notes,
    error,
    hasMore,
    isLoadingMore,
    loadMore,
    refresh,
  } = useJournal(entryId);
  const [editedNote, setEditedNote] = useState<JournalNote>();
  const photos = notes?.flatMap(note => note.photo ?? []) ?? [];

  function openPhoto({ photo }: JournalNote): void {
    navigation.navigate('PhotoViewer', {
      uris: photos.map(item => getJournalPhotoUri(files, item, 'url')),
      initialIndex: photos.findIndex(item => item === photo),
    });
  }

  const pendingState = error ? (
    <Banner
      title={getErrorMessage(error)}
      action={{ label: t('Try again'), onPress: refresh }}
    />
  ) : (
    <SkeletonRows count={1} />
  );

  return (
    <Section title={t('Journal')}>
      {!notes && pendingState}
      {notes?.length === 0 && (
        <Card className="p-3">
          <Text variant="label" tone="soft">
            {t(
              'Note what you changed, or add a photo. You’ll thank yourself on the second sleeve.',
            )}
          </Text>
        </Card>
      )}
      {notes && notes.length > 0 && (
        <ListGroup>
          {notes.map(note => (
            <NoteRow
              key={note.id}
              note={note}
              onOpenPhoto={() => openPhoto(note)}
              onEdit={() => setEditedNote(note)}
            />
          ))}
        </ListGroup>
      )}
      {hasMore && (
        <Button
          label={t('Show earlier notes')}
          variant="secondary"
          size="small"
          loading={isLoadingMore}
          onPress={loadMore}
        />
      )}
      {editedNote && (
        <NoteSheet
          entryId={entryId}
          note={editedNote}
          onClose={() => setEditedNote(undefined)}
        />
      )}
    </Section>
  );
});
