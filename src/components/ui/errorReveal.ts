import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { View } from 'react-native';

/** Leaves room above an error for its label and control. */
const FIELD_HEIGHT = 120;

type ViewRef = RefObject<View | null>;

interface Scrollable {
  scrollTo(options: { y: number }): void;
}

/** The error views of the enclosing scroll view. A ref is null while its field has no error. */
export const ErrorRefsContext = createContext<Set<ViewRef> | null>(null);

const listeners = new Set<() => void>();

/** Scrolls each scroll view that shows errors to its first one. */
export function revealErrors(): void {
  // A sheet's content renders through a portal, after the form that owns it.
  requestAnimationFrame(() => listeners.forEach(listener => listener()));
}

function measureTop(view: View, content: View): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(content, (_left, top) => resolve(top)),
  );
}

/** Makes a scroll view answer `revealErrors`. Returns the value for an `ErrorRefsContext` around its content. */
export function useErrorReveal(
  scrollRef: RefObject<Scrollable | null>,
  contentRef: ViewRef,
): Set<ViewRef> {
  const [errorRefs] = useState(() => new Set<ViewRef>());

  useEffect(() => {
    async function scrollToFirstError(): Promise<void> {
      const content = contentRef.current;
      const errors = [...errorRefs].flatMap(ref => ref.current ?? []);
      if (content && errors.length > 0) {
        const tops = await Promise.all(
          errors.map(error => measureTop(error, content)),
        );
        scrollRef.current?.scrollTo({
          y: Math.max(Math.min(...tops) - FIELD_HEIGHT, 0),
        });
      }
    }
    listeners.add(scrollToFirstError);
    return () => {
      listeners.delete(scrollToFirstError);
    };
  }, [scrollRef, contentRef, errorRefs]);

  return errorRefs;
}

/** Returns the ref for a view that is mounted only while it shows an error. */
export function useErrorRef(): ViewRef {
  const errorRefs = useContext(ErrorRefsContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    errorRefs?.add(ref);
    return () => {
      errorRefs?.delete(ref);
    };
  }, [errorRefs]);
  return ref;
}
