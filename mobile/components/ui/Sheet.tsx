import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { columnWidth, radius, space } from '../../constants';
import { Covered } from '../../hooks/covered';
import { InCallTheme, usePalette } from '../../hooks/usePalette';
import { ScrollerContext, ViewportHeight } from '../../hooks/useScrollIntoView';
import { IconButton } from './IconButton';
import { TapShield, useTapShield } from './TapShield';
import { Text } from './Text';

export const InSheet = createContext(false);

interface Props {
  visible: boolean;
  title: string;
  /** Called by the close button, a swipe down, a tap outside, Escape and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ visible, ...props }: Props): ReactElement | null {
  // A covered screen's sheet waits, or it would float over the cover.
  if (use(Covered) || !visible) return null;
  const panel = (
    <InCallTheme value={false}>
      <InSheet value>
        <Panel {...props} />
      </InSheet>
    </InCallTheme>
  );
  // iOS can drop a modal that opens as another closes, which is how a menu leads to a form.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{panel}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      {panel}
    </Modal>
  );
}

/** A sheet ends with its field and its button, so scrolling there keeps both above the keyboard. */
function SheetScroller({ children }: { children: ReactNode }): ReactElement {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const [height, setHeight] = useState(0);
  const showEnd = useCallback(() => scroller.current?.scrollToEnd({ animated: false }), []);
  return (
    <BottomSheetScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      keyboardShouldPersistTaps="handled"
    >
      <ScrollerContext value={showEnd}>
        <ViewportHeight value={height}>{children}</ViewportHeight>
      </ScrollerContext>
    </BottomSheetScrollView>
  );
}

function Panel({ title, onClose, children }: Omit<Props, 'visible'>): ReactElement {
  useTapShield();
  // iOS would leave the keyboard of the screen beneath open, on top of the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const outside = (
    <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
  );
  return (
    <GestureHandlerRootView accessibilityViewIsModal onAccessibilityEscape={onClose}>
      <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: palette.scrim }]}>
        {outside}
      </View>
      <View style={styles.column}>
        <BottomSheet
          // The defaults make the whole sheet one slider, hiding its controls from screen readers.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          enablePanDownToClose
          // Room for overdragging hangs below the window, where a browser would scroll to it.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          // With a mouse, dragging selects text.
          enableContentPanningGesture={Platform.OS !== 'web'}
          keyboardBlurBehavior="restore"
          topInset={insets.top + space.xl}
          onClose={onClose}
          style={[styles.sheet, { backgroundColor: palette.sheet }]}
        >
          <SheetScroller>
            <View style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
              <View style={styles.titleRow}>
                <Text role="heading" variant="subtitle" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
              {children}
            </View>
          </SheetScroller>
        </BottomSheet>
      </View>
      <TapShield />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  scrim: { opacity: 0.55 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: columnWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  // Without a minimum, a browser won't break a long nickname, which then pushes Close out of sight.
  title: { flex: 1, minWidth: 0 },
});
