import { useIsFocused } from '@react-navigation/native';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CounterPanel } from '../../components/counters/CounterPanel';
import { Button, Column, Header } from '../../components/ui';
import { t } from '../../i18n';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import type { ReaderSession } from './useReaderSession';

const MIN_SIDEBAR_WINDOW_HEIGHT = 700;

interface ReaderFrameProps {
  title: string | undefined;
  subtitle?: string;
  actions?: ReactNode;
  /** Shown between the content and the counters. */
  tools?: ReactNode;
  /** Shown beside the content on a tablet held sideways. */
  sidebar?: ReactNode;
  session: ReaderSession;
  children: ReactNode;
}

function Counters({ entry, startEntry }: ReaderSession): ReactElement | null {
  if (entry) {
    return <CounterPanel entryId={entry.id} />;
  }
  return startEntry ? (
    <Button
      label={t('Start counting rows')}
      icon={PlusIcon}
      className="mt-2"
      onPress={startEntry}
    />
  ) : null;
}

/** Dark bars around content in the app's own theme. They are above and below it, or beside it in a wide window. */
export function ReaderFrame({
  tools,
  sidebar,
  session,
  children,
  ...headerProps
}: ReaderFrameProps): ReactElement {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const hasSidebar =
    sidebar && isLandscape && height >= MIN_SIDEBAR_WINDOW_HEIGHT;
  const header = <Header {...headerProps} />;

  return (
    <ThemeProvider preference="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <View
        className={`flex-1 bg-page ${isLandscape ? 'flex-row' : 'flex-col'}`}
        style={{
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        }}
      >
        {!isLandscape && header}
        <ThemeProvider preference={scheme}>
          <View className="flex-1 bg-page">{children}</View>
        </ThemeProvider>
        <View className={isLandscape ? 'w-80 max-w-[50%]' : 'max-h-[55%]'}>
          {isLandscape && header}
          {hasSidebar && sidebar}
          <ScrollView
            className={hasSidebar ? 'grow-0' : 'grow'}
            alwaysBounceVertical={false}
            contentContainerClassName="grow justify-between"
          >
            <Column>{tools}</Column>
            <View className="border-t border-line">
              <Column className="px-4 pb-3 pt-1">
                <Counters {...session} />
              </Column>
            </View>
          </ScrollView>
        </View>
      </View>
    </ThemeProvider>
  );
}
