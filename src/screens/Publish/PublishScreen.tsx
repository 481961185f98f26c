import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { shallowEqual } from 'react-redux';
import {
  Banner,
  Button,
  Header,
  OfflineBanner,
  Screen,
  ScrollScreen,
  Text,
} from '../../components/ui';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t, tPlural } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage, getFieldErrors } from '../../services/errors';
import {
  hasDraftContent,
  selectDraft,
  type Draft,
} from '../../store/draftsSlice';
import { getDraftDetails } from '../../store/draftThunks';
import { useAppSelector } from '../../store/hooks';
import { DetailFields } from './DetailFields';
import { KalDraftBanner } from './KalDraftBanner';
import { PatternFields } from './PatternFields';
import { PhotosField } from './PhotosField';
import { PublishHeader } from './PublishHeader';
import { usePublishForm } from './usePublishForm';
import { YarnsField } from './YarnsField';

function DraftEditor({ draft }: { draft: Draft }): ReactElement {
  const { form, publishError, publishProject } = usePublishForm(draft);
  const runVerified = useVerifiedAction();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { errors, isSubmitted, isSubmitting } = form.formState;
  const isEdit = draft.stage === 'published';
  const emptyListCount = [draft.photos, draft.yarns].filter(
    list => list.length === 0,
  ).length;
  const errorCount =
    Object.keys(errors).length + (isSubmitted ? emptyListCount : 0);

  function scrollToTop(): void {
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function handleSubmit(): void {
    Keyboard.dismiss();
    form.handleSubmit(
      details => (emptyListCount > 0 ? scrollToTop() : publishProject(details)),
      scrollToTop,
    )();
  }

  const footer = (
    <>
      {publishError !== undefined && (
        <Banner
          tone="danger"
          icon={WarningCircleIcon}
          title={
            Object.values(getFieldErrors(publishError))[0] ??
            getErrorMessage(publishError)
          }
          message={
            isEdit
              ? t('Your changes aren’t saved yet.')
              : t('Your draft is saved on your profile.')
          }
        />
      )}
      {errorCount > 0 && isSubmitted && (
        <Text variant="caption" tone="soft" className="text-center">
          {tPlural(
            errorCount,
            '{{count}} detail above needs a look',
            '{{count}} details above need a look',
          )}
        </Text>
      )}
      <Button
        label={isEdit ? t('Save changes') : t('Publish')}
        disabled={errorCount > 0}
        loading={isSubmitting}
        onPress={() => runVerified(handleSubmit)}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<PublishHeader draft={draft} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <OfflineBanner
        message={t('Keep writing. Your photos upload when you’re back online.')}
      />
      {draft.kal && <KalDraftBanner name={draft.kal.name} />}
      <View className="gap-5" style={isSubmitting && styles.locked}>
        <PhotosField draft={draft} showsError={isSubmitted} />
        <DetailFields form={form} />
        <YarnsField draft={draft} showsError={isSubmitted} />
        <PatternFields control={form.control} />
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
