import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** In points from the end of the list. */
const AT_END = 24;
const FAR = 320;

interface Following {
  /** Far enough up to offer a way back down. */
  away: boolean;
  follow: () => void;
  release: () => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** For when the content or the window changes size. */
  keepUp: () => void;
}

/**
 * Keeps a list at its end while the reader is there. Only the reader's own move upwards lets go: a test of the
 * distance alone would let go whenever a large piece arrived.
 */
export function useFollowing<Item>(list: RefObject<FlashListRef<Item> | null>, atFirst: boolean): Following {
  const following = useRef(atFirst);
  const last = useRef({ offset: 0, height: 0 });
  const [away, setAway] = useState(false);

  const keepUp = useCallback(() => {
    if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [list]);

  return {
    away,
    keepUp,
    follow: useCallback(() => {
      following.current = true;
      setAway(false);
      keepUp();
    }, [keepUp]),
    release: useCallback(() => void (following.current = false), []),
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
      const movedUp = contentOffset.y < last.current.offset && contentSize.height >= last.current.height;
      last.current = { offset: contentOffset.y, height: contentSize.height };
      if (distance <= AT_END) following.current = true;
      else if (movedUp) following.current = false;
      setAway(!following.current && distance > FAR);
    },
  };
}
