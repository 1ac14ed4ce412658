import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { absoluteUrl } from '../../api/absoluteUrl';
import { useConnection } from '../../api/connection';
import { radius } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { useSwatches } from '../../hooks/useTypeColors';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  nickname: string;
  /** As the server gave it; initials show without one, or if it fails to load. */
  url?: string | null;
  size?: number;
  /** Shows a dot, but only while this device is connected and so can know. */
  online?: boolean;
}

function initialsOf(nickname: string): string {
  const firsts = nickname.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? []);
  return firsts.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ nickname, url, size = 50, online }: Props): ReactElement {
  const palette = usePalette();
  const swatches = Object.values(useSwatches());
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const connected = useConnection((connection) => connection.online);
  const initials = initialsOf(nickname);
  const swatch = swatches[(initials.codePointAt(0) ?? 2) % swatches.length];
  const dot = Math.max(12, Math.round(size * 0.28));

  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden style={[styles.disc, { backgroundColor: swatch?.ground }]}>
        {url && url !== brokenUrl ? (
          <Image
            source={{ uri: absoluteUrl(url) }}
            onError={() => setBrokenUrl(url)}
            style={{ width: size, height: size }}
          />
        ) : initials ? (
          <Text
            strong
            allowFontScaling={false}
            style={{ color: swatch?.ink, fontSize: size * 0.38, lineHeight: size * 0.5 }}
          >
            {initials}
          </Text>
        ) : (
          <Icon name="person" size={size / 2} color={swatch?.ink} />
        )}
      </View>
      {online && connected && (
        <View
          accessible
          role="img"
          aria-label="Online"
          style={[
            styles.dot,
            {
              width: dot,
              height: dot,
              backgroundColor: palette.success,
              borderColor: palette.screen,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  dot: { position: 'absolute', right: 0, bottom: 0, borderWidth: 2, borderRadius: radius.round },
});
