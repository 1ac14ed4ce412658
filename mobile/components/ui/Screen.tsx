import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderShownContext } from '@react-navigation/elements';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { ScrollerContext, useScroller, ViewportHeight } from '../../hooks/useScrollIntoView';
import { KeyboardAvoider } from '../../platform/KeyboardAvoider';
import { useTapShield } from './TapShield';

interface Props {
  children: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a list; it then gets no padding. */
  scroll?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The frame of every screen. It keeps clear of whichever edges the navigators leave open. */
export function Screen({
  children,
  header,
  footer,
  scroll = true,
  contentStyle,
}: Props): ReactElement {
  useTapShield();
  const insets = useSafeAreaInsets();
  const underHeader = use(HeaderShownContext);
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const [scrollIntoView, scrollProps] = useScroller();
  const [height, setHeight] = useState(0);
  const frame = {
    backgroundColor: usePalette().screen,
    paddingTop: underHeader ? 0 : insets.top,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, frame]}>
      <KeyboardAvoider style={styles.fill}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {scroll ? (
          <ScrollView
            {...scrollProps}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            // Lets a keyboard scroll a page that holds no control.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentStyle]}
          >
            <ScrollerContext value={scrollIntoView}>
              <ViewportHeight value={height}>{children}</ViewportHeight>
            </ScrollerContext>
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.sm },
  content: { flexGrow: 1, padding: space.lg, gap: space.lg },
  footer: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
});
