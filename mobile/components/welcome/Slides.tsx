import { useRef, useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { columnWidth, radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { IconDisc, Text, Touchable, type IconName } from '../ui';

export interface Slide {
  icon: IconName;
  title: string;
  text: string;
}

export function Slides({ slides }: { slides: Slide[] }): ReactElement {
  const palette = usePalette();
  const window = useWindowDimensions();
  const animated = !useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState(0);
  const width = Math.min(window.width, columnWidth);
  const disc = Math.min(176, Math.round(window.height / 4.6));

  return (
    <View style={styles.fill}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {slides.map(({ icon, title, text }) => (
          <View key={title} style={[styles.slide, { width }]}>
            <View style={[styles.ring, { borderColor: palette.primaryTint }]}>
              <IconDisc name={icon} size={disc} />
            </View>
            <Text role="heading" variant={window.height < 700 ? 'title' : 'display'} center>
              {title}
            </Text>
            <Text tone="quiet" center>
              {text}
            </Text>
          </View>
        ))}
      </ScrollView>
      <View style={styles.dots}>
        {slides.map(({ title }, index) => (
          <Touchable
            key={title}
            aria-label={`Slide ${index + 1} of ${slides.length}`}
            aria-current={index === page}
            onPress={() => pager.current?.scrollTo({ x: index * width, animated })}
            style={styles.dotTarget}
          >
            <View
              style={[
                styles.dot,
                index === page
                  ? { width: 24, backgroundColor: palette.primary }
                  : { backgroundColor: palette.outline },
              ]}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  slide: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
    paddingBottom: 0,
  },
  ring: { padding: space.md, borderWidth: 2, borderRadius: radius.round, marginBottom: space.md },
  dots: { flexDirection: 'row', justifyContent: 'center' },
  dotTarget: { alignItems: 'center', justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
