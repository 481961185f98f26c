import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

interface HairlineHandle {
  setIsVisible: (isVisible: boolean) => void;
}

/** Holds its own state, so that a scroll never renders the list. */
function Hairline({ ref }: { ref: Ref<HairlineHandle> }): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useImperativeHandle(ref, () => ({ setIsVisible }), []);
  return isVisible ? <View className="z-[1] -mb-px h-px bg-line" /> : null;
}

interface ScrollDivider {
  /** Goes directly before the scroll view. It takes no space. */
  divider: ReactElement;
  /** The scroll view's `onScroll`. It also calls the given `onScroll`. */
  handleScroll: ScrollHandler;
}

/** A hairline along the top of a scroll view that shows while content is scrolled under it. */
export function useScrollDivider(onScroll?: ScrollHandler): ScrollDivider {
  const hairlineRef = useRef<HairlineHandle>(null);
  return {
    divider: <Hairline ref={hairlineRef} />,
    handleScroll(event) {
      hairlineRef.current?.setIsVisible(event.nativeEvent.contentOffset.y > 0);
      onScroll?.(event);
    },
  };
}
