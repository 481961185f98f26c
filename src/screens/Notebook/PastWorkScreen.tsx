import {
  MAX_TITLE_LENGTH,
  projectDetailFields,
} from '@woolgather/domain/projects/requests';
import { stringSchema } from '@woolgather/domain/validation/scalars';
import {
  defineArray,
  defineObject,
} from '@woolgather/domain/validation/schema';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { useJournalPhotoPicker } from '../../components/notebook/useJournalPhotoPicker';
import {
  Button,
  EmptyState,
  FormTextField,
  Header,
  IconButton,
  Photo,
  ScrollScreen,
  useFormGuard,
  useSchemaForm,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t, tPlural } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { createNotebookEntry } from '../../store/notebook/entryThunks';
import {
  addJournalNote,
  PAST_WORK_FORM_KEY,
} from '../../store/notebook/journalThunks';

const MAX_PICKED_PHOTOS = 50;

const formSchema = defineObject({
  works: defineArray(
    defineObject({
      title: projectDetailFields.title,
      file: defineObject({
        path: stringSchema,
        name: stringSchema,
        type: stringSchema,
      }),
    }),
  ),
});

export function PastWorkScreen({
  navigation,
}: ScreenProps<'PastWork'>): ReactElement {
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const pickPhotos = useJournalPhotoPicker();
  const form = useSchemaForm(formSchema, { works: [] }, 'onSubmit');
  const { control, handleSubmit, setFocus } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'works' });
  const allowLeaving = useFormGuard(PAST_WORK_FORM_KEY, form);

  function handlePick(): void {
    pickPhotos(MAX_PICKED_PHOTOS, picked =>
      append(
        picked.map(file => ({ title: '', file })),
        { shouldFocus: false },
      ),
    );
  }

  const handleSave = handleSubmit(({ works }) => {
    for (const { title, file } of works) {
      const entryId = dispatch(
        createNotebookEntry({
          title,
          status: 'finished',
          finishedOn: null,
          counters: [],
        }),
      );
      dispatch(
        addJournalNote(entryId, {
          body: '',
          file,
          createdAt: new Date().toISOString(),
        }),
      );
    }
    allowLeaving();
    navigation.popTo('Notebook', { tab: 'finished' });
  });

  return (
    <ScrollScreen
      header={<Header variant="close" title={t('Past work')} />}
      footer={
        fields.length > 0 && (
          <Button
            label={tPlural(
              fields.length,
              'Add {{count}} finished entry',
              'Add {{count}} finished entries',
            )}
            onPress={handleSave}
          />
        )
      }
    >
      {fields.length === 0 ? (
        <EmptyState
          icon={ImagesIcon}
          title={t('One photo for each thing you made')}
          message={t(
            'Each becomes a finished entry that needs only a title. Your stash stays as it is.',
          )}
          action={{ label: t('Choose photos'), onPress: handlePick }}
        />
      ) : (
        <View className="gap-3">
          {fields.map(({ id, file }, index) => (
            <View key={id} className="-mr-2 flex-row items-center">
              <Photo
                uri={files.getUri(file.path)}
                className="mr-3 h-20 w-20 rounded-md"
              />
              <FormTextField
                control={control}
                name={`works.${index}.title`}
                label={t('Title of photo {{number}}', { number: index + 1 })}
                hideLabel
                placeholder={t('What is it?')}
                maxCharacters={MAX_TITLE_LENGTH}
                enterKeyHint={index < fields.length - 1 ? 'next' : 'done'}
                onSubmitEditing={() => setFocus(`works.${index + 1}.title`)}
                className="flex-1"
              />
              <IconButton
                icon={XIcon}
                label={t('Remove photo {{number}}', { number: index + 1 })}
                size={18}
                tone="soft"
                onPress={() => remove(index)}
              />
            </View>
          ))}
          <Button
            label={t('Add more photos')}
            icon={ImagesIcon}
            variant="secondary"
            size="small"
            onPress={handlePick}
          />
        </View>
      )}
    </ScrollScreen>
  );
}
