import {
  getFreeYards,
  getTotalYards,
  isUsedUp,
  sumUsedYards,
} from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { coversLength } from '@woolgather/domain/yarn/length';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { useState, type ReactElement } from 'react';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useOpenEntries } from '../../hooks/useNotebook';
import { t } from '../../i18n';
import { ListGroup, ListRow, Section, Text } from '../ui';
import { EntryRow } from './EntryRow';
import { NewEntrySheet } from './NewEntrySheet';

/** "150 yd free" or "40 yd short". Renders nothing unless some of `yarn` is set aside. */
export function FreeLengthLabel({
  yarn,
}: {
  yarn: StashYarn;
}): ReactElement | null {
  const formatLength = useFormatLength();
  const totalYards = getTotalYards(yarn);
  const freeYards = getFreeYards(yarn);
  if (yarn.reservedYards === 0) {
    return null;
  }
  if (!coversLength(totalYards, yarn.reservedYards)) {
    return (
      <Text variant="caption" tone="danger">
        {t('{{length}} short', {
          length: formatLength(yarn.reservedYards - totalYards),
        })}
      </Text>
    );
  }
  return (
    <Text variant="caption" tone="soft">
      {freeYards > 0
        ? t('{{length}} free', { length: formatLength(freeYards) })
        : t('All set aside')}
    </Text>
  );
}

/** The entries that hold some of `yarn`, and the way to start another with it. */
export function YarnReservations({
  yarn,
}: {
  yarn: StashYarn;
}): ReactElement | null {
  const formatLength = useFormatLength();
  const [isStarting, setIsStarting] = useState(false);
  const entries = useOpenEntries().filter(
    entry => sumUsedYards(entry.yarns, yarn.id) > 0,
  );
  if (entries.length === 0 && isUsedUp(yarn)) {
    return null;
  }

  return (
    <Section
      title={entries.length > 0 ? t('Set aside') : t('Notebook')}
      trailing={<FreeLengthLabel yarn={yarn} />}
    >
      <ListGroup>
        {entries.map(entry => (
          <EntryRow
            key={entry.id}
            entry={entry}
            accessory={
              <Text variant="label" weight="semibold">
                {formatLength(sumUsedYards(entry.yarns, yarn.id))}
              </Text>
            }
          />
        ))}
        {!isUsedUp(yarn) && (
          <ListRow
            icon={NotebookIcon}
            title={t('Start something with this yarn')}
            onPress={() => setIsStarting(true)}
          />
        )}
      </ListGroup>
      {isStarting && (
        <NewEntrySheet yarn={yarn} onClose={() => setIsStarting(false)} />
      )}
    </Section>
  );
}
