import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { radius } from '../../constants';
import { useNow } from '../../hooks/useNow';
import { usePalette } from '../../hooks/usePalette';
import { useCall } from '../../stores/call';

const useNativeDriver = Platform.OS !== 'web';

/** The side of the avatar on a live screen. */
export function usePortraitSize(): number {
  return Math.round(Math.max(72, Math.min(160, (useWindowDimensions().height - 330) / 3.2)));
}

interface Props {
  /** The side of the avatar in the middle. */
  size: number;
  children: ReactNode;
}

function Arc({ side, share }: { side: number; share: number }): ReactElement {
  const palette = usePalette();
  const circle = { cx: side / 2, cy: side / 2, r: side / 2 - 3, fill: 'none', strokeWidth: 5 };
  const length = 2 * Math.PI * circle.r;
  return (
    <Svg width={side} height={side} style={styles.fromTop}>
      <Circle {...circle} stroke={palette.hairline} />
      {share > 0 && (
        <Circle
          {...circle}
          stroke={palette.accent}
          strokeLinecap="round"
          strokeDasharray={[length * share, length]}
        />
      )}
    </Svg>
  );
}

export function CountdownRing({
  size,
  deadline,
  wholeMs,
  children,
}: Props & { deadline: number; wholeMs: number }): ReactElement {
  const share = Math.max(0, Math.min(1, (deadline - useNow(100)) / wholeMs));
  const side = size + 26;
  return (
    <View aria-hidden style={[styles.frame, { width: side, height: side }]}>
      <View style={StyleSheet.absoluteFill}>
        <Arc side={side} share={share} />
      </View>
      {children}
    </View>
  );
}

export function SearchRing({ size, paused, children }: Props & { paused: boolean }): ReactElement {
  const [turn] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();
  const { card } = usePalette();
  const side = Math.round(size * 1.75);

  useEffect(() => {
    if (still || paused) return;
    const spin = Animated.loop(
      Animated.timing(turn, { toValue: 1, duration: 2400, easing: Easing.linear, useNativeDriver }),
    );
    spin.start();
    return () => spin.stop();
  }, [still, paused, turn]);

  const rotate = turn.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });
  return (
    <View aria-hidden style={[styles.frame, styles.clipped, { width: side, height: side }]}>
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
        <Arc side={side} share={paused ? 0 : 0.25} />
      </Animated.View>
      <View
        style={[styles.disc, { width: size * 1.35, height: size * 1.35, backgroundColor: card }]}
      />
      {children}
    </View>
  );
}

/** Swells with the partner's voice; with reduced motion it brightens instead. */
export function Halo({ size, children }: Props): ReactElement {
  const level = useCall((call) => call.partnerLevel);
  const [swell] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();
  const { primaryTint } = usePalette();
  const side = Math.round(size * 1.5);

  useEffect(() => {
    // Speech sits low in the range, so the root makes it visible.
    const follow = Animated.timing(swell, {
      toValue: Math.sqrt(level),
      duration: 180,
      useNativeDriver,
    });
    follow.start();
    return () => follow.stop();
  }, [level, swell]);

  const ring = (rest: number, loud: number): ReactElement => (
    <Animated.View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: primaryTint },
        still
          ? { opacity: swell, transform: [{ scale: loud }] }
          : {
              transform: [
                { scale: swell.interpolate({ inputRange: [0, 1], outputRange: [rest, loud] }) },
              ],
            },
      ]}
    />
  );
  return (
    <View aria-hidden style={[styles.frame, { width: side, height: side }]}>
      {ring(1.1, 1.5)}
      {ring(1.1, 1.26)}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  // The turning square's corners would otherwise widen the page.
  clipped: { overflow: 'hidden' },
  disc: { position: 'absolute', borderRadius: radius.round },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
