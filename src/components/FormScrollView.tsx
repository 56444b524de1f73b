import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, type View } from 'react-native';
import { SPACE } from '../theme/tokens';

/** 'top' aligns `field` with the viewport's top. 'bottom' scrolls only if its bottom is hidden. */
type ScrollIntoView = (field: View, alignment: 'top' | 'bottom') => void;

const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** A scroll view that keeps its focused field visible when the keyboard shrinks the viewport. */
export function FormScrollView({ children, ...props }: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  const scrollIntoView = useCallback<ScrollIntoView>((field, alignment) => {
    const viewport = scrollRef.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!viewport) return;
    const { top, bottom } = field.getBoundingClientRect();
    const hiddenHeight = Math.max(bottom + SPACE.m - viewport.bottom, 0);
    const distance = alignment === 'top' ? top - SPACE.m - viewport.top : hiddenHeight;
    if (distance === 0) return;
    scrollRef.current?.scrollTo({ y: scrollOffset.current + distance });
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      onScroll={event => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
    >
      <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
    </ScrollView>
  );
}

/**
 * Returns a ref for a field, which the nearest `FormScrollView` scrolls above the keyboard while
 * `isFocused` is true. It scrolls again when `value` changes, since a multiline field grows.
 */
export function useKeyboardAwareRef(isFocused: boolean, value: string) {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    if (!isFocused || !scrollIntoView) return undefined;
    const revealField = () => fieldRef.current && scrollIntoView(fieldRef.current, 'bottom');
    if (Keyboard.isVisible()) revealField();
    const subscription = Keyboard.addListener('keyboardDidShow', revealField);
    return () => subscription.remove();
  }, [isFocused, value, scrollIntoView]);

  return fieldRef;
}

/** Returns a ref for a field, and a function that scrolls it into view after the next render. */
export function useScrollTarget() {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const fieldRef = useRef<View>(null);
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    if (requestCount > 0 && fieldRef.current) scrollIntoView?.(fieldRef.current, 'top');
  }, [requestCount, scrollIntoView]);

  const scrollToField = useCallback(() => setRequestCount(count => count + 1), []);
  return { fieldRef, scrollToField };
}
