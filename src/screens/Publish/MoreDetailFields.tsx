import { formatDay } from '@woolgather/domain/kals/calendar';
import { AUDIENCE_LABELS } from '@woolgather/domain/projects/audiences';
import { RECENT_FINISH_DAYS } from '@woolgather/domain/projects/listing-date';
import { MAX_SIZE_LENGTH } from '@woolgather/domain/projects/requests';
import {
  TECHNIQUE_LABELS,
  TECHNIQUES_BY_CRAFT,
} from '@woolgather/domain/projects/techniques';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormDayField } from '../../components/FormDayField';
import { GaugeField } from '../../components/projects/GaugeField';
import { OtherNeedlesField } from '../../components/projects/NeedleFields';
import {
  Card,
  Chip,
  ChipGroup,
  createOptions,
  Field,
  FormTextField,
  Icon,
  ListRow,
  toggleValue,
} from '../../components/ui';
import { t } from '../../i18n';
import { hasMoreDetails } from '../../store/draftValues';
import type { DetailsForm } from './usePublishForm';

function ExpandedFields({
  control,
}: Pick<DetailsForm, 'control'>): ReactElement {
  const craft = useWatch({ control, name: 'craft' });
  const audience = useController({ control, name: 'audience' }).field;
  const techniques = useController({ control, name: 'techniques' }).field;
  const needles = useController({ control, name: 'otherNeedlesMm' }).field;
  const selectedTechniques = techniques.value ?? [];
  const offeredTechniques = [
    ...new Set([...TECHNIQUES_BY_CRAFT[craft], ...selectedTechniques]),
  ];

  return (
    <>
      <Field label={t('Who it fits')} optional>
        <ChipGroup>
          {createOptions(AUDIENCE_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={value === audience.value}
              onPress={() =>
                audience.onChange(value === audience.value ? null : value)
              }
            />
          ))}
        </ChipGroup>
      </Field>
      <FormTextField
        control={control}
        name="size"
        label={t('Size made')}
        placeholder={t('M, one size, 6–12 months…')}
        optional
        maxCharacters={MAX_SIZE_LENGTH}
      />
      <GaugeField control={control} />
      <Field label={t('Techniques')} optional>
        <ChipGroup>
          {offeredTechniques.map(technique => (
            <Chip
              key={technique}
              label={t(TECHNIQUE_LABELS[technique])}
              selected={selectedTechniques.includes(technique)}
              onPress={() =>
                techniques.onChange(toggleValue(selectedTechniques, technique))
              }
            />
          ))}
        </ChipGroup>
      </Field>
      <OtherNeedlesField
        craft={craft}
        value={needles.value}
        onChange={needles.onChange}
      />
      <FormDayField
        control={control}
        name="finishedOn"
        label={t('Finished on')}
        optional
        maxDay={formatDay(new Date())}
        hint={t(
          'Work finished over {{count}} days ago takes its own date in your portfolio and in search.',
          { count: RECENT_FINISH_DAYS },
        )}
      />
    </>
  );
}

/** One row until it is opened, so that a simple publish stays short. */
export function MoreDetailFields({
  form,
}: {
  form: DetailsForm;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(() =>
    hasMoreDetails(form.getValues()),
  );
  return isExpanded ? (
    <ExpandedFields control={form.control} />
  ) : (
    <Card>
      <ListRow
        title={t('More details')}
        subtitle={t('Fit, size, gauge, techniques, the day you finished')}
        trailing={<Icon icon={CaretDownIcon} size={16} tone="soft" />}
        onPress={() => setIsExpanded(true)}
      />
    </Card>
  );
}
