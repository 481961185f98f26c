import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { createDraftActions } from '../../components/projects/draftActions';
import { Button, Header, Text, useActionMenu } from '../../components/ui';
import { t } from '../../i18n';
import {
  hasDraftContent,
  selectDrafts,
  type Draft,
} from '../../store/draftsSlice';
import { useAppSelector } from '../../store/hooks';

/** Renders nothing unless there is a draft to continue. */
function DraftsButton(): ReactElement | null {
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const drafts = useAppSelector(selectDrafts);

  function handlePress(): void {
    showMenu({
      title: t('Continue a draft'),
      actions: createDraftActions(drafts, ({ id }) =>
        navigation.navigate('Publish', { draftId: id }),
      ),
    });
  }

  return drafts.length > 0 ? (
    <Button
      label={t('Drafts')}
      variant="link"
      size="small"
      onPress={handlePress}
    />
  ) : null;
}

export const PublishHeader = memo(function PublishHeaderContent({
  draft,
}: {
  draft: Draft;
}): ReactElement {
  if (draft.stage === 'published') {
    return <Header variant="close" title={t('Edit project')} />;
  }
  return (
    <Header
      variant="close"
      title={t('Publish project')}
      actions={
        hasDraftContent(draft) ? (
          <Text
            variant="caption"
            tone="soft"
            maxFontSizeMultiplier={1.2}
            className="pr-2.5"
          >
            {t('Draft saved')}
          </Text>
        ) : (
          <DraftsButton />
        )
      }
    />
  );
});
