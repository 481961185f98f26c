import type { ImportPreview } from '@woolgather/domain/stash/records';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touchable, type Tone } from '../../components/ui';
import { formatNumber, t } from '../../i18n';
import type { RowGroup, RowGroups } from './reviewRows';

const GROUP_TEXTS: Record<
  RowGroup,
  { label: string; hint: string; tone: Tone }
> = {
  ready: {
    label: 'Ready',
    hint: 'Tap a yarn to change or skip it. You can confirm guessed colors afterwards.',
    tone: 'good',
  },
  changed: {
    label: 'Changed',
    hint: 'These differ from your stash. Checked ones are updated from the file.',
    tone: 'caution',
  },
  incomplete: {
    label: 'Incomplete',
    hint: 'Tap a row to fill in what’s missing, or to skip it.',
    tone: 'danger',
  },
  used_up: {
    label: 'Used up',
    hint: 'The file says these are used up, traded, sold or given away.',
    tone: 'ink',
  },
  duplicate: {
    label: 'Already imported',
    hint: 'These are in your stash, so they won’t be added again.',
    tone: 'ink',
  },
  repeated: {
    label: 'Repeated',
    hint: 'Another sheet lists these too, so they are imported only from there.',
    tone: 'ink',
  },
  skipped: {
    label: 'Skipped',
    hint: 'These won’t be imported. Tap one to bring it back.',
    tone: 'ink',
  },
};

export function listNonEmptyGroups(groups: RowGroups): RowGroup[] {
  return (Object.keys(GROUP_TEXTS) as RowGroup[]).filter(
    group => groups[group].length > 0,
  );
}

interface ReviewSummaryProps {
  preview: ImportPreview;
  groups: RowGroups;
  selectedGroup: RowGroup;
  onSelectGroup: (group: RowGroup) => void;
  /** The controls of the selected group. */
  children: ReactNode;
}

export function ReviewSummary({
  preview: { rows, skippedSheets, skippedColumns, skippedLines },
  groups,
  selectedGroup,
  onSelectGroup,
  children,
}: ReviewSummaryProps): ReactElement {
  const isSecondImport = groups.changed.length + groups.duplicate.length > 0;
  const notices = [
    skippedSheets.length > 0 &&
      t('Sheets not imported: {{names}}', {
        names: skippedSheets.join(', '),
      }),
    skippedColumns.length > 0 &&
      t('Columns not imported: {{names}}', {
        names: skippedColumns.join(', '),
      }),
    skippedLines.length > 0 &&
      t('Rows left out as headings or totals: {{lines}}', {
        lines: skippedLines.join(', '),
      }),
  ].filter(Boolean);

  return (
    <View className="gap-3 pb-3 pt-1">
      <View
        role="radiogroup"
        aria-label={t('Rows to show')}
        className="flex-row flex-wrap gap-2"
      >
        {listNonEmptyGroups(groups).map(group => (
          <Touchable
            key={group}
            role="radio"
            aria-checked={group === selectedGroup}
            onPress={() => onSelectGroup(group)}
            className={`min-w-[22%] grow rounded-lg border px-3 py-2 ${group === selectedGroup ? 'border-ink bg-card' : 'border-edge bg-transparent'}`}
          >
            <Text variant="title" tone={GROUP_TEXTS[group].tone}>
              {formatNumber(groups[group].length)}
            </Text>
            <Text variant="caption" weight="medium">
              {group === 'ready' && isSecondImport
                ? t('New')
                : t(GROUP_TEXTS[group].label)}
            </Text>
          </Touchable>
        ))}
      </View>
      {rows.length > 0 && (
        <Text variant="label">{t(GROUP_TEXTS[selectedGroup].hint)}</Text>
      )}
      {notices.length > 0 && (
        <Text variant="caption" tone="soft">
          {notices.join('\n')}
        </Text>
      )}
      {children}
    </View>
  );
}
