import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, type Palette } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import { Icon, type IconName, type TintedTone } from './Icon';
import { useTapShield } from './TapShield';
import { Text } from './Text';

interface Props {
  ground: keyof Palette;
  children: ReactNode;
}

/** A slim row across the top of the app, which reaches under the status bar. */
export function Strip({ ground, children }: Props): ReactElement {
  // It moves everything beneath it when it comes or goes.
  useTapShield();
  const frame = { paddingTop: useSafeAreaInsets().top, backgroundColor: usePalette()[ground] };
  return <View style={[styles.strip, frame]}>{children}</View>;
}

interface MessageProps {
  icon: IconName;
  tone: TintedTone;
  message: string;
  detail?: string;
}

export function StripMessage({ icon, tone, message, detail }: MessageProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="status" aria-live="polite" style={styles.message}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.words}>
        <Text variant="small">{message}</Text>
        {detail ? (
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
