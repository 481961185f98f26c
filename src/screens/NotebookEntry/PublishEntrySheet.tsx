import { isGalleryOpen } from '@woolgather/domain/kals/spoilers';
import type {
  JournalNote,
  NotebookEntry,
} from '@woolgather/domain/notebook/records';
import { MAX_PROJECT_PHOTOS } from '@woolgather/domain/projects/requests';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getJournalPhotoUri } from '../../components/notebook/EntryPicture';
import { formatPhotoLabel } from '../../components/projects/PhotoCarousel';
import {
  Banner,
  Button,
  CheckboxRow,
  ListGroup,
  Photo,
  Section,
  Sheet,
  Text,
  toggleValue,
  Touchable,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useRecord } from '../../hooks/useRecord';
import { useStartDraft } from '../../hooks/useStartDraft';
import { t } from '../../i18n';
import { formatRelativeDay } from '../../i18n/dates';
import { createDraftFromEntry } from '../../store/notebook/draftFromEntry';
import { useJournal } from './useJournal';

interface PhotoChoiceProps {
  uri: string;
  label: string;
  /** Its position among the chosen photos, from 1. It is 0 if the photo is not chosen. */
  ordinal: number;
  onPress: () => void;
}

function PhotoChoice({
  uri,
  label,
  ordinal,
  onPress,
}: PhotoChoiceProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={ordinal > 0}
      aria-label={label}
      className="w-1/3 p-1"
      onPress={onPress}
    >
      <Photo uri={uri} className="aspect-square rounded-md">
        <View
          className={`absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full border-2 border-white ${ordinal > 0 ? 'bg-black' : 'bg-black/30'}`}
        >
          <Text
            variant="micro"
            weight="bold"
            tone="white"
            maxFontSizeMultiplier={1}
          >
            {ordinal || ''}
          </Text>
        </View>
      </Photo>
    </Touchable>
  );
}

interface PublishEntrySheetProps {
  entry: NotebookEntry;
  onClose: () => void;
}

/** Asks what of the journal goes into the draft. */
export function PublishEntrySheet({
  entry,
  onClose,
}: PublishEntrySheetProps): ReactElement {
  const { files } = useDevice();
  const startDraft = useStartDraft();
  const kal = useRecord('kal', entry.kalId ?? undefined);
  const { items: notes = [], hasMore, loadMore } = useJournal(entry.id);
  const photoNotes = notes.flatMap(({ id, photo }) =>
    photo ? { id, photo } : [],
  );
  const textNotes = notes.filter(note => note.body).reverse();
  const [touchedPhotoIds, setPhotoIds] = useState<string[]>();
  const [textIds, setTextIds] = useState<string[]>([]);
  const photoIds =
    touchedPhotoIds ?? photoNotes.slice(0, 1).map(note => note.id);

  useEffect(() => {
    if (hasMore) {
      loadMore();
    }
  }, [hasMore, loadMore, notes.length]);

  function handleContinue(): void {
    const photos = photoIds.flatMap(
      id => photoNotes.find(note => note.id === id)?.photo ?? [],
    );
    const chosenNotes: JournalNote[] = textNotes.filter(({ id }) =>
      textIds.includes(id),
    );
    onClose();
    startDraft({
      ...createDraftFromEntry(entry, photos, chosenNotes),
      ...(kal?.membership?.completedAt &&
        isGalleryOpen(kal) && {
          kal: { id: kal.id, name: kal.name },
        }),
    });
  }

  return (
    <Sheet
      visible
      title={t('Publish this project')}
      onClose={onClose}
      footer={
        <Button label={t('Continue to the draft')} onPress={handleContinue} />
      }
    >
      <Text variant="label" tone="soft">
        {t(
          'The pattern, yarn and details are filled in for you. Your journal stays private, apart from what you choose here.',
        )}
      </Text>
      {kal && !isGalleryOpen(kal) && (
        <Banner
          icon={EyeSlashIcon}
          title={t('This mystery is still running')}
          message={t(
            'Everyone can see a published project. Wait until the KAL closes to keep the secret.',
          )}
        />
      )}
      {photoNotes.length > 0 && (
        <Section title={t('Photos')}>
          <View className="-m-1 flex-row flex-wrap">
            {photoNotes.map(({ id, photo }, index) => (
              <PhotoChoice
                key={id}
                uri={getJournalPhotoUri(files, photo, 'thumbUrl')}
                label={formatPhotoLabel(index, photoNotes.length)}
                ordinal={photoIds.indexOf(id) + 1}
                onPress={() =>
                  setPhotoIds(
                    toggleValue(photoIds, id).slice(0, MAX_PROJECT_PHOTOS),
                  )
                }
              />
            ))}
          </View>
        </Section>
      )}
      {textNotes.length > 0 && (
        <Section title={t('Notes to share')}>
          <ListGroup>
            {textNotes.map(({ id, body, createdAt }) => (
              <CheckboxRow
                key={id}
                title={formatRelativeDay(createdAt)}
                subtitle={body}
                checked={textIds.includes(id)}
                onChange={() => setTextIds(toggleValue(textIds, id))}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Sheet>
  );
}
