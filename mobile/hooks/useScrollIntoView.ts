import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type Ref,
  type RefObject,
} from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { space } from '../constants';

type ScrollIntoView = (target: View) => void;

/** Scrolls a part of the surrounding screen into view. */
export const ScrollerContext = createContext<ScrollIntoView | null>(null);

/** Changes with the height of the surrounding screen, as when the keyboard opens. */
export const ViewportHeight = createContext(0);

/** For the scroll view itself: what to provide as `ScrollerContext`, and the props that it needs. */
export function useScroller(): [ScrollIntoView, ScrollViewProps & { ref: Ref<ScrollView> }] {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);

  const scrollIntoView = useCallback((target: View) => {
    scroller.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      target.measureInWindow((_targetX, targetTop, _targetWidth, targetHeight) => {
        const hidden = targetTop + targetHeight + space.sm - (top + height);
        if (hidden > 0) scroller.current?.scrollTo({ y: offset.current + hidden, animated: false });
      });
    });
  }, []);

  return [
    scrollIntoView,
    {
      ref: scroller,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    },
  ];
}

/** Keeps a view above the keyboard and the footer whenever `reason` is set or changes. */
export function useScrollIntoView(
  reason: string | false | null | undefined,
): RefObject<View | null> {
  const target = useRef<View>(null);
  const scrollIntoView = use(ScrollerContext);
  const viewportHeight = use(ViewportHeight);
  useEffect(() => {
    if (reason && target.current) scrollIntoView?.(target.current);
  }, [reason, scrollIntoView, viewportHeight]);
  return target;
}
