import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import { useToast } from '../../stores/toast';
import { Text } from './Text';

const visibleMs = 4000;

export function ToastHost(): ReactElement {
  const toast = useToast((state) => state.toast);
  const palette = usePalette();
  const top = useSafeAreaInsets().top + space.sm;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: null }), visibleMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View aria-live="polite" style={[styles.host, { top }]}>
      {toast && (
        <View style={[styles.toast, { backgroundColor: palette.text }]}>
          <Text variant="small" tone="screen" strong center>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
});
