import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import type { ReactElement } from 'react';
import { usePatternFile } from '../../hooks/usePatternFile';
import { t } from '../../i18n';
import { IconTile, ListRow, type ListRowProps } from '../ui';
import { describeFile } from './fileText';
import { PageThumbnail } from './PageThumbnail';

/** A list row for a file. `title` and `subtitle` replace its own, though a failure is always shown. */
export function PatternFileRow({
  fileId,
  title,
  subtitle,
  ...props
}: Partial<ListRowProps> & { fileId: string }): ReactElement {
  const { data: file } = usePatternFile(fileId);
  const description = file && describeFile(file);
  return (
    <ListRow
      leading={
        file ? (
          <PageThumbnail
            file={file}
            className="h-14 w-14 rounded-md border border-line"
          />
        ) : (
          <IconTile icon={FileTextIcon} />
        )
      }
      title={title ?? file?.title ?? t('Pattern')}
      subtitle={
        file?.status === 'failed' ? description : (subtitle ?? description)
      }
      {...props}
    />
  );
}
