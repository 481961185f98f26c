import { needsPurchase } from '@woolgather/domain/notebook/allocation';
import { getForecast } from '@woolgather/domain/notebook/forecast';
import type {
  EntryYarn,
  NotebookEntry,
} from '@woolgather/domain/notebook/records';
import { isOpen } from '@woolgather/domain/notebook/statuses';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import type { ReactElement } from 'react';
import { getEntryYarnTitle } from '../../components/notebook/entryText';
import { ListRow, Text } from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { useAllocations } from '../../hooks/useAllocations';
import { useFormatLength } from '../../hooks/useFormatLength';
import { joinFacts, t } from '../../i18n';
import { describeForecast, type YarnStatus } from './forecastText';

interface EntryYarnRowProps {
  entry: NotebookEntry;
  yarn: EntryYarn;
  onPress: () => void;
}

export function EntryYarnRow({
  entry,
  yarn,
  onPress,
}: EntryYarnRowProps): ReactElement {
  const formatLength = useFormatLength();
  const allocation = useAllocations().find(
    item => item.entry.id === entry.id && item.yarn.id === yarn.id,
  );
  const length = formatLength(yarn.yardsNeeded);

  function getStatus(): YarnStatus {
    if (entry.status === 'finished') {
      return { detail: t('{{length}} used', { length }) };
    }
    if (!allocation?.stashYarnId) {
      return {
        detail: joinFacts([length, t(YARN_WEIGHT_LABELS[yarn.weight].name)]),
        verdict:
          allocation &&
          (needsPurchase(allocation) ? t('To buy') : t('Not in stash')),
      };
    }
    const { missingYards } = allocation;
    return {
      detail: t('{{length}} set aside', { length }),
      verdict:
        missingYards > 0
          ? t('{{length}} short', { length: formatLength(missingYards) })
          : undefined,
      tone: 'danger',
    };
  }

  const status = getStatus();
  const forecast = isOpen(entry) ? getForecast(yarn.weighings) : null;
  const estimate = forecast && describeForecast(forecast);
  const { verdict, tone = 'soft' } = estimate ?? status;
  return (
    <ListRow
      leading={<YarnSwatch color={yarn.colorHex} />}
      title={getEntryYarnTitle(yarn)}
      subtitle={[status.detail, estimate?.detail].filter(Boolean).join('\n')}
      accessory={
        verdict && (
          <Text variant="caption" tone={tone}>
            {verdict}
          </Text>
        )
      }
      trailing={null}
      onPress={onPress}
    />
  );
}
