import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
}

interface Props {
  visible: boolean;
  title: string;
  actions: MenuAction[];
  /** Also called just before a chosen action. */
  onClose: () => void;
}

export function ActionMenu({ actions, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      <View>
        {actions.map(({ label, icon, danger, disabled, onPress }) => (
          <Touchable
            key={label}
            disabled={disabled}
            style={styles.row}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          >
            <Icon name={icon} tone={danger ? 'danger' : 'quiet'} />
            <Text tone={danger ? 'danger' : 'text'} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  label: { flex: 1 },
});
