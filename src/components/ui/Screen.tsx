import {
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SCREEN_PADDING } from '../../theme/tokens';
import { ErrorRefsContext, useErrorReveal } from './errorReveal';
import { useScrollDivider } from './useScrollDivider';

/** Leaves room under the focused field for its error. */
const FOCUSED_FIELD_MARGIN = 48;

interface ScreenProps {
  /** Without a header the content starts under the status bar. */
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Centers its children at up to 600 dp. */
export function Column({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View
      className={`w-full max-w-column self-center ${className}`}
      {...props}
    />
  );
}

function ScreenFrame({
  header,
  floatingHeader,
  children,
}: ScrollScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const paddingTop = header || floatingHeader ? top : 0;
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop, paddingLeft: left, paddingRight: right }}
    >
      {header}
      {floatingHeader ? (
        <View className="absolute z-10" style={{ top, left, right }}>
          {floatingHeader}
        </View>
      ) : null}
      {children}
    </View>
  );
}

function ScreenFooter({ children, onLayout }: ViewProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View
      className="border-t border-line bg-page"
      style={{ paddingBottom: bottomInset }}
    >
      <Column className="gap-2 px-4 py-3" onLayout={onLayout}>
        {children}
      </Column>
    </View>
  );
}

/** A screen whose content fills it and scrolls itself, such as a list. It shrinks above the keyboard. */
export function Screen({
  header,
  footer,
  children,
}: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <ScreenFrame header={header}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View className="flex-1">{children}</View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

interface ScrollScreenProps
  extends ScreenProps, Pick<ScrollViewProps, 'refreshControl' | 'onScroll'> {
  /** Full-width content above the column, such as a picture. */
  hero?: ReactNode;
  /** Drawn over the top of the content, in place of `header`. */
  floatingHeader?: ReactNode;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** A form or a page of text: a padded column, with 20 dp between children, that keeps the focused field in view. */
export function ScrollScreen({
  header,
  footer,
  hero,
  floatingHeader,
  scrollRef: givenScrollRef,
  refreshControl,
  onScroll,
  children,
}: ScrollScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const ownScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollRef = givenScrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const errorRefs = useErrorReveal(scrollRef, contentRef);
  const [footerHeight, setFooterHeight] = useState(0);
  const { divider, handleScroll } = useScrollDivider(onScroll);
  const paddingBottom = SCREEN_PADDING + (footer ? 0 : bottomInset);

  return (
    <ScreenFrame header={header} floatingHeader={floatingHeader}>
      {header ? divider : null}
      <KeyboardAwareScrollView
        ref={scrollRef}
        // A hardware keyboard can then scroll a page that has no controls.
        tabIndex={0}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={handleScroll}
        style={styles.fill}
        contentContainerStyle={styles.grow}
      >
        <View ref={contentRef} className="grow">
          {hero}
          <Column className="grow gap-5 px-4 pt-2" style={{ paddingBottom }}>
            <ErrorRefsContext value={errorRefs}>{children}</ErrorRefsContext>
          </Column>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
});
