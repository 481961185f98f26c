import { lacksFiber } from '@woolgather/domain/stash/lines';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useMemo, useState, type ReactElement } from 'react';
import {
  SharedValuesSheet,
  type SharedField,
} from '../../components/stash/SharedValuesSheet';
import { Card, ListRow } from '../../components/ui';
import { formatNumber, joinFacts, t } from '../../i18n';
import { IMPORT_FORM_KEY } from '../../store/stashImport';
import type { StepProps } from './usePreview';

const REQUIRED_FIELD_TEXTS: Partial<Record<SharedField, string>> = {
  weight: '{{total}} without a weight',
  yardsPerSkein: '{{total}} without a length',
  skeins: '{{total}} without skeins',
};

const FILLED_FIELDS: SharedField[] = [
  'weight',
  'yardsPerSkein',
  'gramsPerSkein',
  'skeins',
  'fiber',
  'brand',
  'name',
  'location',
  'shop',
];

/** Offers to give one value to all the rows that lack it. */
export function FillValuesRow({
  session: { layout },
  preview: { rows },
  onLayoutChange,
}: StepProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const gaps = useMemo(() => {
    const newYarns = rows
      .filter(row => ['ready', 'incomplete'].includes(row.status))
      .map(row => row.yarn);
    return FILLED_FIELDS.map(field => ({
      field,
      rowCount: newYarns.filter(yarn =>
        field === 'fiber' ? lacksFiber(yarn) : !yarn[field],
      ).length,
    }));
  }, [rows]);
  const fields = gaps
    .filter(({ field, rowCount }) => rowCount > 0 || layout.defaults?.[field])
    .map(gap => gap.field);
  const summary = joinFacts(
    gaps.map(({ field, rowCount }) => {
      const text = rowCount > 0 && REQUIRED_FIELD_TEXTS[field];
      return text && t(text, { total: formatNumber(rowCount) });
    }),
  );

  return fields.length === 0 ? null : (
    <Card>
      <ListRow
        icon={PencilSimpleIcon}
        title={t('Fill in missing values')}
        subtitle={summary || t('For all rows at once')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SharedValuesSheet
          formKey={`${IMPORT_FORM_KEY}:defaults`}
          title={t('Fill in missing values')}
          message={t(
            'Each value goes to every row that lacks it. Leave the rest empty.',
          )}
          submitLabel={t('Fill in')}
          fields={fields}
          initialValues={layout.defaults}
          onSubmit={defaults => onLayoutChange({ ...layout, defaults })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}
