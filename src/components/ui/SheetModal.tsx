import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import {
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPRINGS } from '../../animations/springs';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { IconButton } from './IconButton';
import { IsInSheetContext, OverlayHostContext } from './overlayContexts';
import { Text } from './Text';

const TOP_MARGIN = 24;
const MIN_HEIGHT = 120;
const FULL_HEIGHT_RATIO = 0.85;

export interface SheetModalProps {
  title: string;
  /** Called for the close button, the backdrop, a swipe down and Android's back button. */
  onClose: () => void;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** Gives the children a fixed, unpadded area in which they scroll themselves, as a list does. */
  fullHeight?: boolean;
  canSwipeToClose?: boolean;
  children?: ReactNode;
}

function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        tabIndex={-1}
        className="flex-1 bg-black/50"
        onPress={onPress}
      />
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      style={style}
      className="rounded-t-sheet border border-b-0 border-line bg-page"
    />
  );
}

/** A sheet that is open while it is mounted. After unmounting, the library slides its last content out. */
export function SheetModal({
  title,
  onClose,
  footer,
  fullHeight = false,
  canSwipeToClose = true,
  children,
}: SheetModalProps): ReactElement {
  const { registerSheet } = useContext(OverlayHostContext);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { windowWidth, columnWidth } = useResponsive();
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  // Cleared on unmount, so that the end of the exit animation can't close a sheet that was opened since.
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useEffect(registerSheet, [registerSheet]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        requestClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={requestClose} />
    ),
    [requestClose],
  );

  // The library's dynamic sizing measures only the scroll view, which would leave no room for the header and footer.
  const topInset = insets.top + TOP_MARGIN;
  const naturalHeight = fullHeight
    ? windowHeight * FULL_HEIGHT_RATIO
    : headerHeight + contentHeight + footerHeight;
  const height = Math.min(
    Math.max(Math.ceil(naturalHeight), MIN_HEIGHT),
    windowHeight - topInset,
  );
  const snapPoints = useMemo(() => [height], [height]);

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      snapPoints={snapPoints}
      topInset={topInset}
      enableDynamicSizing={false}
      enablePanDownToClose={canSwipeToClose}
      enableContentPanningGesture={!fullHeight}
      // Sliders in the content activate first.
      activeOffsetY={[-16, 16]}
      keyboardBlurBehavior="restore"
      animationConfigs={SPRINGS.sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      style={{ marginHorizontal: (windowWidth - columnWidth) / 2 }}
      onDismiss={requestClose}
    >
      <IsInSheetContext value>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          className="flex-1"
        >
          <View
            className="flex-row items-center gap-2 pb-1 pl-4 pr-1.5 pt-3"
            onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            <Text
              role="heading"
              variant="heading"
              numberOfLines={3}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton
              icon={XIcon}
              label={t('Close')}
              size={20}
              tone="soft"
              onPress={requestClose}
            />
          </View>
          {fullHeight ? (
            <View className="flex-1">{children}</View>
          ) : (
            <BottomSheetScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
            >
              <View
                className="gap-5 px-4 pb-4 pt-1"
                onLayout={event =>
                  setContentHeight(event.nativeEvent.layout.height)
                }
              >
                {children}
              </View>
            </BottomSheetScrollView>
          )}
          <View
            style={{ paddingBottom: insets.bottom }}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer ? (
              <View className="gap-2 border-t border-line px-4 py-3">
                {footer}
              </View>
            ) : null}
          </View>
        </View>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}
