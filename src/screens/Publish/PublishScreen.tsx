import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  Deferred,
  Header,
  OfflineBanner,
  Screen,
  ScrollScreen,
} from '../../components/ui';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import {
  hasDraftContent,
  selectDraft,
  type Draft,
} from '../../store/draftsSlice';
import { getDraftDetails } from '../../store/draftValues';
import { useAppSelector } from '../../store/hooks';
import { DetailFields } from './DetailFields';
import { HeldYarnsField } from './HeldYarnsField';
import { KalDraftBanner } from './KalDraftBanner';
import { MoreDetailFields } from './MoreDetailFields';
import { PatternFields } from './PatternFields';
import { PhotosField } from './PhotosField';
import { PublishFooter } from './PublishFooter';
import { PublishHeader } from './PublishHeader';
import { usePublishForm } from './usePublishForm';
import { YarnsField } from './YarnsField';

function DraftEditor({ draft }: { draft: Draft }): ReactElement {
  const { form, isSending, publishProject } = usePublishForm(draft);
  const runVerified = useVerifiedAction();
  const { errors, isSubmitted } = form.formState;
  const emptyListCount = [draft.photos, draft.yarns].filter(
    list => list.length === 0,
  ).length;
  const errorCount =
    Object.keys(errors).length + (isSubmitted ? emptyListCount : 0);

  function handleSubmit(): void {
    Keyboard.dismiss();
    form.handleSubmit(
      details => emptyListCount === 0 && publishProject(details),
    )();
  }

  return (
    <ScrollScreen
      header={<PublishHeader draft={draft} />}
      footer={
        <PublishFooter
          draft={draft}
          errorCount={errorCount}
          isSubmitted={isSubmitted}
          onSubmit={() => runVerified(handleSubmit)}
        />
      }
    >
      <OfflineBanner
        message={t('Keep writing. Your photos upload when you’re back online.')}
      />
      {draft.kal && <KalDraftBanner name={draft.kal.name} />}
      <View className="gap-5" style={isSending && styles.locked}>
        <PhotosField draft={draft} showsError={isSubmitted} />
        <DetailFields form={form} />
        <Deferred>
          <YarnsField draft={draft} showsError={isSubmitted} />
          <HeldYarnsField draft={draft} control={form.control} />
          <MoreDetailFields form={form} />
          <PatternFields control={form.control} />
        </Deferred>
      </View>
    </ScrollScreen>
  );
}

function shouldKeepDraft(
  previousDraft: Draft | undefined,
  nextDraft: Draft | undefined,
): boolean {
  // Publishing deletes the draft while the screen is still closing.
  if (!previousDraft || !nextDraft) {
    return nextDraft === undefined;
  }
  // The form holds the details, so a keystroke renders only its own field.
  return (
    hasDraftContent(previousDraft) === hasDraftContent(nextDraft) &&
    shallowEqual(nextDraft, {
      ...previousDraft,
      ...getDraftDetails(nextDraft),
      updatedAt: nextDraft.updatedAt,
    })
  );
}

export function PublishScreen({ route }: ScreenProps<'Publish'>): ReactElement {
  const draft = useAppSelector(
    state => selectDraft(state, route.params.draftId),
    shouldKeepDraft,
  );
  return draft ? (
    <DraftEditor key={draft.id} draft={draft} />
  ) : (
    <Screen header={<Header variant="close" />} />
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
