import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import {
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SPRING } from '../../animations/springs';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { ErrorRefsContext, useErrorReveal } from './errorReveal';
import { IconButton } from './IconButton';
import { OverlayHostContext } from './overlayContexts';
import { SheetBackdrop, SheetBackground, SheetDialog } from './SheetLayers';
import { Text } from './Text';
import { useRevealFocusedInput } from './useRevealFocusedInput';
import { useScrollDivider } from './useScrollDivider';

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
  const sheetId = useId();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { windowWidth, columnWidth } = useResponsive();
  const { contentRef, scrollViewProps } = useRevealFocusedInput();
  const errorRefs = useErrorReveal(scrollViewProps.ref, contentRef);
  const { divider, handleScroll } = useScrollDivider(scrollViewProps.onScroll);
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
    // Either would cover the sheet's footer.
    Keyboard.dismiss();
    Toast.hide();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);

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
      animationConfigs={SPRING}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      style={{ marginHorizontal: (windowWidth - columnWidth) / 2 }}
      onDismiss={requestClose}
    >
      <SheetDialog
        sheetId={sheetId}
        aria-label={title}
        onAccessibilityEscape={requestClose}
      >
        <View
          className="flex-row items-center gap-2 pb-1 pl-4 pr-1.5 pt-3"
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <Text
            role="heading"
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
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
        {divider}
        {fullHeight ? (
          <View className="flex-1">{children}</View>
        ) : (
          <BottomSheetScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            {...scrollViewProps}
            onScroll={handleScroll}
          >
            <View
              ref={contentRef}
              className="gap-5 px-4 pb-4 pt-1"
              onLayout={event =>
                setContentHeight(event.nativeEvent.layout.height)
              }
            >
              <ErrorRefsContext value={errorRefs}>{children}</ErrorRefsContext>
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
      </SheetDialog>
    </BottomSheetModal>
  );
}
