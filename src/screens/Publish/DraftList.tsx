import { useNavigation } from '@react-navigation/native';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getDraftTitle } from '../../components/projects/draftActions';
import {
  IconButton,
  ListGroup,
  ListRow,
  Photo,
  Section,
  useConfirm,
} from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';
import {
  getDraftTimestamp,
  selectDrafts,
  type Draft,
} from '../../store/draftsSlice';
import { deleteDraft } from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getDraftPhotoUri } from './DraftPhotoTile';

function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const confirm = useConfirm();
  const [cover] = draft.photos;
  const title = getDraftTitle(draft);
  const time = formatRelativeTime(getDraftTimestamp(draft));

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('Delete this draft?'),
      message: t('It’s only on this phone, so it can’t be brought back.'),
      confirmLabel: t('Delete'),
      destructive: true,
    });
    if (isConfirmed) {
      dispatch(deleteDraft(draft.id));
    }
  }

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          leading={
            cover ? (
              <Photo
                uri={getDraftPhotoUri(files, cover)}
                className="h-10 w-10 rounded-md"
              />
            ) : (
              <YarnSwatch color={draft.yarns.map(yarn => yarn.colorHex)} />
            )
          }
          title={title}
          subtitle={
            draft.stage === 'published'
              ? t('Unsaved changes · {{time}}', { time })
              : t('Draft · {{time}}', { time })
          }
          trailing={null}
          onPress={() => navigation.navigate('Publish', { draftId: draft.id })}
        />
      </View>
      <IconButton
        icon={TrashIcon}
        label={t('Delete draft {{title}}', { title })}
        size={20}
        tone="soft"
        onPress={handleDelete}
      />
    </View>
  );
}

/** The viewer's drafts. Renders nothing when there are none. */
export function DraftList(): ReactElement | null {
  const drafts = useAppSelector(selectDrafts);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <Section title={t('Drafts')}>
      <ListGroup>
        {drafts.map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </ListGroup>
    </Section>
  );
}
