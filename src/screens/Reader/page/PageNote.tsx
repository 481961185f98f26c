import {
  MAX_PAGE_NOTE_LENGTH,
  type Mark,
} from '@woolgather/domain/readings/records';
import { pageNoteSchema } from '@woolgather/domain/readings/requests';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  Button,
  FormTextField,
  Sheet,
  showUndoToast,
  Text,
  Touchable,
  useSchemaForm,
  useSheetForm,
} from '../../../components/ui';
import type { ReadingState } from '../../../hooks/useReading';
import { t } from '../../../i18n';
import { MAX_BAR_FONT_SCALE } from '../../../theme/tokens';
import type { PageFrame } from './ZoomablePage';

const NOTE_WIDTH = 150;
const TARGET_HEIGHT = 44;

interface PageNoteProps {
  note: Mark;
  frame: PageFrame;
  onPress: () => void;
}

/** Moves with the page, and keeps its size at any zoom. */
export function PageNote({
  note,
  frame,
  onPress,
}: PageNoteProps): ReactElement {
  const { x, y } = note.area;
  const positionStyle = useAnimatedStyle(() => {
    const page = frame.get();
    return {
      transform: [
        {
          translateX:
            page.x + Math.min(x * page.width, page.width - NOTE_WIDTH),
        },
        { translateY: page.y + y * page.height - TARGET_HEIGHT / 2 },
      ],
    };
  });
  return (
    <Animated.View style={[styles.note, positionStyle]}>
      <Touchable
        aria-label={t('Your note: {{text}}', { text: note.text })}
        className="min-h-touch min-w-touch items-start justify-center"
        onPress={onPress}
      >
        <View className="rounded-sm border border-black/15 bg-marker px-1.5 py-0.5">
          <Text
            variant="micro"
            weight="medium"
            tone="black"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {note.text}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}

interface NoteSheetProps extends Pick<ReadingState, 'changeReading'> {
  fileId: string;
  /** Has no text if it is new. */
  note: Mark;
  onClose: () => void;
}

export function NoteSheet({
  fileId,
  note,
  changeReading,
  onClose,
}: NoteSheetProps): ReactElement {
  const form = useSchemaForm(pageNoteSchema, {
    text: note.text,
  });
  const { control, formState, handleSubmit } = form;
  const closeSheet = useSheetForm(
    `pageNote:${fileId}:${note.text === '' ? note.page : note.id}`,
    form,
    onClose,
  );

  const handleSave = handleSubmit(({ text }) => {
    changeReading({ savedMarks: [{ ...note, text }] });
    closeSheet();
  });

  function handleDelete(): void {
    changeReading({ removedIds: [note.id] });
    closeSheet();
    showUndoToast(t('Note deleted'), () =>
      changeReading({ savedMarks: [note] }),
    );
  }

  return (
    <Sheet
      visible
      title={t('Note on page {{page}}', { page: note.page })}
      hasUnsavedChanges={formState.isDirty}
      onClose={closeSheet}
      footer={
        <>
          <Button label={t('Save note')} onPress={handleSave} />
          {note.text !== '' && (
            <Button
              label={t('Delete note')}
              variant="secondary"
              onPress={handleDelete}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('Note')}
        placeholder={t('Two stitches fewer here')}
        multiline
        maxCharacters={MAX_PAGE_NOTE_LENGTH}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { position: 'absolute', top: 0, left: 0, maxWidth: NOTE_WIDTH },
});
