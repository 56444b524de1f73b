import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, type View } from 'react-native';
import { SPACE } from '../theme/tokens';

const ScrollIntoViewContext = createContext<((field: View) => void) | null>(null);

/** A scroll view that keeps its focused field visible when the keyboard shrinks the viewport. */
export function FormScrollView({ children, ...props }: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null!);

  const scrollIntoView = useCallback((field: View) => {
    const viewport = scrollRef.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!viewport) return;
    const hiddenHeight = field.getBoundingClientRect().bottom + SPACE.m - viewport.bottom;
    if (hiddenHeight <= 0) return;
    const scrollOffset = viewport.top - contentRef.current.getBoundingClientRect().top;
    scrollRef.current?.scrollTo({ y: scrollOffset + hiddenHeight });
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef}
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
    const revealField = () => fieldRef.current && scrollIntoView(fieldRef.current);
    if (Keyboard.isVisible()) revealField();
    const subscription = Keyboard.addListener('keyboardDidShow', revealField);
    return () => subscription.remove();
  }, [isFocused, value, scrollIntoView]);

  return fieldRef;
}
