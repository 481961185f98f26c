import { getColorName } from '@woolgather/domain/color/names';
import { MAX_FILTER_SWATCHES } from '@woolgather/domain/projects/filter-names';
import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { memo, type ReactElement } from 'react';
import { t } from '../../i18n';
import { Section, Text } from '../ui';
import { SwatchPicker } from '../yarn/SwatchPicker';
import { WeightPicker } from '../yarn/WeightField';
import type { SetFilters } from './FilterChip';
import { toggleFilter } from './filterValues';

/** A swatch past the limit replaces the oldest one. */
function toggleSwatch(filters: ProjectFilters, hex: string): ProjectFilters {
  const { palette } = toggleFilter(filters, 'palette', hex);
  return { ...filters, palette: palette?.slice(-MAX_FILTER_SWATCHES) };
}

export const WeightFilterSection = memo(function WeightFilterSectionContent({
  weight = [],
  onChange,
}: Pick<ProjectFilters, 'weight'> & { onChange: SetFilters }): ReactElement {
  return (
    <Section title={t('Yarn weight')}>
      <WeightPicker
        role="checkbox"
        selectedWeights={weight}
        onPress={value =>
          onChange(filters => toggleFilter(filters, 'weight', value))
        }
      />
    </Section>
  );
});

export const PaletteFilterSection = memo(function PaletteFilterSectionContent({
  palette = [],
  onChange,
}: Pick<ProjectFilters, 'palette'> & { onChange: SetFilters }): ReactElement {
  return (
    <Section
      title={t('Palette')}
      trailing={
        <Text
          variant="micro"
          tone="soft"
          aria-live="polite"
          className="flex-1 text-right"
        >
          {palette.map(hex => t(getColorName(hex))).join(', ') ||
            t('Up to {{limit}} colors', { limit: MAX_FILTER_SWATCHES })}
        </Text>
      }
    >
      <SwatchPicker
        role="checkbox"
        selectedHexes={palette}
        onPress={hex => onChange(filters => toggleSwatch(filters, hex))}
      />
    </Section>
  );
});
