import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

// Room for the field's frame and its error.
const ROOM_BELOW_FIELD = 48;

/** Scrolls the focused field above the keyboard, which iOS does not do when a scroll view shrinks. */
export function useFocusedFieldInView(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): ScrollViewProps {
  const viewport = useRef({ top: 0, height: 0 });
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_x, y, _width, height) => {
          const top = Math.min(y, y + height + ROOM_BELOW_FIELD - viewport.current.height);
          if (top > viewport.current.top) scroller.current?.scrollTo({ y: top });
        },
        // The field is on another screen.
        () => undefined,
      );
    });
    return () => listener.remove();
  }, [scroller, content]);
  return {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => void (viewport.current.height = nativeEvent.layout.height),
  };
}
