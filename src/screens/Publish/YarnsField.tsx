import {
  MAX_PROJECT_YARNS,
  type ProjectYarnInput,
} from '@woolgather/domain/projects/requests';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProjectYarnRow } from '../../components/projects/ProjectYarnRow';
import { Button, Field, Icon, ListGroup } from '../../components/ui';
import { t } from '../../i18n';
import {
  draftChanged,
  type Draft,
  type EditedYarn,
} from '../../store/draftsSlice';
import { getYarnFormKey } from '../../store/draftThunks';
import { useAppDispatch } from '../../store/hooks';
import { formDiscarded } from '../../store/savedFormsSlice';
import { DeductionToggle } from './DeductionToggle';
import { StashYarnButton } from './StashYarnButton';
import { useDraftItems } from './useDraftItems';
import { YarnSheet } from './YarnSheet';

export const YarnsField = memo(function YarnsFieldContent({
  draft,
  showsError,
}: {
  draft: Draft;
  showsError: boolean;
}): ReactElement {
  const { yarns, editedYarn: edited } = draft;
  const formKey = getYarnFormKey(draft.id);
  const dispatch = useAppDispatch();
  const { setItem, removeItem } = useDraftItems(draft.id, 'yarns');

  function setEdited(editedYarn: EditedYarn | undefined): void {
    dispatch(formDiscarded(formKey));
    dispatch(draftChanged(draft.id, { editedYarn }));
  }

  // A further yarn is most often another color of the previous one.
  function handleAdd(): void {
    const { name = '', weight, fiber = {} } = yarns.at(-1) ?? {};
    setEdited({ index: yarns.length, yarn: { name, weight, fiber } });
  }

  function handleSave(index: number, yarn: ProjectYarnInput): void {
    setItem(index, yarn);
    setEdited(undefined);
  }

  function handleRemove(index: number): void {
    removeItem(index, t('Yarn removed'));
    setEdited(undefined);
  }

  return (
    <Field
      label={t('Yarn')}
      error={
        showsError && yarns.length === 0
          ? t('Add at least one yarn')
          : undefined
      }
    >
      {yarns.length > 0 && (
        <ListGroup>
          {yarns.map((yarn, index) => (
            <ProjectYarnRow
              key={index}
              yarn={yarn}
              trailing={<Icon icon={PencilSimpleIcon} size={18} />}
              onPress={() => setEdited({ index, yarn })}
            />
          ))}
        </ListGroup>
      )}
      {yarns.length < MAX_PROJECT_YARNS && (
        <View className="flex-row flex-wrap gap-2">
          <StashYarnButton
            onPick={yarn => setEdited({ index: yarns.length, yarn })}
          />
          <Button
            label={t('Type a yarn')}
            icon={PlusIcon}
            variant="secondary"
            size="small"
            onPress={handleAdd}
            className="grow"
          />
        </View>
      )}
      <DeductionToggle draft={draft} />
      {edited && (
        <YarnSheet
          formKey={formKey}
          initialYarn={edited.yarn}
          onSave={yarn => handleSave(edited.index, yarn)}
          onRemove={
            edited.index < yarns.length
              ? () => handleRemove(edited.index)
              : undefined
          }
          onClose={() => setEdited(undefined)}
        />
      )}
    </Field>
  );
});
