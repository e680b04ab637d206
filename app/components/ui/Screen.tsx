import { createContext, use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '@/theme';
import { useCalmMotion } from './motion';
import { NightSky } from './NightSky';
import { PullToRefresh } from './PullToRefresh';

/** Set inside the tabs, whose bar already keeps clear of the home bar and whose header shows the account. */
export const TabsContext = createContext<{ accountName: string } | null>(null);

const RevealContext = createContext<(view: View | null) => void>(() => undefined);

/** Scrolls a view to the top of the screen, so that what unfolds under it is clear of the keyboard. */
export const useReveal = (): ((view: View | null) => void) => use(RevealContext);

interface ScreenProps {
  /** Stays above the content: a `HomeHeader` or a `BackHeader`. */
  header?: ReactNode;
  /** Stays under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a list; it then gets no padding either. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The starry page: clear of the status bar, home bar and keyboard, and a centred column in a wide window. */
export function Screen({
  header,
  footer,
  scroll = true,
  onRefresh,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = {
    paddingTop: top,
    paddingBottom: use(TabsContext) ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [scrolled, setScrolled] = useState(false);
  const animated = !useCalmMotion();

  function reveal(view: View | null): void {
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: y - space.lg, animated }),
    );
  }

  return (
    <View style={[styles.page, clear]}>
      <NightSky />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        <View role="main" style={[styles.main, scrolled && styles.scrolled]}>
          {scroll ? (
            <ScrollView
              ref={scroller}
              tabIndex={0}
              onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
              scrollEventThrottle={100}
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
              style={styles.scroller}
              contentContainerStyle={styles.grow}
            >
              <View ref={content} style={[styles.content, contentStyle]}>
                <RevealContext value={reveal}>{children}</RevealContext>
              </View>
            </ScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          {footer}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  main: { flex: 1, borderTopWidth: 1, borderColor: colors.clear },
  scrolled: { borderColor: colors.border },
  // The ring is drawn inside, since the scroll view fills the window.
  scroller: { outlineOffset: -2 },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
    gap: space.xl,
  },
});
