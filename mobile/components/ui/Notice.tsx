import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import { Button } from './Button';
import { Icon, type IconName, type TintedTone } from './Icon';
import { Text } from './Text';

const icons: Record<TintedTone, IconName> = {
  primary: 'information-circle',
  accent: 'warning',
  danger: 'alert-circle',
  success: 'checkmark-circle',
};

interface Props {
  message: string;
  title?: string;
  tone?: TintedTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Runs edge to edge, as a strip across the screen. */
  banner?: boolean;
}

export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  action,
  banner,
}: Props): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, banner && styles.banner, { backgroundColor }]}>
      <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.row}>
        <Icon name={icon ?? icons[tone]} size={20} tone={tone} />
        <View style={styles.words}>
          {title ? (
            <Text variant="small" strong>
              {title}
            </Text>
          ) : null}
          <Text variant="small">{message}</Text>
        </View>
      </View>
      {action && <Button compact {...action} />}
    </View>
  );
}

/** A failed request's message; draws nothing without an error. */
export function ErrorNotice({
  error,
}: {
  error: { message?: string } | null | undefined;
}): ReactElement | null {
  return error?.message ? <Notice tone="danger" message={error.message} /> : null;
}

const styles = StyleSheet.create({
  notice: { padding: space.md, gap: space.md, borderRadius: radius.card },
  banner: { borderRadius: 0, paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
