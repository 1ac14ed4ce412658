import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { callColors, radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Icon, Text, Touchable, type IconName } from '../ui';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  kind?: 'accept' | 'hangUp';
  /** Makes it a switch. */
  on?: boolean;
  disabled?: boolean;
}

export function RoundControl({ icon, label, kind, on, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const backgroundColor = kind ? callColors[kind] : on ? palette.primary : palette.primaryTint;
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      style={styles.control}
      {...rest}
    >
      <View style={[styles.disc, { backgroundColor }, kind === 'hangUp' && styles.receiverDown]}>
        <Icon name={icon} size={28} color={on ? palette.onPrimary : callColors.glyph} />
      </View>
      <Text variant="small" strong center>
        {label}
      </Text>
    </Touchable>
  );
}

export function ControlRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly', paddingBottom: space.xs },
  control: { minWidth: 80, flexShrink: 1, alignItems: 'center', gap: 6 },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  receiverDown: { transform: [{ rotate: '135deg' }] },
});
