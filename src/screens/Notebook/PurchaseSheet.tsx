import type { ShoppingLine } from '@woolgather/domain/notebook/allocation';
import type { StashYarn } from '@woolgather/domain/stash/records';
import {
  createStashYarnSchema,
  type CreateStashYarnRequest,
} from '@woolgather/domain/stash/requests';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { getYarnTitle } from '../../components/stash/stashText';
import {
  Button,
  FieldRow,
  FormNumberField,
  FormTextField,
  Sheet,
  showToast,
  useSchemaForm,
  useSheetForm,
} from '../../components/ui';
import { proposeColorName } from '../../components/yarn/ColorField';
import {
  FormColorField,
  FormLengthField,
} from '../../components/yarn/FormYarnFields';
import { useFormatLength } from '../../hooks/useFormatLength';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { buyMoreYarn, buyNewYarn } from '../../store/notebook/shoppingThunks';

interface PurchaseSheetProps {
  line: ShoppingLine;
  /** The yarn that the line asks for more of. */
  stashYarn: StashYarn | undefined;
  onClose: () => void;
}

function getDefaultValues(
  { allocations: [{ yarn }], missingYards }: ShoppingLine,
  stashYarn: StashYarn | undefined,
): Partial<CreateStashYarnRequest> {
  const yardsPerSkein = stashYarn?.yardsPerSkein ?? missingYards;
  return {
    name: yarn.name,
    weight: yarn.weight,
    fiber: yarn.fiber,
    colorHex: yarn.colorHex ?? undefined,
    colorName: yarn.colorHex || stashYarn ? getYarnTitle(yarn) : '',
    dyeLot: '',
    yardsPerSkein,
    skeins: Math.ceil(missingYards / yardsPerSkein),
  };
}

const additionSchema = createStashYarnSchema.fork(['colorHex', 'name'], () =>
  Joi.any(),
);

export function PurchaseSheet({
  line,
  stashYarn,
  onClose,
}: PurchaseSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const formatLength = useFormatLength();
  const form = useSchemaForm(
    stashYarn ? additionSchema : createStashYarnSchema,
    getDefaultValues(line, stashYarn),
  );
  const { control, formState, getValues, handleSubmit, setValue } = form;
  const closeSheet = useSheetForm(`purchase:${line.key}`, form, onClose);

  const handleSave = handleSubmit(values => {
    dispatch(
      stashYarn
        ? buyMoreYarn(stashYarn, values.skeins)
        : buyNewYarn(line, values),
    );
    showToast(t('Added to your stash and set aside'), { tone: 'success' });
    closeSheet();
  });

  function handleColorChange(hex: string): void {
    const { colorName, colorHex } = getValues();
    setValue('colorName', proposeColorName(colorName, colorHex, hex), {
      shouldValidate: true,
    });
  }

  const skeinsField = (
    <FormNumberField
      control={control}
      name="skeins"
      label={t('Skeins bought')}
      hint={t('{{length}} needed', { length: formatLength(line.missingYards) })}
      selectTextOnFocus
    />
  );

  return (
    <Sheet
      visible
      title={
        stashYarn
          ? t('More {{yarn}}', { yarn: getYarnTitle(stashYarn) })
          : t('What did you buy?')
      }
      hasUnsavedChanges={Object.keys(formState.dirtyFields).length > 0}
      onClose={closeSheet}
      footer={<Button label={t('Add to my stash')} onPress={handleSave} />}
    >
      {stashYarn ? (
        skeinsField
      ) : (
        <>
          <FieldRow>
            <FormLengthField
              control={control}
              name="yardsPerSkein"
              label={t('Length per skein')}
              selectTextOnFocus
            />
            {skeinsField}
          </FieldRow>
          <FormTextField
            control={control}
            name="name"
            label={t('Yarn name')}
            optional
            autoCapitalize="words"
          />
          <FieldRow>
            <FormColorField
              control={control}
              name="colorHex"
              onBeforeChange={handleColorChange}
            />
            <FormTextField
              control={control}
              name="colorName"
              label={t('Color name')}
            />
          </FieldRow>
          <FieldRow>
            <FormNumberField
              control={control}
              name="gramsPerSkein"
              label={t('Skein weight')}
              suffix={t('g')}
              optional
            />
            <FormTextField
              control={control}
              name="dyeLot"
              label={t('Dye lot')}
              optional
            />
          </FieldRow>
        </>
      )}
    </Sheet>
  );
}
