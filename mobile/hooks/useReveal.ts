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

type Reveal = (target: View) => void;

/** Scrolls a part of the surrounding screen into view. */
export const Revealer = createContext<Reveal | null>(null);

/** Changes with the height of the surrounding screen, as when the keyboard opens. */
export const ViewportHeight = createContext(0);

/** For the scroll view itself: what to provide as `Revealer`, and the props that it needs. */
export function useRevealer(): [Reveal, ScrollViewProps & { ref: Ref<ScrollView> }] {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);

  const reveal = useCallback((target: View) => {
    scroller.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      target.measureInWindow((_targetX, targetTop, _targetWidth, targetHeight) => {
        const hidden = targetTop + targetHeight + space.sm - (top + height);
        if (hidden > 0) scroller.current?.scrollTo({ y: offset.current + hidden, animated: false });
      });
    });
  }, []);

  return [
    reveal,
    {
      ref: scroller,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    },
  ];
}

/** Keeps a view above the keyboard and the footer whenever `reason` is set or changes. */
export function useReveal(reason: string | false | null | undefined): RefObject<View | null> {
  const target = useRef<View>(null);
  const reveal = use(Revealer);
  const viewportHeight = use(ViewportHeight);
  useEffect(() => {
    if (reason && target.current) reveal?.(target.current);
  }, [reason, reveal, viewportHeight]);
  return target;
}
