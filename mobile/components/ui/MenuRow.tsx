import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Icon, IconDisc, type IconName, type TintedTone } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: TintedTone;
  onPress: () => void;
  disabled?: boolean;
}

/** A grey card that leads to another screen. */
export function MenuRow({ icon, title, hint, tone, ...rest }: Props): ReactElement {
  return (
    <Touchable style={[styles.row, { backgroundColor: usePalette().card }]} {...rest}>
      <IconDisc name={icon} size={40} tone={tone} />
      <View style={styles.words}>
        <Text strong tone={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {hint ? (
          <Text variant="small" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} tone="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
