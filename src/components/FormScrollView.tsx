import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import type { ReactElement, RefObject } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import type { ScrollViewProps, View } from 'react-native';

import { spacing } from '../theme';

const SCROLL_EVENT_THROTTLE_MS = 50;
/** Leaves room for the hint or error below a control. */
const BOTTOM_MARGIN = spacing.xxl;

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onScroll'> {
  ref?: RefObject<ScrollView | null>;
}

const ScrollIntoViewContext = createContext<((control: View) => void) | null>(null);

/**
 * A scroll view that keeps its focused control above the keyboard. `KeyboardAvoidingView` only
 * shrinks the viewport, and iOS does not then scroll to a multiline input.
 */
export function FormScrollView({ ref, ...scrollProps }: FormScrollViewProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const scrollOffset = useRef(0);

  const scrollIntoView = useCallback(
    (control: View) => {
      const viewport = scrollRef.current?.getNativeScrollRef();
      viewport?.measureInWindow((_x, viewportTop, _width, viewportHeight) =>
        control.measureInWindow((_controlX, top, _controlWidth, height) => {
          const hiddenHeight = top + height + BOTTOM_MARGIN - (viewportTop + viewportHeight);
          if (hiddenHeight > 0) {
            scrollRef.current?.scrollTo({ y: scrollOffset.current + hiddenHeight });
          }
        }),
      );
    },
    [scrollRef],
  );

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_EVENT_THROTTLE_MS}
        onScroll={event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
        {...scrollProps}
      />
    </ScrollIntoViewContext>
  );
}

/** Returns the ref of a view that its `FormScrollView` keeps visible while `isFocused`. */
export function useKeyboardAvoidance(isFocused: boolean): RefObject<View | null> {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const controlRef = useRef<View>(null);

  useEffect(() => {
    const control = controlRef.current;
    if (!isFocused || !scrollIntoView || !control) {
      return undefined;
    }
    if (Keyboard.isVisible()) {
      scrollIntoView(control);
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollIntoView(control));
    return () => subscription.remove();
  }, [isFocused, scrollIntoView]);

  return controlRef;
}
