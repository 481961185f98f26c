import {
  convertToMegabytes,
  MAX_STASH_FILE_BYTES,
} from '@woolgather/domain/limits';
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Header,
  IconTile,
  ListGroup,
  ListRow,
  OfflineBanner,
  ScrollScreen,
  Text,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import type { LocalFile } from '../../device/files';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/errors';
import { ExampleSheet } from './ExampleSheet';

export function ChooseFileStep({
  onChoose,
}: {
  onChoose: (file: LocalFile) => Promise<void>;
}): ReactElement {
  const { documents } = useDevice();
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function chooseFile(): Promise<void> {
    setErrorMessage(undefined);
    setIsReading(true);
    try {
      const file = await documents.pickDocument();
      if ((file?.byteCount ?? 0) > MAX_STASH_FILE_BYTES) {
        setErrorMessage(
          t('A stash file can be up to {{size}} MB', {
            size: convertToMegabytes(MAX_STASH_FILE_BYTES),
          }),
        );
      } else if (file) {
        await onChoose(file);
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsReading(false);
  }

  const footer = (
    <>
      {errorMessage ? (
        <Banner
          tone="danger"
          icon={WarningCircleIcon}
          title={t('We couldn’t read that file')}
          message={errorMessage}
        />
      ) : null}
      <Button
        label={t('Choose a file')}
        icon={FileArrowUpIcon}
        loading={isReading}
        onPress={chooseFile}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<Header title={t('Import a stash')} />}
      footer={footer}
    >
      <OfflineBanner />
      <View className="gap-1">
        <Text variant="title">{t('Bring all your yarn at once')}</Text>
        <Text tone="soft">{t('From an Excel or CSV file.')}</Text>
      </View>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={YarnIcon} />}
          title={t('From Ravelry')}
          subtitle={t(
            'Open your stash on the Ravelry website and download it as an Excel file.',
          )}
        />
        <ListRow
          leading={<IconTile icon={TableIcon} />}
          title={t('From your own spreadsheet')}
          subtitle={t(
            'One yarn a row, in any language, by skeins, grams or length.',
          )}
        />
        <ListRow
          leading={<IconTile icon={ListChecksIcon} />}
          title={t('You check it first')}
          subtitle={t(
            'Nothing is added until you say so. Import again later to see what’s new or changed.',
          )}
        />
      </ListGroup>
      <ExampleSheet />
    </ScrollScreen>
  );
}
