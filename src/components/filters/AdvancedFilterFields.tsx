import { COMMON_FIBERS } from '@woolgather/domain/yarn/fiber';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { usePremiumAction } from '../../hooks/usePremiumAction';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import {
  Chip,
  ChipGroup,
  FieldRow,
  Icon,
  ListGroup,
  ListRow,
  NumberField,
  Section,
  type NumberFieldProps,
} from '../ui';
import { formatFiberName } from '../yarn/FiberField';
import { LengthField } from '../yarn/LengthField';
import { getRangeErrors, type AdvancedFilterProps } from './advancedFilters';
import { toggleFilter } from './filterValues';

type BoundName = 'needleMin' | 'needleMax' | 'yardsMin' | 'yardsMax';

function LockedFilters(): ReactElement {
  const runPremium = usePremiumAction();
  const rows = [
    { title: t('Fiber'), subtitle: t('Wool, cotton, alpaca and more') },
    { title: t('Needle or hook size'), subtitle: t('The sizes you own') },
    {
      title: t('Yarn length'),
      subtitle: t('From one skein to a sweater’s worth'),
    },
  ];
  return (
    <Section title={t('Premium filters')}>
      <ListGroup>
        {rows.map(({ title, subtitle }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            aria-label={t('{{title}}, needs Premium', { title })}
            trailing={
              <Icon
                icon={LockSimpleIcon}
                size={18}
                tone="accent"
                weight="fill"
              />
            }
            onPress={() => runPremium({ benefit: 'filters' })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function AdvancedFilterFields({
  filters,
  onChange,
}: AdvancedFilterProps): ReactElement {
  const { premium } = useViewer();
  if (!premium) {
    return <LockedFilters />;
  }
  const errors = getRangeErrors(filters);

  function bindBound(name: BoundName): Omit<NumberFieldProps, 'label'> {
    return {
      value: filters[name],
      error: errors?.[name],
      placeholder: t('Any'),
      onChange: value => onChange({ ...filters, [name]: value ?? undefined }),
    };
  }

  return (
    <>
      <Section title={t('Fiber')}>
        <ChipGroup>
          {COMMON_FIBERS.map(fiber => (
            <Chip
              key={fiber}
              label={formatFiberName(fiber)}
              selected={filters.fiber?.includes(fiber) ?? false}
              onPress={() => onChange(toggleFilter(filters, 'fiber', fiber))}
            />
          ))}
        </ChipGroup>
      </Section>
      <FieldRow>
        <NumberField
          label={t('Needle or hook')}
          aria-label={t('Needle or hook from')}
          suffix={t('mm')}
          {...bindBound('needleMin')}
        />
        <NumberField
          label={t('Up to')}
          aria-label={t('Needle or hook up to')}
          suffix={t('mm')}
          {...bindBound('needleMax')}
        />
      </FieldRow>
      <FieldRow>
        <LengthField label={t('Length from')} {...bindBound('yardsMin')} />
        <LengthField
          label={t('Up to')}
          aria-label={t('Length up to')}
          {...bindBound('yardsMax')}
        />
      </FieldRow>
    </>
  );
}
