import type { Area } from '@woolgather/domain/pattern-files/records';
import type { RowBar } from '@woolgather/domain/readings/records';
import { chartRowsSchema } from '@woolgather/domain/readings/requests';
import { fitBarToChart } from '@woolgather/domain/readings/row-bar';
import type { ReactElement } from 'react';
import {
  Button,
  FormNumberField,
  Sheet,
  useSchemaForm,
} from '../../../components/ui';
import { t } from '../../../i18n';
import type { PageTools } from './usePageTools';

interface FitBarSheetProps {
  bar: RowBar;
  /** The chart, as the member outlined it. */
  area: Area;
  tools: PageTools;
  onClose: () => void;
}

export function FitBarSheet({
  bar,
  area,
  tools,
  onClose,
}: FitBarSheetProps): ReactElement {
  const { control, handleSubmit } = useSchemaForm(chartRowsSchema, {});

  const handleFit = handleSubmit(({ rowCount }) => {
    // A chart is worked upward, unless the member has already set this bar up otherwise.
    const direction = bar.rowCount === null ? 'up' : bar.direction;
    tools.saveBar(
      fitBarToChart({ ...bar, direction }, tools.count, { area, rowCount }),
    );
    tools.selectTool('bar');
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('Fit the bar')}
      onClose={onClose}
      footer={<Button label={t('Fit')} onPress={handleFit} />}
    >
      <FormNumberField
        control={control}
        name="rowCount"
        label={t('Rows that you outlined')}
        inputMode="numeric"
      />
    </Sheet>
  );
}
