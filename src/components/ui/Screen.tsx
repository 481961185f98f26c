import {
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  type View,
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
import { createThemedStyles } from '../../theme/themedStyles';
import { MAX_COLUMN_WIDTH, SCREEN_PADDING } from '../../theme/tokens';
import { Box } from './Box';
import { ErrorRefsContext, useErrorReveal } from './errorReveal';
import { useScrollDivider } from './useScrollDivider';

/** Leaves room under the focused field for its error. */
const FOCUSED_FIELD_MARGIN = 48;

interface ScreenProps {
  /** Without a header the content starts under the status bar. */
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a screen with no text field of its own, which then opens without setting up keyboard tracking. */
  ignoresKeyboard?: boolean;
  children?: ReactNode;
}

/** Centers its children at up to 600 dp. */
export function Column({ style, ...props }: ViewProps): ReactElement {
  return <Box style={[useStyles().column, style]} {...props} />;
}

function ScreenFrame({
  header,
  floatingHeader,
  children,
}: ScrollScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const paddingTop = header || floatingHeader ? top : 0;
  const styles = useStyles();
  return (
    <Box
      style={[
        styles.frame,
        { paddingTop, paddingLeft: left, paddingRight: right },
      ]}
    >
      {header}
      {floatingHeader ? (
        <Box style={[styles.floatingHeader, { top, left, right }]}>
          {floatingHeader}
        </Box>
      ) : null}
      {children}
    </Box>
  );
}

function ScreenFooter({ children, onLayout }: ViewProps): ReactElement {
  const bottomInset = useBottomInset();
  const styles = useStyles();
  return (
    <Box style={[styles.footer, { paddingBottom: bottomInset }]}>
      <Column style={styles.footerColumn} onLayout={onLayout}>
        {children}
      </Column>
    </Box>
  );
}

/** A screen whose content fills it and scrolls itself, such as a list. It shrinks above the keyboard. */
export function Screen({
  header,
  footer,
  ignoresKeyboard = false,
  children,
}: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const styles = useStyles();
  const content = (
    <>
      <Box style={styles.fill}>{children}</Box>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </>
  );
  return (
    <ScreenFrame header={header}>
      {ignoresKeyboard ? (
        content
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          {content}
        </KeyboardAvoidingView>
      )}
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
  ignoresKeyboard = false,
  hero,
  floatingHeader,
  scrollRef: givenScrollRef,
  refreshControl,
  onScroll,
  children,
}: ScrollScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const styles = useStyles();
  const ownScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollRef = givenScrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const errorRefs = useErrorReveal(scrollRef, contentRef);
  const [footerHeight, setFooterHeight] = useState(0);
  const { divider, handleScroll } = useScrollDivider(onScroll);
  const paddingBottom = SCREEN_PADDING + (footer ? 0 : bottomInset);
  const Scroller = (
    ignoresKeyboard ? ScrollView : KeyboardAwareScrollView
  ) as typeof KeyboardAwareScrollView;

  return (
    <ScreenFrame header={header} floatingHeader={floatingHeader}>
      {header ? divider : null}
      <Scroller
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
        <Box ref={contentRef} style={styles.grow}>
          {hero}
          <Column style={[styles.content, { paddingBottom }]}>
            <ErrorRefsContext value={errorRefs}>{children}</ErrorRefsContext>
          </Column>
        </Box>
      </Scroller>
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

const useStyles = createThemedStyles(colors => ({
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  frame: { flex: 1, backgroundColor: colors.page },
  floatingHeader: { position: 'absolute', zIndex: 10 },
  content: {
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
  },
  footer: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  footerColumn: {
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
  },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
}));
