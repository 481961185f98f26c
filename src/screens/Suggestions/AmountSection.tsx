import type { Project } from '@woolgather/domain/projects/records';
import {
  getMainYarn,
  ownSizeSchema,
} from '@woolgather/domain/suggestions/sizing';
import { useState, type ReactElement } from 'react';
import { getYarnTitle } from '../../components/stash/stashText';
import {
  Button,
  Chip,
  ChipGroup,
  FormTextField,
  Section,
  Sheet,
  Text,
  useSchemaForm,
} from '../../components/ui';
import { FormLengthField } from '../../components/yarn/FormYarnFields';
import { useFormatLength } from '../../hooks/useFormatLength';
import { joinFacts, t } from '../../i18n';

export interface Amount {
  /** Multiplies each of the maker's lengths. */
  factor: number;
  /** Set only for a size of the member's own. */
  size?: string;
}

export const AS_MADE: Amount = { factor: 1 };
const WITH_MARGIN: Amount = { factor: 1.1 };
const QUICK_FACTORS = [0.9, 1.2, 1.3];

/** Empty for a factor that rounds to no change. */
function formatFactor(factor: number): string {
  const percent = Math.round(Math.abs(factor - 1) * 100);
  if (percent === 0) {
    return '';
  }
  return factor > 1
    ? t('{{percent}}% more', { percent })
    : t('{{percent}}% less', { percent });
}

interface AmountProps {
  project: Project;
  amount: Amount;
  onChange: (amount: Amount) => void;
}

function OwnSizeSheet({
  project,
  amount,
  onChange,
  onClose,
}: AmountProps & { onClose: () => void }): ReactElement {
  const formatLength = useFormatLength();
  const mainYarn = getMainYarn(project.yarns);
  const form = useSchemaForm(ownSizeSchema, {
    size: amount.size ?? '',
    mainYards: mainYarn.yardsNeeded * amount.factor,
  });
  const handleApply = form.handleSubmit(({ size, mainYards }) => {
    onChange({ size, factor: mainYards / mainYarn.yardsNeeded });
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('Your size')}
      onClose={onClose}
      footer={<Button label={t('Use these lengths')} onPress={handleApply} />}
    >
      <Text variant="label" tone="soft">
        {t(
          'The maker used {{length}} of {{color}}. Enter what the pattern asks for in your size, and the other yarns follow.',
          {
            length: formatLength(mainYarn.yardsNeeded),
            color: getYarnTitle(mainYarn),
          },
        )}
      </Text>
      <FormLengthField
        control={form.control}
        name="mainYards"
        label={t('Length of the main yarn')}
      />
      <ChipGroup>
        {QUICK_FACTORS.map(factor => (
          <Chip
            key={factor}
            label={formatFactor(factor)}
            onPress={() =>
              form.setValue('mainYards', mainYarn.yardsNeeded * factor, {
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={form.control}
        name="size"
        label={t('Size')}
        placeholder={t('Such as XL or 2 years')}
        optional
      />
    </Sheet>
  );
}

export function AmountSection(props: AmountProps): ReactElement {
  const { project, amount, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOwnSize = amount.size !== undefined;
  return (
    <Section title={t('How much yarn')}>
      <ChipGroup>
        <Chip
          role="radio"
          label={joinFacts([t('As made'), project.size])}
          selected={amount === AS_MADE}
          onPress={() => onChange(AS_MADE)}
        />
        <Chip
          role="radio"
          label={formatFactor(WITH_MARGIN.factor)}
          selected={amount === WITH_MARGIN}
          onPress={() => onChange(WITH_MARGIN)}
        />
        <Chip
          role="radio"
          label={joinFacts([
            t('My own'),
            isOwnSize && (amount.size || formatFactor(amount.factor)),
          ])}
          selected={isOwnSize}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {isSheetOpen && (
        <OwnSizeSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}
