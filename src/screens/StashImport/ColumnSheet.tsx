import {
  AMOUNT_FIELD_LABELS,
  COLUMN_FIELD_LABELS,
  TEXT_FIELD_LABELS,
  type ColumnField,
  type ColumnMatch,
  type ColumnUnit,
  type PreviewColumn,
} from '@woolgather/domain/stash/import-layout';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  Section,
  Sheet,
  Text,
} from '../../components/ui';
import { joinFacts, t } from '../../i18n';

type Meaning = Omit<ColumnMatch, 'index'>;

function listUnits(field: string): (ColumnUnit | undefined)[] {
  if (field.endsWith('length')) {
    return ['yd', 'm'];
  }
  if (field.endsWith('mass')) {
    return field === 'total mass' ? ['g', 'kg', 'oz'] : ['g', 'oz'];
  }
  return [undefined];
}

function listMeanings(labels: object): Meaning[] {
  return (Object.keys(labels) as ColumnField[]).flatMap(field =>
    listUnits(field).map(unit => ({ field, unit })),
  );
}

export function formatMeaning({ field, unit }: Meaning): string {
  const label = t(field ? COLUMN_FIELD_LABELS[field] : 'Ignored');
  return field && unit && unit !== 'skein' ? `${label} (${t(unit)})` : label;
}

interface ColumnSheetProps {
  column: PreviewColumn;
  onChoose: (match: ColumnMatch) => void;
  onClose: () => void;
}

export function ColumnSheet({
  column,
  onChoose,
  onClose,
}: ColumnSheetProps): ReactElement {
  const { index } = column;

  function renderSection(title: string, labels: object): ReactElement {
    return (
      <Section title={title}>
        <ChipGroup>
          {listMeanings(labels).map(meaning => (
            <Chip
              key={formatMeaning(meaning)}
              role="radio"
              label={formatMeaning(meaning)}
              selected={formatMeaning(meaning) === formatMeaning(column)}
              onPress={() => onChoose({ index, ...meaning })}
            />
          ))}
        </ChipGroup>
      </Section>
    );
  }

  return (
    <Sheet
      visible
      title={t('What’s in “{{header}}”?', { header: column.header })}
      onClose={onClose}
      footer={
        <Button
          label={t('Ignore this column')}
          variant="secondary"
          onPress={() => onChoose({ index, field: null })}
        />
      }
    >
      <Card className="p-3">
        <Text variant="label">{joinFacts(column.samples)}</Text>
      </Card>
      {renderSection(t('The yarn'), TEXT_FIELD_LABELS)}
      {renderSection(t('How much'), AMOUNT_FIELD_LABELS)}
    </Sheet>
  );
}
