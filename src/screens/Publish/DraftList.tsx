import { useIsFocused, useNavigation } from '@react-navigation/native';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { getDraftTitle } from '../../components/projects/draftActions';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Photo,
  Section,
  useConfirm,
} from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { useDevice } from '../../contexts/DeviceContext';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';
import {
  getDraftTimestamp,
  selectDrafts,
  type Draft,
} from '../../store/draftsSlice';
import {
  cancelPublish,
  deleteDraft,
  selectIsPublishUnconfirmed,
} from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { finishPublishedDrafts } from '../../store/publishDraft';
import { selectTransfer, type Transfer } from '../../store/transfersSlice';
import { getDraftPhotoUri } from './DraftPhotoTile';
import { getSendingLabel } from './PublishFooter';

function describeDraft(draft: Draft, transfer?: Transfer): string {
  if (transfer && !transfer.failure) {
    return getSendingLabel(draft, transfer);
  }
  const time = formatRelativeTime(getDraftTimestamp(draft));
  return draft.stage === 'published'
    ? t('Unsaved changes · {{time}}', { time })
    : t('Draft · {{time}}', { time });
}

function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const confirm = useConfirm();
  const [cover] = draft.photos;
  const title = getDraftTitle(draft);
  const transfer = useAppSelector(state => selectTransfer(state, draft.id));
  const isUnconfirmed = useAppSelector(state =>
    selectIsPublishUnconfirmed(state, draft),
  );

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('Delete this draft?'),
      message: isUnconfirmed
        ? t(
            'If it reached Woolgather when you pressed Publish, the project is deleted too.',
          )
        : t('It’s only on this phone, so it can’t be brought back.'),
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
          subtitle={describeDraft(draft, transfer)}
          trailing={null}
          onPress={() => navigation.navigate('Publish', { draftId: draft.id })}
        />
      </View>
      {transfer && !transfer.failure ? (
        <Button
          label={t('Cancel')}
          aria-label={t('Cancel sending {{title}}', { title })}
          variant="link"
          size="small"
          disabled={transfer.status === 'cancelling'}
          onPress={() => dispatch(cancelPublish(draft.id))}
        />
      ) : (
        <IconButton
          icon={TrashIcon}
          label={t('Delete draft {{title}}', { title })}
          size={20}
          tone="soft"
          onPress={handleDelete}
        />
      )}
    </View>
  );
}

/** The viewer's drafts. Renders nothing when there are none. */
export function DraftList(): ReactElement | null {
  const drafts = useFocusedSelector(selectDrafts);
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isFocused && isOnline) {
      dispatch(finishPublishedDrafts());
    }
  }, [dispatch, isFocused, isOnline]);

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
