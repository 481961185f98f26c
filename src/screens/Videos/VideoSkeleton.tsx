import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import { ThemeProvider } from '../../theme/ThemeProvider';

export function VideoSkeleton(): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <ThemeProvider preference="dark">
      <View
        className="absolute inset-x-0 pb-4 pl-4 pr-3"
        style={{ bottom: bottomInset }}
      >
        <SkeletonGroup className="flex-row items-end gap-6">
          <View className="flex-1 gap-3">
            <Skeleton className="h-9 w-36" />
            <Skeleton className="h-4" />
            <Skeleton className="h-4 w-2/3" />
          </View>
          <Skeleton className="h-64 w-touch" />
        </SkeletonGroup>
      </View>
    </ThemeProvider>
  );
}
