import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { minTarget, space } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconButton, Screen, Text } from '../ui';

interface Props {
  status: string;
  /** Under the status: a timer or a countdown. */
  clock: ReactNode;
  /** Adds the button that leads to blocking and reporting. */
  onSafety?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** What searching, preview and call have in common. */
export function LiveFrame({ status, clock, onSafety, footer, children }: Props): ReactElement {
  const gap = useWindowDimensions().height < 700 ? space.sm : space.lg;
  useAnnouncement(status);
  const header = (
    <View style={styles.header}>
      <View style={styles.status}>
        <Text role="status" aria-live="polite" variant="subtitle" center>
          {status}
        </Text>
        {clock}
      </View>
      {onSafety && (
        <IconButton
          icon="shield-outline"
          label="Block or report"
          variant="tinted"
          onPress={onSafety}
          style={styles.safety}
        />
      )}
    </View>
  );
  return (
    <Screen
      header={header}
      footer={footer}
      contentStyle={[styles.content, { gap, paddingVertical: gap }]}
    >
      {children}
    </Screen>
  );
}

export function ClockText({ children }: { children: string }): ReactElement {
  return (
    <Text role="timer" tone="quiet" center style={styles.digits}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.sm },
  status: { marginHorizontal: minTarget + space.xs },
  safety: { position: 'absolute', top: space.sm, right: 0 },
  content: { alignItems: 'center', justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
