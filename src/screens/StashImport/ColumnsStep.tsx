import type {
  ColumnMatch,
  PreviewColumn,
  PreviewSheet,
  SheetChoice,
} from '@woolgather/domain/stash/import-layout';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  CheckboxRow,
  Chip,
  ChipRow,
  Header,
  ListGroup,
  ListRow,
  OfflineBanner,
  ScrollScreen,
  Section,
  showErrorToast,
  Text,
  ToggleRow,
} from '../../components/ui';
import { formatNumber, joinFacts, t, tPlural } from '../../i18n';
import { ColumnSheet, formatMeaning } from './ColumnSheet';
import { FillValuesRow } from './FillValuesRow';
import type { StepProps } from './usePreview';

interface ColumnsStepProps extends StepProps {
  isLoading: boolean;
  /** Replaces leaving the import, once there is a step to go back to. */
  onBack?: () => void;
  onDone: () => void;
}

function replaceByIndex<Item extends { index: number }>(
  items: Item[] = [],
  item: Item,
): Item[] {
  return [...items.filter(other => other.index !== item.index), item];
}

export function ColumnsStep({
  isLoading,
  onBack,
  onDone,
  ...props
}: ColumnsStepProps): ReactElement {
  const {
    session: { layout, fileName },
    preview: { sheets, rows },
    onLayoutChange,
  } = props;
  const [shownIndex, setShownIndex] = useState<number>();
  const [openColumn, setOpenColumn] = useState<PreviewColumn>();
  const includedSheets = sheets.filter(sheet => sheet.isIncluded);
  const shownSheet =
    includedSheets.find(sheet => sheet.index === shownIndex) ??
    includedSheets.at(0);
  const completeCount = rows.filter(row => row.status !== 'incomplete').length;

  function getChoice({ index }: PreviewSheet): SheetChoice {
    return layout.sheets?.find(choice => choice.index === index) ?? { index };
  }

  function saveChoices(...choices: SheetChoice[]): void {
    onLayoutChange({
      ...layout,
      sheets: choices.reduce(replaceByIndex, layout.sheets),
    }).catch(showErrorToast);
  }

  /** Also matches the same column of every other sheet that has it. */
  function handleMatch(match: ColumnMatch): void {
    const choices = includedSheets
      .filter(
        sheet =>
          sheet === shownSheet ||
          (sheet.hasHeader &&
            sheet.columns.some(
              ({ index, header }) =>
                index === match.index && header === openColumn?.header,
            )),
      )
      .map(getChoice);
    setOpenColumn(undefined);
    saveChoices(
      ...choices.map(choice => ({
        ...choice,
        columns: replaceByIndex(choice.columns, match),
      })),
    );
  }

  const footer = (
    <>
      <Text
        variant="label"
        tone={completeCount > 0 ? 'good' : 'soft'}
        aria-live="polite"
        className="text-center"
      >
        {tPlural(
          rows.length,
          '{{complete}} of {{count}} row complete',
          '{{complete}} of {{count}} rows complete',
          { complete: formatNumber(completeCount) },
        )}
      </Text>
      <Button
        label={t('Check the yarns')}
        loading={isLoading}
        disabled={rows.length === 0}
        onPress={onDone}
      />
    </>
  );

  return (
    <ScrollScreen
      header={
        <Header
          title={t('Match your columns')}
          subtitle={fileName}
          onBack={onBack}
        />
      }
      footer={footer}
    >
      <OfflineBanner />
      <Text variant="label">
        {t(
          'Tap a column to say what it holds, or to ignore it. A yarn needs a length, an amount and a weight.',
        )}
      </Text>
      {sheets.length > 1 && (
        <Section title={t('Sheets')}>
          <ListGroup>
            {sheets.map(sheet => (
              <CheckboxRow
                key={sheet.index}
                title={sheet.name}
                accessory={
                  <Text variant="caption" tone="soft">
                    {tPlural(sheet.rowCount, '{{count}} row', '{{count}} rows')}
                  </Text>
                }
                checked={sheet.isIncluded}
                disabled={isLoading}
                onChange={isIncluded =>
                  saveChoices({ ...getChoice(sheet), isIncluded })
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {shownSheet && (
        <Section title={t('Columns')}>
          {includedSheets.length > 1 && (
            <ChipRow>
              {includedSheets.map(sheet => (
                <Chip
                  key={sheet.index}
                  role="radio"
                  label={sheet.name}
                  selected={sheet === shownSheet}
                  onPress={() => setShownIndex(sheet.index)}
                />
              ))}
            </ChipRow>
          )}
          <ListGroup>
            {shownSheet.columns.map(column => (
              <ListRow
                key={column.index}
                title={column.header}
                subtitle={joinFacts(column.samples).replace(/\s+/g, ' ')}
                accessory={
                  <Text
                    variant="label"
                    weight="medium"
                    tone={column.field ? 'good' : 'soft'}
                  >
                    {formatMeaning(column)}
                  </Text>
                }
                disabled={isLoading}
                onPress={() => setOpenColumn(column)}
              />
            ))}
          </ListGroup>
          <Card>
            <ToggleRow
              title={t('The top row names the columns')}
              checked={shownSheet.hasHeader}
              disabled={isLoading}
              onChange={hasHeader =>
                saveChoices({ ...getChoice(shownSheet), hasHeader })
              }
            />
          </Card>
        </Section>
      )}
      <FillValuesRow {...props} />
      {layout.defaults && (
        <Button
          label={t('Clear the filled-in values')}
          variant="link"
          size="small"
          disabled={isLoading}
          onPress={() =>
            onLayoutChange({ sheets: layout.sheets }).catch(showErrorToast)
          }
        />
      )}
      {openColumn && (
        <ColumnSheet
          column={openColumn}
          onChoose={handleMatch}
          onClose={() => setOpenColumn(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
