import type { ReactElement } from 'react';
import { YarnRow } from '../../components/stash/YarnRow';
import { Text } from '../../components/ui';
import { t } from '../../i18n';
import type { ReviewedRow } from './reviewRows';

interface PreviewRowProps {
  row: ReviewedRow;
  onPress: () => void;
}

export function PreviewRow({ row, onPress }: PreviewRowProps): ReactElement {
  return (
    <YarnRow
      yarn={row.yarn}
      status={
        <Text variant="micro" tone="soft">
          {t('Row {{line}}', { line: row.line })}
        </Text>
      }
      note={
        row.problems.length > 0 && (
          <Text
            variant="caption"
            tone={row.status === 'incomplete' ? 'danger' : 'soft'}
          >
            {row.problems.join('\n')}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
