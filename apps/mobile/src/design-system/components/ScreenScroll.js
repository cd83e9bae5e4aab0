import { createContext, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';

import layout from '../layout';

// Room for a field's label above it and its error below.
const MARGIN = 40;

/** An input calls this with its frame when it gains focus, and with null when it loses it. */
export const KeepInSight = createContext(() => {});

/** Scrolls a page, and keeps the focused field in sight when the keyboard takes its room. */
export default function ScreenScroll(props) {
  const scrollView = useRef(null);
  const focused = useRef(null);
  const viewport = useRef({ top: 0, height: 0 });

  const keepInSight = useCallback((frame) => {
    focused.current = frame;
    if (!frame || viewport.current.height === 0) return;
    frame.measureLayout(scrollView.current.getInnerViewRef(), (x, y, width, height) => {
      const { top, height: room } = viewport.current;
      const wanted = Math.min(Math.max(top, y + height + MARGIN - room), Math.max(0, y - MARGIN));
      if (wanted !== top) scrollView.current?.scrollTo({ y: wanted });
    });
  }, []);

  return (
    <KeepInSight value={keepInSight}>
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => { viewport.current.top = nativeEvent.contentOffset.y; }}
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
          keepInSight(focused.current);
        }}
        {...props}
      />
    </KeepInSight>
  );
}
