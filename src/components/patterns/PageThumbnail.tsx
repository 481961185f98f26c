import {
  isPasswordFailure,
  type PatternFile,
} from '@woolgather/domain/pattern-files/records';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { FileXIcon } from 'phosphor-react-native/src/icons/FileX';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePageImage } from '../../hooks/usePatternFile';
import { Icon, type IconComponent } from '../ui';

interface PageThumbnailProps {
  file: PatternFile;
  pageNumber?: number;
  /** Sets the size. A box less tall than a page shows the page's top. */
  className: string;
}

function getPlaceholderIcon({ status, failure }: PatternFile): IconComponent {
  if (status !== 'failed') {
    return FileTextIcon;
  }
  return isPasswordFailure(failure) ? LockSimpleIcon : FileXIcon;
}

export function PageThumbnail({
  file,
  pageNumber = 1,
  className,
}: PageThumbnailProps): ReactElement {
  const { data: uri } = usePageImage(file, pageNumber, 'thumbnail');
  return (
    <View
      className={`items-center justify-center overflow-hidden bg-well ${className}`}
    >
      {uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          fadeDuration={0}
          style={styles.page}
        />
      ) : (
        <Icon icon={getPlaceholderIcon(file)} size={28} tone="soft" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, width: '100%', aspectRatio: 5 / 7 },
});
